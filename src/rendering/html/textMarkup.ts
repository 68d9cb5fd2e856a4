import type { LanguageTag } from '../../domain/languages';
import type { TextLine } from '../scene';
import { FACE_FAMILIES, getIosFamily, isSystemFace, SYSTEM_FACES } from '../text/faces';
import { getBaselineY, getLineAnchorX } from '../text/lineAnchor';
import { buildElement, escapeHtml, type Attributes } from './markup';

// Alignment is physical, whereas `text-anchor` follows the direction of the text.
const TEXT_ANCHORS = {
  ltr: { left: 'start', center: 'middle', right: 'end' },
  rtl: { left: 'end', center: 'middle', right: 'start' },
};

function getFaceAttributes(line: TextLine, centerY: number, language?: LanguageTag): Attributes {
  const { faceId } = line;
  if (!isSystemFace(faceId)) {
    return { y: getBaselineY({ ...line, faceId }), 'font-family': FACE_FAMILIES[faceId] };
  }
  // Only the print engine has the metrics of a system font.
  const { genericFamily, isBold } = SYSTEM_FACES[faceId];
  return {
    y: centerY,
    'dominant-baseline': 'central',
    'font-family': `'${getIosFamily(faceId, language)}',${genericFamily}`,
    'font-weight': isBold ? 700 : undefined,
  };
}

export function buildLineMarkup(line: TextLine, language?: LanguageTag): string {
  const { box, direction, rotation } = line;
  const centerY = box.y + box.height / 2;
  const attributes = {
    x: getLineAnchorX(line),
    ...getFaceAttributes(line, centerY, language),
    'font-size': line.fontSize,
    'letter-spacing': line.letterSpacing === 0 ? undefined : line.letterSpacing,
    'text-anchor': TEXT_ANCHORS[direction][line.align],
    direction: direction === 'rtl' ? direction : undefined,
    fill: line.color,
    transform: rotation ? `rotate(${rotation} ${box.x + box.width / 2} ${centerY})` : undefined,
  };
  return buildElement('text', attributes, escapeHtml(line.text));
}
