// Blocks are laid out left to right. `composePage` mirrors the result for right-to-left languages.
import type { AssetKind } from '../../domain/assets';
import type { CertificateDesign } from '../../domain/design';
import type { EmblemId, FieldId } from '../../domain/designOptions';
import type { Box } from '../../domain/geometry';
import type { Palette } from '../palette';
import type { Shape } from '../shapes';
import type { FittedText, TextStyle } from '../text/textStyle';

/** `start` is the side on which the language of the certificate starts a line. */
export type LogicalAlignment = 'start' | 'center' | 'end';

export interface LayoutContext {
  design: CertificateDesign;
  /** The text of a hidden field is empty. */
  texts: Record<FieldId, string>;
  palette: Palette;
  emblemId: EmblemId | null;
  isPortrait: boolean;
}

export interface FieldElement {
  kind: 'field';
  box: Box;
  fieldId: FieldId;
  text: string;
  style: TextStyle;
  fitted: FittedText;
}

export interface SlotElement {
  kind: 'slot';
  box: Box;
  assetKind: AssetKind;
}

export interface OrnamentElement {
  kind: 'ornament';
  box: Box;
  buildShapes: ShapeBuilder;
  /** A panel is filled with the primary colour, and lies behind text. */
  isPanel?: boolean;
}

export type ShapeBuilder = (box: Box, palette: Palette) => Shape[];

export type LayoutElement = FieldElement | SlotElement | OrnamentElement;

export interface MeasuredBlock {
  /** Zero for a block with nothing to draw. */
  height: number;
  /** The offset from the top that a row aligns with its other columns. Defaults to half of `height`. */
  anchorY?: number;
  /** `box` has the measured width, and at least the measured height. */
  placeElements(box: Box): LayoutElement[];
}

/** Measures a part of a composition. `scale` multiplies every font size, gap and graphic in it. */
export type Block = (width: number, scale: number, context: LayoutContext) => MeasuredBlock;

export const EMPTY_MEASURED_BLOCK: MeasuredBlock = { height: 0, placeElements: () => [] };

export const EMPTY_BLOCK: Block = () => EMPTY_MEASURED_BLOCK;

const ALIGNMENT_FRACTIONS: Record<LogicalAlignment, number> = { start: 0, center: 0.5, end: 1 };

export function getAlignedX(container: Box, width: number, align: LogicalAlignment): number {
  return container.x + (container.width - width) * ALIGNMENT_FRACTIONS[align];
}
