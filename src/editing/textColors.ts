import { getContrastRatio } from '../domain/colors';
import type { CertificateDesign } from '../domain/design';
import { getBackdrop } from '../rendering/layout/backdrop';
import type { FieldPlacement } from '../rendering/scene';

const MIN_TEXT_CONTRAST = 4.5;
const DARK_INKS = ['#111111', '#1D4ED8', '#0F766E', '#166534', '#8A6410', '#B91C1C', '#BE185D', '#6D28D9'];
const LIGHT_INKS = ['#FFFFFF', '#E8C872', '#BFDBFE', '#BBF7D0', '#FBCFE8'];

export function isLegibleColor(color: string, groundColor: string): boolean {
  return getContrastRatio(color, groundColor) >= MIN_TEXT_CONTRAST;
}

/** Returns the colours to offer for a field: the legible ones of its palette and of a fixed set, and its own. */
export function listTextColors(design: CertificateDesign, { color, groundColor }: FieldPlacement): string[] {
  const { titleText, nameText, bodyText, accentText, onPrimary } = getBackdrop(design).palette;
  // The colour of a form under its text is unknown.
  const isForm = design.background.kind === 'image';
  const colors = [titleText, nameText, bodyText, accentText, onPrimary, ...DARK_INKS, ...LIGHT_INKS].filter(
    (candidate) => isForm || isLegibleColor(candidate, groundColor),
  );
  return [...new Set([...colors, color])];
}
