const FIRST_CHARACTER = /[\p{L}\p{N}]/u;

/** Returns the initials of the first and last word. A script without capitals gets only the first. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => FIRST_CHARACTER.exec(word)?.[0] ?? []);
  const hasCapitals = first.toUpperCase() !== first.toLowerCase();
  return hasCapitals ? (first + (others.at(-1) ?? '')).toUpperCase() : first;
}
