import type { FrameName, PaletteId } from '../../domain/designOptions';
import type { Box, Size } from '../../domain/geometry';
import type { Palette } from '../palette';
import type { Shape } from '../shapes';

export interface Frame {
  name: FrameName;
  /** The palette that the Editor selects with this frame. Every palette must draw well. */
  defaultPaletteId: PaletteId;
  buildShapes(page: Size, palette: Palette): Shape[];
  /** Returns the area of bare paper in which text touches no ornament. */
  getSafeArea(page: Size): Box;
}
