import type { LanguageTag } from '../domain/languages';

/** The code pages in which spreadsheets save CSV, each with the app languages whose computers use it. */
const ENCODING_LANGUAGES = {
  'windows-1252': ['en', 'es', 'pt', 'fr', 'de', 'it', 'nl', 'sv', 'id', 'fil'],
  'euc-kr': ['ko'],
  shift_jis: ['ja'],
  gb18030: ['zh-Hans'],
  big5: ['zh-Hant'],
  'windows-1250': ['pl', 'cs', 'hu', 'ro'],
  'windows-1251': ['ru', 'uk'],
  'windows-1253': ['el'],
  'windows-1254': ['tr'],
  'windows-1255': ['he'],
  'windows-1256': ['ar'],
  'windows-1257': [],
  'windows-1258': ['vi'],
  'windows-874': ['th'],
  macintosh: [],
  'utf-8': [],
} satisfies Record<string, LanguageTag[]>;

export type RosterEncoding = keyof typeof ENCODING_LANGUAGES;

export interface EncodingPreview {
  encoding: RosterEncoding;
  languages: LanguageTag[];
  /** The first cells that differ between encodings. */
  text: string;
}

/** The replacement character of a decoder, or a control character other than whitespace. */
export const UNPRINTABLE_CHARACTER = /[\ufffd\u0000-\u0008\u000e-\u001f\u007f-\u009f]/;

const PREVIEW_BYTE_COUNT = 2048;
const PREVIEW_CELL_COUNT = 4;
const FIRST_NON_ASCII_BYTE = 0x80;

export function decodeText(bytes: Uint8Array, encoding: string = 'utf-8'): string {
  const {
    legacyHookDecode,
  }: typeof import('@exodus/bytes/encoding.js') = require('@exodus/bytes/encoding.js');
  return legacyHookDecode(bytes, encoding);
}

function buildPreview(sample: Uint8Array, encoding: RosterEncoding): EncodingPreview {
  const cells = decodeText(sample, encoding)
    .split(/[,;"\t\r\n]/)
    .filter((cell) => /[^ -~]/.test(cell));
  return {
    encoding,
    languages: ENCODING_LANGUAGES[encoding],
    text: [...new Set(cells)].slice(0, PREVIEW_CELL_COUNT).join(' · '),
  };
}

/**
 * Returns the encodings to offer for `bytes`, with the usual one for `language` first. UTF-8 is always among
 * them, for a file in which only a few characters are damaged.
 */
export function listEncodingPreviews(bytes: Uint8Array, language: LanguageTag): EncodingPreview[] {
  const centerIndex = bytes.findIndex((byte) => byte >= FIRST_NON_ASCII_BYTE);
  const sample = bytes.subarray(
    Math.max(0, centerIndex - PREVIEW_BYTE_COUNT),
    centerIndex + PREVIEW_BYTE_COUNT,
  );
  const getRank = ({ languages }: EncodingPreview): number => (languages.includes(language) ? 0 : 1);
  return (Object.keys(ENCODING_LANGUAGES) as RosterEncoding[])
    .map((encoding) => buildPreview(sample, encoding))
    .filter(({ encoding, text }) => encoding === 'utf-8' || !UNPRINTABLE_CHARACTER.test(text))
    .sort((first, second) => getRank(first) - getRank(second));
}
