import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createThemedStyles, RADII, SIZES } from '../theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface RepeatButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

const REPEAT_INTERVAL_MS = 90;

/** An icon button that repeats `onPress` while it is held. */
export function RepeatButton({ icon, label, onPress }: RepeatButtonProps): ReactElement {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <PressableSurface
      aria-label={label}
      onPress={onPress}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon name={icon} size={20} tone="accent" />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.accentTint,
  },
}));
