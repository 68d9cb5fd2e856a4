const PLACEHOLDER = /\{([^{}\n]+)\}/g;

export type PlaceholderValues = ReadonlyMap<string, string>;

/** Indexes values by their exact and their lowercase name. A later entry replaces an earlier one. */
export function indexPlaceholderValues(entries: [name: string, value: string][]): PlaceholderValues {
  const lowercaseEntries = entries.map(([name, value]) => [name.toLowerCase(), value] as const);
  return new Map([...lowercaseEntries, ...entries]);
}

/** Prefers the exact name, so {date} and the column {Date} differ, while {award} still finds the column "Award". */
export function findPlaceholderValue(values: PlaceholderValues, placeholderName: string): string | undefined {
  return values.get(placeholderName) ?? values.get(placeholderName.trim().toLowerCase());
}

/** Returns the placeholder names in `text`, as typed and without braces. */
export function listPlaceholderNames(text: string): string[] {
  return Array.from(text.matchAll(PLACEHOLDER), (match) => match[1]);
}

/** Replaces placeholders in one pass, so braces in a value stay text. An unknown placeholder stays as typed. */
export function fillPlaceholders(text: string, values: PlaceholderValues): string {
  return text.replace(
    PLACEHOLDER,
    (placeholder, name: string) => findPlaceholderValue(values, name) ?? placeholder,
  );
}

/** Keeps the column names, so that their placeholders stay known and fill as empty. */
export function clearColumnValues(extra: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.keys(extra).map((columnName) => [columnName, '']));
}
