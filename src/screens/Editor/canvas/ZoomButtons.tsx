import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { useTranslation } from '../../../hooks/useTranslation';
import { MAX_ZOOM, MIN_ZOOM } from '../../../hooks/useZoomGesture';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../../theme';

function ZoomButton({
  icon,
  label,
  onPress,
  isDisabled,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <PressableSurface aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.button}>
        <Icon name={icon} size={16} />
      </View>
    </PressableSurface>
  );
}

/** Floats over a corner of the canvas. Until the page is zoomed there is one button, so that little is covered. */
export function ZoomButtons({
  zoom,
  onChange,
}: {
  zoom: number;
  onChange: (zoom: number) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isZoomed = zoom > MIN_ZOOM;
  return (
    <View style={styles.buttons}>
      {isZoomed && (
        <ZoomButton icon="remove" label={t('zoom.out')} onPress={() => onChange(Math.ceil(zoom) - 1)} />
      )}
      <ZoomButton
        icon={isZoomed ? 'add' : 'search'}
        label={t('zoom.in')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onChange(Math.floor(zoom) + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { position: 'absolute', end: 0, bottom: 0, flexDirection: 'row' },
  touchTarget: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBar,
    boxShadow: colors.pageShadow,
  },
}));
