import type { TextLine } from '../scene';
import type { BundledFaceId } from '../text/faces';
import { ALIGNMENT_FRACTIONS, getBaselineY, getLineAnchorX } from '../text/lineAnchor';
import type { FontSubset } from './fontSubset';
import { formatRgb } from './paints';
import { formatNumbers, type Drawing } from './pdfNode';
import { GLYPH_UNITS_PER_EM, type ShapedGlyph } from './shapeText';

function formatRotation({ box, rotation }: TextLine): string {
  if (!rotation) return '';
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  return `${formatNumbers([cosine, sine, -sine, cosine, centerX, centerY])} cm ${formatNumbers([1, 0, 0, 1, -centerX, -centerY])} cm `;
}

/** Returns the operand of `TJ`: glyph codes, and between them the distance by which to move back. */
function formatGlyphs(glyphs: ShapedGlyph[], subset: FontSubset): string {
  let operand = '';
  let shift = 0;
  for (const glyph of glyphs) {
    const adjustment = Math.round(shift + glyph.offset);
    if (adjustment !== 0) operand += `> ${-adjustment} <`;
    operand += subset.addGlyph(glyph);
    shift = glyph.advance - glyph.width - glyph.offset;
  }
  return `[<${operand}>]`;
}

export function drawTextLine(
  drawing: Drawing,
  line: TextLine & { faceId: BundledFaceId },
  glyphs: ShapedGlyph[],
  subset: FontSubset,
): void {
  const { fontSize, letterSpacing } = line;
  const advance = glyphs.reduce((sum, glyph) => sum + glyph.advance, 0);
  const width = (advance * fontSize) / GLYPH_UNITS_PER_EM + letterSpacing * glyphs.length;
  const x = getLineAnchorX(line) - width * ALIGNMENT_FRACTIONS[line.align];
  const style = `${formatRgb(line.color)} rg ${subset.resource.name} ${formatNumbers([fontSize])} Tf ${formatNumbers([letterSpacing])} Tc`;
  const textMatrix = formatNumbers([1, 0, 0, -1, x, getBaselineY(line)]);
  drawing.resources.add(subset.resource);
  drawing.operators += `q ${formatRotation(line)}BT ${style} ${textMatrix} Tm ${formatGlyphs(glyphs, subset)} TJ ET Q\n`;
}
