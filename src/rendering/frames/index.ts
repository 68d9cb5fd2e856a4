import { FRAME_ID, type FrameId, type PaletteId } from '../../domain/designOptions';
import type { Size } from '../../domain/geometry';
import { createBoundedCache } from '../boundedCache';
import { paintOrnaments, type Ornament } from '../ornaments';
import type { Shape } from '../shapes';
import { archFrame } from './arch';
import { artDecoFrame } from './artDeco';
import { botanicalFrame } from './botanical';
import { classicFrame } from './classic';
import { confettiFrame } from './confetti';
import type { Frame } from './frame';
import { geometricFrame } from './geometric';
import { guillocheFrame } from './guilloche';
import { laurelFrame } from './laurel';
import { letterheadFrame } from './letterhead';
import { meanderFrame } from './meander';
import { ribbonFrame } from './ribbon';
import { waveFrame } from './wave';

export const FRAMES: Record<FrameId, Frame> = {
  [FRAME_ID.classic]: classicFrame,
  [FRAME_ID.guilloche]: guillocheFrame,
  [FRAME_ID.artDeco]: artDecoFrame,
  [FRAME_ID.wave]: waveFrame,
  [FRAME_ID.laurel]: laurelFrame,
  [FRAME_ID.geometric]: geometricFrame,
  [FRAME_ID.ribbon]: ribbonFrame,
  [FRAME_ID.botanical]: botanicalFrame,
  [FRAME_ID.confetti]: confettiFrame,
  [FRAME_ID.arch]: archFrame,
  [FRAME_ID.meander]: meanderFrame,
  [FRAME_ID.letterhead]: letterheadFrame,
};

const MAX_CACHE_ENTRY_COUNT = 200;
const ornamentCache = createBoundedCache<Ornament[]>(MAX_CACHE_ENTRY_COUNT);
const shapeCache = createBoundedCache<Shape[]>(MAX_CACHE_ENTRY_COUNT);

/** Equal arguments return the same array, so that a memoized view skips the frame. */
export function getFrameShapes(frameId: FrameId, page: Size, paletteId: PaletteId): Shape[] {
  const geometryKey = `${frameId}:${page.width}x${page.height}`;
  return shapeCache.getOrCreate(`${geometryKey}:${paletteId}`, () => {
    const ornaments = ornamentCache.getOrCreate(geometryKey, () => FRAMES[frameId].buildOrnaments(page));
    return paintOrnaments(ornaments, paletteId);
  });
}
