// Each function judges a sample of the filled cells of one column.
import { MAX_NAME_LENGTH } from '../domain/limits';
import { parsePhone } from '../domain/phone';
import type { RosterRow } from './types';

const SAMPLE_ROW_COUNT = 100;
const MAX_GROUP_LENGTH = 30;
const MAX_NAME_WORD_COUNT = 5;
/** Shorter numbers are more often dates or membership numbers. */
const MIN_UNLABELED_PHONE_LENGTH = 9;
/** Starts with "+", an area code in brackets or a trunk zero, or has North American groups. Others may be ids. */
const PHONE_SHAPE = /^(?:[+(]|0{1,2}[1-9]|\d{3}[-. ]\d{3}[-. ])[\d\s()+./-]+$/;

export function sampleColumn(rows: RosterRow[], columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => row.cells[columnIndex])
    .filter((cell) => cell !== '');
}

function getFraction(cells: string[], isMatch: (cell: string) => boolean): number {
  return cells.length === 0 ? 0 : cells.filter(isMatch).length / cells.length;
}

function getDistinctFraction(cells: string[]): number {
  return cells.length === 0 ? 0 : new Set(cells).size / cells.length;
}

/** A number, date, phone number or email address. */
export function isDataValue(cell: string): boolean {
  return /\S@\S/.test(cell) || (/\p{Nd}/u.test(cell) && !/\p{L}/u.test(cell));
}

export function holdsDataValues(cells: string[]): boolean {
  return getFraction(cells, isDataValue) >= 0.8;
}

function isNameLike(cell: string): boolean {
  return cell.length <= MAX_NAME_LENGTH && /\p{L}/u.test(cell) && !/[\d@]/.test(cell);
}

/** Returns 0 unless the cells could be names. Distinct values and several words raise the score. */
export function getNameScore(cells: string[]): number {
  const fullNameFraction = getFraction(cells, (cell) => {
    const wordCount = cell.split(/\s/).length;
    return wordCount > 1 && wordCount <= MAX_NAME_WORD_COUNT;
  });
  return getFraction(cells, isNameLike) * (getDistinctFraction(cells) + fullNameFraction / 4);
}

/** Single capitalized words that seldom repeat, as first names and last names are. */
export function holdsNameParts(cells: string[]): boolean {
  const wordFraction = getFraction(cells, (cell) => /^\p{Lu}[\p{L}'’-]+$/u.test(cell));
  return cells.length >= 3 && wordFraction >= 0.7 && getDistinctFraction(cells) >= 0.8;
}

export function holdsPhones(cells: string[]): boolean {
  const isPhoneLike = (cell: string): boolean =>
    (parsePhone(cell)?.length ?? 0) >= MIN_UNLABELED_PHONE_LENGTH && PHONE_SHAPE.test(cell);
  return getFraction(cells, isPhoneLike) >= 0.6;
}

export function holdsGroups(cells: string[]): boolean {
  const isShort = getFraction(cells, (cell) => cell.length <= MAX_GROUP_LENGTH) === 1;
  return isShort && !holdsDataValues(cells);
}
