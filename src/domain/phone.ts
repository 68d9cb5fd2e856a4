import { convertToAsciiDigits } from './digits';

export const MIN_PHONE_DIGIT_COUNT = 6;
export const MAX_PHONE_DIGIT_COUNT = 15;

// Joining the digits of "4.47701E+11", "555 0100 ext. 12" or "123456; 654321" would produce a different number.
const TEXT_BETWEEN_DIGITS = /\d[^\d\p{L}+,;]*[\p{L}+,;]\D*\d/u;
// "+44 (0)20" shows the trunk prefix, which is not dialled after a country code.
const OPTIONAL_TRUNK_PREFIX = /(\+\d{1,3})\s*\(0\)/;

/** Returns ASCII digits with any leading `+`, or null unless `text` is one number of 6 to 15 digits. */
export function parsePhone(text: string): string | null {
  const asciiText = convertToAsciiDigits(text).replace(OPTIONAL_TRUNK_PREFIX, '$1');
  const digits = asciiText.replace(/\D/g, '');
  if (digits.length < MIN_PHONE_DIGIT_COUNT || digits.length > MAX_PHONE_DIGIT_COUNT) return null;
  if (TEXT_BETWEEN_DIGITS.test(asciiText) || asciiText.includes('@')) return null;
  return /^\D*\+/.test(asciiText) ? `+${digits}` : digits;
}

/** Returns `phone` with a left-to-right mark, which keeps its "+" and digit groups in order in an RTL layout. */
export function formatPhone(phone: string): string {
  return `\u200e${phone}`;
}
