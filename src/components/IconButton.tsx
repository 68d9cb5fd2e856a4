import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SIZES } from '../theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableSurface aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.control,
  },
}));
