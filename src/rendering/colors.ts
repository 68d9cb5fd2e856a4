import { formatColor } from '../domain/formatColor';

const HEX_COLOR = /^#[\dA-F]{6}$/i;

/** Returns the red, green and blue channels, from 0 to 255. */
export function parseColor(color: string): number[] {
  if (!HEX_COLOR.test(color)) {
    throw new RangeError(`color must have the form #RRGGBB, received "${color}"`);
  }
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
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
