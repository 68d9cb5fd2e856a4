import { isNameRole } from './columnRoles';
import { EXACT_SCORE, matchHeader } from './matchHeader';
import { DELIMITERS, type Delimiter } from './types';

export const DELIMITER_CHARACTERS: Record<Delimiter, string> = {
  tab: '\t',
  semicolon: ';',
  pipe: '|',
  comma: ',',
  // The ASCII unit separator occurs in no list, so each line stays one cell.
  none: '\u001f',
};

const SAMPLE_LENGTH = 20_000;
const SAMPLE_LINE_COUNT = 50;
const HEADER_LINE_COUNT = 10;
const QUOTED_FIELD = /(?<![^,;|\t\r\n]) *"([^"]*(?:""[^"]*)*)"(?![^,;|\t\r\n])/g;

/** Returns the first lines with text. Delimiters and line breaks inside quotes become spaces. */
function sampleLines(text: string): string[] {
  return text
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_FIELD, (_, field: string) => field.replace(/[,;|\t\r\n]/g, ' '))
    .split(/[\r\n]+/)
    .filter((line) => line.trim() !== '')
    .slice(0, SAMPLE_LINE_COUNT);
}

function isNameHeader(text: string): boolean {
  const match = matchHeader(text);
  return match !== null && match.score >= EXACT_SCORE && isNameRole(match.role);
}

function isHeaderLine(line: string, delimiter: Delimiter): boolean {
  const cells = line.split(DELIMITER_CHARACTERS[delimiter]).filter((cell) => cell.trim() !== '');
  // "Last, First" and "Name (Last, First)" head one column.
  if (delimiter === 'comma' && line.includes(', ') && cells.every(isNameHeader)) return false;
  return cells.length > 1 && cells.some(isNameHeader);
}

/** Tells "Alderton, Grace" from "Grace Alderton, Choir", in which the part after the comma repeats. */
function isLastCommaFirstList(lines: string[]): boolean {
  const pairs = lines.map((line) => line.split(',')).filter((parts) => parts.length > 1);
  if (pairs.some((parts) => /\d/.test(parts.slice(1).join()))) return false;
  if (isNameHeader(lines[0])) return true;
  if (pairs.some((parts) => parts.length > 2 || !parts[1].startsWith(' '))) return false;
  const hasFullNames = pairs.every(([first]) => first.trim().includes(' '));
  const distinctFraction = new Set(pairs.map(([, second]) => second.trim())).size / pairs.length;
  return !(hasFullNames && distinctFraction < 0.7);
}

/** Prefers the delimiter that splits a header, and otherwise the one that most lines have. */
export function suggestDelimiter(text: string): Delimiter {
  const lines = sampleLines(text);
  for (const line of lines.slice(0, HEADER_LINE_COUNT)) {
    const headerDelimiter = DELIMITERS.find((delimiter) => isHeaderLine(line, delimiter));
    if (headerDelimiter) return headerDelimiter;
  }
  const countLines = (delimiter: Delimiter): number =>
    lines.filter((line) => line.includes(DELIMITER_CHARACTERS[delimiter])).length;
  const commonDelimiters = DELIMITERS.filter((delimiter) => countLines(delimiter) >= lines.length / 2);
  if (commonDelimiters.includes('tab')) return 'tab';
  const [mostCommon] = commonDelimiters
    .filter((delimiter) => delimiter !== 'comma' || !isLastCommaFirstList(lines))
    .sort((first, second) => countLines(second) - countLines(first));
  return mostCommon ?? (countLines('tab') > 0 ? 'tab' : 'none');
}
