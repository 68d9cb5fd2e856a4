import { getContrastRatio } from '../domain/colors';
import type { CertificateDesign, FieldOverride, FieldValues } from '../domain/design';
import type { PaletteId } from '../domain/designOptions';
import { layoutCertificate } from './layoutCertificate';
import { PALETTES } from './palettes';
import type { Scene } from './scene';

const UNPRINTED_COLOR = '#FFFFFF';
const MIN_CONTRAST_RATIO = 2;
const DARK_INK_PALETTE_ID: PaletteId = 'slate';

function removeFaintColor(override: FieldOverride): FieldOverride {
  const isFaint = override.color && getContrastRatio(override.color, UNPRINTED_COLOR) < MIN_CONTRAST_RATIO;
  return isFaint ? { ...override, color: undefined } : override;
}

/** Returns the scene without frame and background. Text that relied on a dark background gets dark ink. */
export function layoutForPreprintedPaper(design: CertificateDesign, values: FieldValues): Scene {
  const paletteId = PALETTES[design.paletteId].isDark ? DARK_INK_PALETTE_ID : design.paletteId;
  const fieldOverrides = Object.fromEntries(
    Object.entries(design.fieldOverrides).map(([fieldId, override]) => [fieldId, removeFaintColor(override)]),
  );
  const scene = layoutCertificate({ ...design, paletteId, fieldOverrides }, values);
  return { ...scene, paperColor: UNPRINTED_COLOR, backdropLayers: [] };
}
