import { clamp } from './clamp';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const MAX_CHANNEL_VALUE = 255;

const HEX_COLOR = /^#[\dA-F]{6}$/i;

/** Returns the red, green and blue channels, from 0 to 255. */
export function parseColor(color: string): number[] {
  if (!HEX_COLOR.test(color)) {
    throw new RangeError(`color must have the form #RRGGBB, received "${color}"`);
  }
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns `#RRGGBB` for the red, green and blue channels, each clamped to the range from 0 to 255. */
export function formatColor(channels: number[]): string {
  const digits = channels.map((value) => clamp(value, 0, MAX_CHANNEL_VALUE).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** Returns the colour of `overlay` drawn over `base` at `opacity`. */
export function mixColors(base: string, overlay: string, opacity: number): string {
  const overlayChannels = parseColor(overlay);
  return formatColor(
    parseColor(base).map((channel, index) =>
      Math.round(channel + (overlayChannels[index] - channel) * opacity),
    ),
  );
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseColor(color).map((channel) => {
    const value = channel / MAX_CHANNEL_VALUE;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const first = getRelativeLuminance(firstColor);
  const second = getRelativeLuminance(secondColor);
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}
