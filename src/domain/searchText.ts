const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[\u2018\u2019\u02bc]/g;

/** Folds case, accents and apostrophes, so that the query "jose o'neil" matches "José O’Neil". */
export function toSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(COMBINING_ACCENTS, '').replace(APOSTROPHES, "'");
}
