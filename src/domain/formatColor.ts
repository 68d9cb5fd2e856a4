/** Returns `#RRGGBB` for the red, green and blue channels, each limited to the range from 0 to 255. */
export function formatColor(channels: number[]): string {
  const digits = channels.map((value) => Math.min(Math.max(value, 0), 255).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}
