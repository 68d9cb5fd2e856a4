import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import { useColors } from '../theme';
import { getToneColor, type TextTone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Replaces the colour of `tone`. */
  color?: string;
}

// These follow the reading direction. Carets don't, and serve for physical directions on the canvas.
const DIRECTIONAL_NAME = /^((chevron|arrow)-(back|forward|undo|redo)|play-skip|paper-plane|send|list)/;

export function Icon({ name, size = 22, tone = 'primary', color }: IconProps): ReactElement {
  const colors = useColors();
  const { direction } = useTranslation();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(colors, tone)}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
