import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useStackNavigation } from '../../navigation/routes';

/** Keeps the display awake and lets it rotate for as long as the screen has focus. */
export function useFullScreen(): void {
  const { display } = useServiceContext();
  const navigation = useStackNavigation();
  useFocusEffect(useCallback(() => display.keepScreenAwake(), [display]));
  useFocusEffect(useCallback(() => display.allowLandscape(), [display]));
  useLayoutEffect(() => {
    navigation.setOptions({ autoHideHomeIndicator: true, navigationBarHidden: true });
  }, [navigation]);
}
