import type { EmblemId } from '../../../domain/designOptions';
import { getEmblemShapes } from '../../emblems';
import type { ShapeBuilder } from '../../layout/block';
import { getPanelMetal, getPanelShade } from './panels';
import { buildTaperedRulesPath } from './rules';

export function drawEmblem(emblemId: EmblemId): ShapeBuilder {
  return (box, { metalGradient, primary, paper }) =>
    getEmblemShapes(emblemId, box, { metal: metalGradient, primary, paper });
}

/** For an emblem on a panel, where it needs a lighter metal and a disc that is darker than the panel. */
export function drawReversedEmblem(emblemId: EmblemId): ShapeBuilder {
  return (box, palette) =>
    getEmblemShapes(emblemId, box, {
      metal: getPanelMetal(palette),
      primary: getPanelShade(palette, 0.35),
      paper: palette.primary,
    });
}

/** An emblem as tall as its box, between two rules that fill the width. */
export function drawFlankedEmblem(emblemId: EmblemId): ShapeBuilder {
  return (box, palette) => [
    { kind: 'path', pathData: buildTaperedRulesPath(box, box.height * 0.64), fill: palette.metal },
    ...drawEmblem(emblemId)(box, palette),
  ];
}
