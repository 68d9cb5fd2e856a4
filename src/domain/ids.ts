import { customAlphabet } from 'nanoid/non-secure';

/** Ids are lowercase, because they also name files on case-insensitive file systems. */
export const generateId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
