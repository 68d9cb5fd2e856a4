// Each function judges a sample of the filled cells of one column.
import { MAX_NAME_LENGTH } from '../domain/limits';
import { parsePhone } from '../domain/phone';
import type { RosterRow } from './types';

const SAMPLE_ROW_COUNT = 100;
const MAX_GROUP_LENGTH = 30;
const MAX_NAME_WORD_COUNT = 5;
/** Shorter numbers are more often dates or membership numbers. */
const MIN_UNLABELLED_PHONE_LENGTH = 9;
/** Starts with "+", an area code in brackets or a trunk zero, or has North American groups. Others may be ids. */
const PHONE_SHAPE = /^(?:[+(]|0{1,2}[1-9]|\d{3}[-. ]\d{3}[-. ])[\d\s()+./-]+$/;

export function sampleColumn(rows: RosterRow[], columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => row.cells[columnIndex])
    .filter((cell) => cell !== '');
}

function getShare(cells: string[], isMatch: (cell: string) => boolean): number {
  return cells.length === 0 ? 0 : cells.filter(isMatch).length / cells.length;
}

function getDistinctShare(cells: string[]): number {
  return cells.length === 0 ? 0 : new Set(cells).size / cells.length;
}

/** A number, date, phone number or email address. */
export function isDataValue(cell: string): boolean {
  return /\S@\S/.test(cell) || (/\p{Nd}/u.test(cell) && !/\p{L}/u.test(cell));
}

export function holdsDataValues(cells: string[]): boolean {
  return getShare(cells, isDataValue) >= 0.8;
}

function isNameLike(cell: string): boolean {
  return cell.length <= MAX_NAME_LENGTH && /\p{L}/u.test(cell) && !/[\d@]/.test(cell);
}

/** Returns 0 unless the cells could be names. Distinct values and several words raise the score. */
export function getNameScore(cells: string[]): number {
  const fullNameShare = getShare(cells, (cell) => {
    const wordCount = cell.split(/\s/).length;
    return wordCount > 1 && wordCount <= MAX_NAME_WORD_COUNT;
  });
  return getShare(cells, isNameLike) * (getDistinctShare(cells) + fullNameShare / 4);
}

/** Single capitalized words that seldom repeat, as first names and last names are. */
export function holdsNameParts(cells: string[]): boolean {
  const wordShare = getShare(cells, (cell) => /^\p{Lu}[\p{L}'’-]+$/u.test(cell));
  return cells.length >= 3 && wordShare >= 0.7 && getDistinctShare(cells) >= 0.8;
}

export function holdsPhones(cells: string[]): boolean {
  const isPhoneLike = (cell: string): boolean =>
    (parsePhone(cell)?.length ?? 0) >= MIN_UNLABELLED_PHONE_LENGTH && PHONE_SHAPE.test(cell);
  return getShare(cells, isPhoneLike) >= 0.6;
}

export function holdsGroups(cells: string[]): boolean {
  const isShort = getShare(cells, (cell) => cell.length <= MAX_GROUP_LENGTH) === 1;
  return isShort && !holdsDataValues(cells);
}
