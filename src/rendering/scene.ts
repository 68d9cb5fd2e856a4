// A scene is the final geometry of a page, in points. The back ends draw it and decide nothing.
import type { AssetKind, StoredImage } from '../domain/assets';
import type { FieldId, FontId, TextAlignment } from '../domain/designOptions';
import type { Box, Size } from '../domain/geometry';
import type { LanguageTag } from '../domain/languages';
import type { Shape } from './shapes';
import type { FaceId } from './text/faces';

export interface ShapeLayer {
  kind: 'shapes';
  shapes: Shape[];
}

export interface ImageLayer {
  kind: 'image';
  image: StoredImage;
  /** Has the aspect ratio of the image. */
  box: Box;
}

/** One line that never wraps. It is aligned horizontally and centred vertically in `box`. */
export interface TextLine {
  text: string;
  box: Box;
  align: TextAlignment;
  direction: 'ltr' | 'rtl';
  faceId: FaceId;
  fontSize: number;
  letterSpacing: number;
  color: string;
  /** Clockwise degrees around the centre of `box`. */
  rotation?: number;
}

export interface TextLayer {
  kind: 'text';
  /** Null for the text of a seal. */
  fieldId: FieldId | null;
  lines: TextLine[];
}

export type SceneLayer = ShapeLayer | ImageLayer | TextLayer;

export interface Scene extends Size {
  /** Null leaves the scene transparent. */
  paperColor: string | null;
  /** Selects the regional forms of Han characters in system faces. */
  language?: LanguageTag;
  /**
   * Background and frame, or the form image and its masks. They depend on the design alone, so a merged PDF
   * shares them between pages, and an export for pre-printed paper omits them.
   */
  backdropLayers: SceneLayer[];
  /** Drawn in order, over the backdrop. */
  contentLayers: SceneLayer[];
}

/** The box and style of a field after overrides, as the Editor shows them. */
export interface FieldPlacement {
  box: Box;
  fontId: FontId;
  fontSize: number;
  color: string;
  /** The colour behind the centre of `box`: that of a panel, or of the paper. */
  groundColor: string;
  align: TextAlignment;
}

export interface CertificateScene extends Scene {
  /** The area in which text touches no part of the frame. */
  safeArea: Box;
  /** Holds the fields that are drawn: those that have text and are not hidden. */
  fields: Partial<Record<FieldId, FieldPlacement>>;
  /** Holds empty slots too. */
  slotBoxes: Record<AssetKind, Box>;
  /** Fields that fit only below their smallest legible size. They are still drawn whole. */
  overflowFieldIds: FieldId[];
}
