import type { EmblemId } from '../../../domain/designOptions';
import type { Motif } from '../motif';
import * as activities from './activities';
import * as arts from './arts';
import * as faith from './faith';
import * as honors from './honors';
import * as learning from './learning';
import * as nature from './nature';

export const MOTIF_BUILDERS: Record<EmblemId, () => Motif> = {
  ball: activities.buildBall,
  stopwatch: activities.buildStopwatch,
  belt: activities.buildBelt,
  compass: activities.buildCompass,
  gear: activities.buildGear,
  firstAid: activities.buildFirstAid,
  rocket: activities.buildRocket,
  balloons: activities.buildBalloons,
  lyre: arts.buildLyre,
  palette: arts.buildPalette,
  masks: arts.buildMasks,
  notes: arts.buildNotes,
  camera: arts.buildCamera,
  dove: faith.buildDove,
  cross: faith.buildCross,
  rings: faith.buildRings,
  chalice: faith.buildChalice,
  flame: faith.buildFlame,
  bell: faith.buildBell,
  water: faith.buildWater,
  heart: faith.buildHeart,
  trophy: honors.buildTrophy,
  wreath: honors.buildWreath,
  medal: honors.buildMedal,
  star: honors.buildStar,
  fan: honors.buildFan,
  shield: honors.buildShield,
  crown: honors.buildCrown,
  key: honors.buildKey,
  scales: honors.buildScales,
  book: learning.buildBook,
  cap: learning.buildCap,
  torch: learning.buildTorch,
  quill: learning.buildQuill,
  globe: learning.buildGlobe,
  atom: learning.buildAtom,
  lightbulb: learning.buildLightbulb,
  laptop: learning.buildLaptop,
  chess: learning.buildChess,
  tree: nature.buildTree,
  sprout: nature.buildSprout,
  mountain: nature.buildMountain,
  sun: nature.buildSun,
  butterfly: nature.buildButterfly,
};
