import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZES, useColors, type StatusTone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** The default is the accent. */
  tone?: StatusTone;
  size?: number;
}

export function IconTile({ icon, tone, size = SIZES.iconTile }: IconTileProps): ReactElement {
  const colors = useColors();
  const { text, tint } = tone ? colors.status[tone] : { text: colors.accentText, tint: colors.accentTint };
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size * 0.52} color={text} />
    </View>
  );
}
