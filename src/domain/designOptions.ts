// Stored designs and template files hold these ids, so a released id is never renamed or removed.

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

export const ORIENTATIONS = ['landscape', 'portrait'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

/** `monthFirst` is the United States order. Languages other than English print it as `long`. */
export const DATE_STYLES = ['long', 'monthFirst', 'iso'] as const;
export type DateStyle = (typeof DATE_STYLES)[number];

export const FRAME_ID = {
  classic: 1,
  guilloche: 2,
  artDeco: 3,
  wave: 4,
  laurel: 5,
  geometric: 6,
  ribbon: 7,
  botanical: 8,
  confetti: 9,
  arch: 10,
  meander: 11,
  letterhead: 12,
} as const;
export type FrameName = keyof typeof FRAME_ID;
export type FrameId = (typeof FRAME_ID)[FrameName];

export const PALETTE_IDS = [
  'navy',
  'royal',
  'sky',
  'teal',
  'emerald',
  'forest',
  'sage',
  'burgundy',
  'crimson',
  'rose',
  'terracotta',
  'plum',
  'lavender',
  'slate',
  'gold',
  'carnival',
  'sunshine',
  'onyx',
  'midnight',
  'pine',
  'wine',
] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

export const PATTERN_IDS = [
  'plain',
  'gradient',
  'glow',
  'sunburst',
  'rosette',
  'wreath',
  'dots',
  'lattice',
  'waves',
  'stars',
] as const;
export type PatternId = (typeof PATTERN_IDS)[number];

export const EMBLEM_IDS = [
  'book',
  'cap',
  'dove',
  'trophy',
  'lyre',
  'cross',
  'wreath',
  'medal',
  'star',
  'fan',
  'torch',
  'quill',
  'globe',
  'atom',
  'compass',
  'lightbulb',
  'shield',
  'key',
  'scales',
  'heart',
  'tree',
  'sprout',
  'rings',
  'chalice',
  'flame',
  'bell',
  'ball',
  'stopwatch',
  'mountain',
  'water',
  'belt',
  'gear',
  'firstAid',
  'laptop',
  'chess',
  'palette',
  'masks',
  'notes',
  'camera',
  'rocket',
  'sun',
  'balloons',
  'crown',
  'butterfly',
] as const;
export type EmblemId = (typeof EMBLEM_IDS)[number];

export const COMPOSITION_IDS = [
  'centered',
  'emblemAbove',
  'startAligned',
  'sidePanel',
  'bannerTitle',
  'formalLetter',
  'eastAsianFormal',
  'diploma',
  'nameFirst',
  'splitHeader',
  'medallion',
] as const;
export type CompositionId = (typeof COMPOSITION_IDS)[number];

export const TYPE_PAIRING_IDS = [
  'classic',
  'academic',
  'stately',
  'modern',
  'gala',
  'playful',
  'editorial',
  'calligraphic',
] as const;
export type TypePairingId = (typeof TYPE_PAIRING_IDS)[number];

/** The faces that a user can choose. Fallback faces for other scripts are chosen by the text layout. */
export const FONT_IDS = [
  'cormorant',
  'cormorantBold',
  'garamond',
  'garamondItalic',
  'garamondBold',
  'playfair',
  'lora',
  'loraBold',
  'greatVibes',
  'montserrat',
  'montserratBold',
  'nunito',
  'nunitoBold',
] as const;
export type FontId = (typeof FONT_IDS)[number];

/** Physical alignment: the canvas is never mirrored. */
export const TEXT_ALIGNMENTS = ['left', 'center', 'right'] as const;
export type TextAlignment = (typeof TEXT_ALIGNMENTS)[number];

/** Fields whose text is part of the design, and may hold placeholders. */
export const WORDING_FIELD_IDS = ['title', 'subtitle', 'leadIn', 'body', 'dateLabel', 'signerTitle'] as const;
export type WordingFieldId = (typeof WORDING_FIELD_IDS)[number];

/** Fields whose text belongs to one certificate. */
export const VALUE_FIELD_IDS = ['name', 'group', 'organization', 'date', 'signerName', 'serial'] as const;
export type ValueFieldId = (typeof VALUE_FIELD_IDS)[number];

export const FIELD_IDS = [...WORDING_FIELD_IDS, ...VALUE_FIELD_IDS] as const;
export type FieldId = (typeof FIELD_IDS)[number];
