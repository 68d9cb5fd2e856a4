import type { AssetArtwork, AssetKind, StoredImage } from './assets';
import type { CalendarDate } from './calendarDate';
import type {
  CompositionId,
  DateStyle,
  EmblemId,
  FieldId,
  FontId,
  FrameId,
  Orientation,
  PaletteId,
  Paper,
  PatternId,
  TextAlignment,
  TypePairingId,
  WordingFieldId,
} from './designOptions';
import type { RelativeBox } from './geometry';
import type { LanguageTag } from './languages';

export type Wording = Record<WordingFieldId, string>;

/** What the user changed on one field. The composition supplies every absent property. */
export interface FieldOverride {
  box?: RelativeBox;
  fontId?: FontId;
  /** The largest size in points. Text shrinks from it to fit. */
  fontSize?: number;
  /** `#RRGGBB` */
  color?: string;
  align?: TextAlignment;
  isHidden?: boolean;
}

export interface Slot {
  /** Null keeps the position that the composition gives the slot. */
  box: RelativeBox | null;
  /** The artwork is a copy, so deleting the library asset changes no design. */
  asset: { id: string; artwork: AssetArtwork } | null;
}

/** An opaque rectangle over a form image. `box` is relative to the image. */
export interface Mask {
  box: RelativeBox;
  color: string;
}

export interface BuiltInBackground {
  kind: 'builtin';
  patternId: PatternId;
}

/** A scanned or photographed form. It is contained in the page, and replaces the frame, emblem and ornaments. */
export interface ImageBackground {
  kind: 'image';
  image: StoredImage;
  masks: Mask[];
}

/** Everything that the certificates made from one template have in common. */
export interface CertificateDesign {
  language: LanguageTag;
  dateStyle: DateStyle;
  paper: Paper;
  orientation: Orientation;
  frameId: FrameId;
  paletteId: PaletteId;
  compositionId: CompositionId;
  typePairingId: TypePairingId;
  emblemId: EmblemId | null;
  background: BuiltInBackground | ImageBackground;
  wording: Wording;
  fieldOverrides: Partial<Record<FieldId, FieldOverride>>;
  slots: Record<AssetKind, Slot>;
}

/** The text of one certificate. An unused value is the empty string. */
export interface FieldValues {
  name: string;
  group: string;
  organization: string;
  date: CalendarDate;
  signerName: string;
  serial: string;
  /** Roster columns by header, for placeholders such as {Award}. */
  extra: Record<string, string>;
}

/** Field values before a serial is allocated. */
export type DraftValues = Omit<FieldValues, 'serial'>;

export const EMPTY_SLOTS: Record<AssetKind, Slot> = {
  seal: { box: null, asset: null },
  logo: { box: null, asset: null },
  signature: { box: null, asset: null },
};
