// Writes the glyph metrics of every bundled face, so that the app measures text without parsing a font.
import { readFileSync, writeFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { encodeCodePointTable, type CodePointTable } from '../src/rendering/text/codePointTable';
import type { EncodedFaceMetrics } from '../src/rendering/text/faceMetrics';
import { BUNDLED_FACE_IDS, type BundledFaceId } from '../src/rendering/text/faces';
import { getFaceFilePath } from './faceFiles';

const OUTPUT_PATH = 'src/rendering/text/faceMetrics.generated.json';
const MIN_OVERHANG_EM = 0.02;
const CASED_LETTER = /[\p{Lu}\p{Ll}]/u;

function buildFaceMetrics(faceId: BundledFaceId): EncodedFaceMetrics {
  const font = create(readFileSync(getFaceFilePath(faceId))) as Font;
  const advances: CodePointTable = new Map();
  const leftOverhangs: CodePointTable = new Map();
  const rightOverhangs: CodePointTable = new Map();

  for (const codePoint of font.characterSet) {
    if (!font.hasGlyphForCodePoint(codePoint)) continue;
    const { advanceWidth, bbox } = font.glyphForCodePoint(codePoint);
    advances.set(codePoint, advanceWidth / font.unitsPerEm);

    const character = String.fromCodePoint(codePoint);
    if (!CASED_LETTER.test(character)) continue;
    // Some letters are kerned apart when doubled, by more than the safety margin: `AAAA` in Lora by 7%.
    const doubledAdvance = font.layout(character.repeat(2)).advanceWidth - advanceWidth;
    advances.set(codePoint, Math.max(advanceWidth, doubledAdvance) / font.unitsPerEm);

    const leftOverhang = -bbox.minX / font.unitsPerEm;
    const rightOverhang = (bbox.maxX - advanceWidth) / font.unitsPerEm;
    if (leftOverhang >= MIN_OVERHANG_EM) leftOverhangs.set(codePoint, leftOverhang);
    if (rightOverhang >= MIN_OVERHANG_EM) rightOverhangs.set(codePoint, rightOverhang);
  }

  return {
    ascent: font.ascent / font.unitsPerEm,
    descent: -font.descent / font.unitsPerEm,
    advances: encodeCodePointTable(advances),
    leftOverhangs: encodeCodePointTable(leftOverhangs),
    rightOverhangs: encodeCodePointTable(rightOverhangs),
  };
}

const metricsByFaceId = Object.fromEntries(
  BUNDLED_FACE_IDS.map((faceId) => [faceId, buildFaceMetrics(faceId)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(metricsByFaceId, null, 2)}\n`);
