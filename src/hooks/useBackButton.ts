import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Consumes Android's back button while `isEnabled`. The newest subscription receives a press, so a change of
 * `onPress` does not subscribe again.
 */
export function useBackButton(isEnabled: boolean, onPress?: () => void): void {
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
