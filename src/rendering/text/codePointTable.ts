// The encoded form lists runs of consecutive code points: `65:600,580;97:450` gives A, B and a,
// in thousandths of an em. A string costs nothing at start-up, unlike an array literal of the same data.

/** Maps a code point to a length in em. */
export type CodePointTable = Map<number, number>;

const UNITS_PER_EM = 1000;

export function encodeCodePointTable(table: CodePointTable): string {
  return [...table]
    .sort(([first], [second]) => first - second)
    .map(([codePoint, length]) => {
      const separator = table.has(codePoint - 1) ? ',' : `;${codePoint}:`;
      return `${separator}${Math.round(length * UNITS_PER_EM)}`;
    })
    .join('')
    .slice(1);
}

export function decodeCodePointTable(encodedTable: string): CodePointTable {
  const table: CodePointTable = new Map();
  if (encodedTable === '') return table;
  for (const run of encodedTable.split(';')) {
    const [firstCodePoint, lengths] = run.split(':');
    let codePoint = Number(firstCodePoint);
    for (const length of lengths.split(',')) {
      table.set(codePoint, Number(length) / UNITS_PER_EM);
      codePoint += 1;
    }
  }
  return table;
}
