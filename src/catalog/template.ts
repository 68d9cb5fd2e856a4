import type { CertificateDesign } from '../domain/design';
import type { PatternId } from '../domain/designOptions';

export const CATEGORY_IDS = [
  'education',
  'school',
  'events',
  'church',
  'sports',
  'workplace',
  'appointments',
  'training',
  'appreciation',
  'clubs',
  'children',
  'arts',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

type DesignChoices = Pick<
  CertificateDesign,
  'orientation' | 'frameId' | 'paletteId' | 'compositionId' | 'typePairingId' | 'emblemId'
>;

/** One entry of a category's data file. */
export interface TemplateEntry extends DesignChoices {
  /** Also the key of the template's wording in `templates.json`. */
  id: string;
  patternId: PatternId;
}

export interface BuiltInTemplate extends TemplateEntry {
  category: CategoryId;
}
