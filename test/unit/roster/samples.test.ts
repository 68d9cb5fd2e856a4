import { listEncodingPreviews, readRosterTable, type RosterSource } from '../../../src/roster';
import type { LanguageTag } from '../../../src/domain/languages';
import samples from '../../fixtures/rosters/expected.json';
import { importRoster, readRosterFixture } from '../../support/rosters';

function readSource(fileName: string): RosterSource {
  const file = readRosterFixture(fileName);
  return fileName.endsWith('.txt') ? { kind: 'paste', text: Buffer.from(file.bytes).toString() } : file;
}

test.each(samples.filter(({ error }) => !error))('$file gives its expected result', (sample) => {
  const { file, encoding, recipients, invalidRows, duplicateRowNumbers } = sample;

  expect(importRoster(readSource(file), { encoding })).toEqual({
    recipients,
    invalidRows,
    duplicateRowNumbers,
  });
});

test.each(samples.filter(({ error }) => error))('$file throws $error', ({ file, error }) => {
  expect(() => readRosterTable(readSource(file))).toThrow(expect.objectContaining({ code: error }));
});

describe.each(samples.filter(({ encoding }) => encoding))('$file', ({ file, encoding, language }) => {
  test('throws encodingRequired without an encoding', () => {
    expect(() => readRosterTable(readSource(file))).toThrow(
      expect.objectContaining({ code: 'encodingRequired' }),
    );
  });

  test('has its encoding first among those offered in its language', () => {
    const [preview] = listEncodingPreviews(readRosterFixture(file).bytes, language as LanguageTag);

    expect(preview.encoding).toBe(encoding);
  });
});

test('an encoding preview shows the first cells that are not ASCII', () => {
  const [preview] = listEncodingPreviews(readRosterFixture('windows-1252-semicolon.csv').bytes, 'en');

  expect(preview.text).toBe('Éloïse Lebœuf · Chœur des Tilleuls · François d’Arvigné · Ténors');
});
