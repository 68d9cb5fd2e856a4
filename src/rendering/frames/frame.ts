import type { FrameName, PaletteId } from '../../domain/designOptions';
import type { Box, Size } from '../../domain/geometry';
import type { Ornament } from '../ornaments';

export interface Frame {
  name: FrameName;
  /** The palette that the Editor selects with this frame. Every palette must draw well. */
  defaultPaletteId: PaletteId;
  /** The ornaments leave the paper unpainted, because the background pattern is drawn under them. */
  buildOrnaments(page: Size): Ornament[];
  /** Returns the area of bare paper in which text touches no ornament. */
  getSafeArea(page: Size): Box;
}
