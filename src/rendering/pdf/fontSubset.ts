import type { Font } from 'fontkit/core';
import { encodeLatin1 } from './objectWriter';
import { createResource, formatNumbers, type PdfNode, type PdfResource } from './pdfNode';
import { GLYPH_UNITS_PER_EM, type ShapedGlyph } from './shapeText';

/** The glyphs of one font that some pages use. Add every glyph before writing the first of those pages. */
export interface FontSubset {
  resource: PdfResource;
  /** Returns the code of `glyph` as four hexadecimal digits. */
  addGlyph(glyph: ShapedGlyph): string;
}

interface SubsetEntry {
  code: string;
  glyph: ShapedGlyph;
}

const MAX_CMAP_BLOCK_LENGTH = 100;
const SUBSET_TAG_LENGTH = 6;
const SYSTEM_INFO = '/CIDSystemInfo <</Registry (Adobe) /Ordering (Identity) /Supplement 0>>';
const CMAP_START = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo <</Registry (Adobe) /Ordering (UCS) /Supplement 0>> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <ffff> endcodespacerange\n`;
const CMAP_END = 'endcmap CMapName currentdict /CMap defineresource pop end end';

let subsetCount = 0;

function formatCode(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** Maps codes back to characters, so that the text can be selected and searched. */
function buildUnicodeMap(entries: SubsetEntry[]): Uint8Array {
  const mappings = entries.map(({ code, glyph }) => {
    const characterCodes = [...glyph.text].map((character) => formatCode(character.charCodeAt(0)));
    return `<${code}> <${characterCodes.join('')}>`;
  });
  let blocks = '';
  for (let offset = 0; offset < mappings.length; offset += MAX_CMAP_BLOCK_LENGTH) {
    const block = mappings.slice(offset, offset + MAX_CMAP_BLOCK_LENGTH);
    blocks += `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar\n`;
  }
  return encodeLatin1(CMAP_START + blocks + CMAP_END);
}

/** Returns six capital letters. Two subsets of one font in a file must differ in them. */
function allocateSubsetTag(): string {
  subsetCount += 1;
  return String(subsetCount)
    .padStart(SUBSET_TAG_LENGTH, '0')
    .replace(/\d/g, (digit) => 'ABCDEFGHIJ'[Number(digit)]);
}

function formatFontMetrics({ bbox, ascent, descent, unitsPerEm }: Font): string {
  const formatLengths = (...lengths: number[]): string =>
    formatNumbers(lengths.map((length) => (length * GLYPH_UNITS_PER_EM) / unitsPerEm));
  const extents = `/Ascent ${formatLengths(ascent)} /Descent ${formatLengths(descent)} /CapHeight ${formatLengths(ascent)}`;
  return `/FontBBox [${formatLengths(bbox.minX, bbox.minY, bbox.maxX, bbox.maxY)}] ${extents} /Flags 4 /ItalicAngle 0 /StemV 0`;
}

function buildFontNode(font: Font, familyName: string, entries: SubsetEntry[]): PdfNode {
  // A subset numbers glyphs in the order of inclusion, after the missing glyph at 0. The codes have that order.
  const subset = font.createSubset();
  entries.forEach(({ glyph }) => subset.includeGlyph(font.getGlyph(glyph.glyphId)));
  const fontBytes = subset.encode();
  const unicodeMapBytes = buildUnicodeMap(entries);
  const name = `/${allocateSubsetTag()}+${familyName}`;
  const metrics = formatFontMetrics(font);
  const glyphEntries = `${SYSTEM_INFO} /CIDToGIDMap /Identity /W [1 [${formatNumbers(entries.map(({ glyph }) => glyph.width))}]]`;

  const fontFile: PdfNode = () => ({ entries: `/Length1 ${fontBytes.length}`, streamBytes: fontBytes });
  const unicodeMap: PdfNode = () => ({ entries: '', streamBytes: unicodeMapBytes });
  const descriptor: PdfNode = (writeNode) => ({
    entries: `/Type /FontDescriptor /FontName ${name} ${metrics} /FontFile2 ${writeNode(fontFile)}`,
  });
  const cidFont: PdfNode = (writeNode) => ({
    entries: `/Type /Font /Subtype /CIDFontType2 /BaseFont ${name} ${glyphEntries} /FontDescriptor ${writeNode(descriptor)}`,
  });
  return (writeNode) => {
    const references = `/DescendantFonts [${writeNode(cidFont)}] /ToUnicode ${writeNode(unicodeMap)}`;
    return { entries: `/Type /Font /Subtype /Type0 /BaseFont ${name} /Encoding /Identity-H ${references}` };
  };
}

export function createFontSubset(font: Font, familyName: string): FontSubset {
  const entriesByGlyphId = new Map<number, SubsetEntry>();
  let fontNode: PdfNode | undefined;
  return {
    resource: createResource('Font', (writeNode) => {
      fontNode ??= buildFontNode(font, familyName, [...entriesByGlyphId.values()]);
      return fontNode(writeNode);
    }),
    addGlyph(glyph) {
      let entry = entriesByGlyphId.get(glyph.glyphId);
      if (!entry) {
        entry = { code: formatCode(entriesByGlyphId.size + 1), glyph };
        entriesByGlyphId.set(glyph.glyphId, entry);
      }
      return entry.code;
    },
  };
}
