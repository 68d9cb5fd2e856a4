import { customAlphabet } from 'nanoid/non-secure';

const TIME_LENGTH = 9;

const generateRandomPart = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 11);

/**
 * Ids are lowercase, because they also name files on case-insensitive file systems. They start with the time,
 * so the rows of one transaction share a few index pages however large the table is.
 */
export function generateId(): string {
  return Date.now().toString(36).padStart(TIME_LENGTH, '0') + generateRandomPart();
}
