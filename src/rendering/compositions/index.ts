import type { CompositionId } from '../../domain/designOptions';
import type { Block, LayoutContext } from '../layout/block';
import { composeBannerTitle } from './bannerTitle';
import { composeCentered } from './centered';
import { composeDiploma } from './diploma';
import { composeEastAsianFormal } from './eastAsianFormal';
import { composeEmblemAbove } from './emblemAbove';
import { composeFormalLetter } from './formalLetter';
import { composeMedallion } from './medallion';
import { composeNameFirst } from './nameFirst';
import { composeSidePanel } from './sidePanel';
import { composeSplitHeader } from './splitHeader';
import { composeStartAligned } from './startAligned';

/** Each composition holds every field and every slot exactly once. */
export const COMPOSITIONS: Record<CompositionId, (context: LayoutContext) => Block> = {
  centered: composeCentered,
  emblemAbove: composeEmblemAbove,
  startAligned: composeStartAligned,
  sidePanel: composeSidePanel,
  bannerTitle: composeBannerTitle,
  formalLetter: composeFormalLetter,
  eastAsianFormal: composeEastAsianFormal,
  diploma: composeDiploma,
  nameFirst: composeNameFirst,
  splitHeader: composeSplitHeader,
  medallion: composeMedallion,
};
