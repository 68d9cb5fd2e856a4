/** File systems allow 255 bytes. The remainder is for the extension and the number of a copy. */
const MAX_STEM_BYTE_LENGTH = 150;

const FALLBACK_STEM = 'Conferra';

// Android throws on brackets and `|`, `#` and `%` are URI syntax, and Windows reserves most of the others.
const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|[\]{}^`#%]/gu;
// A directional override can disguise the extension, and a lone surrogate has no UTF-8 encoding.
const INVISIBLE_CHARACTERS = /[\p{Cs}\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFFFE\uFFFF]/gu;
const EDGE_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function getUtf8Length(character: string): number {
  if (character.length === 2) return 4;
  const codeUnit = character.charCodeAt(0);
  if (codeUnit < 0x80) return 1;
  return codeUnit < 0x800 ? 2 : 3;
}

function truncateToByteLength(text: string, maxByteLength: number): string {
  let truncatedText = '';
  let byteLength = 0;
  for (const character of text) {
    byteLength += getUtf8Length(character);
    if (byteLength > maxByteLength) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Returns a file name that is valid on iOS, Android and Windows. `title` is any text; `extension` has no dot. */
export function buildFileName(title: string, extension: string): string {
  const sanitizedTitle = title
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(EDGE_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  const stem = truncateToByteLength(sanitizedTitle, MAX_STEM_BYTE_LENGTH).replace(EDGE_DOTS_AND_SPACES, '');
  return `${stem || FALLBACK_STEM}.${extension}`;
}

/** The serial is first, so that it survives truncation and files sort in the order of issue. */
export function buildCertificateFileName(
  { serial, name }: { serial: string; name: string },
  extension: string,
): string {
  return buildFileName(`${serial} ${name}`, extension);
}
