import fc from 'fast-check';
import { buildCertificateFileName, buildFileName } from '../../../src/domain/fileNames';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const titles = fc
  .array(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...'./\\[]| \n\ud800\u202e')), {
    size: 'medium',
  })
  .map((parts) => parts.join(''));

test.each([
  ['O’Brien & <Co>', 'O’Brien & Co.pdf'],
  ['../../secret', 'secret.pdf'],
  ['Year 4 [A|B]', 'Year 4 A B.pdf'],
  ['Two\nlines', 'Two lines.pdf'],
  ['김민준 محمد लक्ष्मी', '김민준 محمد लक्ष्मी.pdf'],
  ['Sia\u0302n', 'Si\u00e2n.pdf'],
  ['photo\u202egpj', 'photogpj.pdf'],
  ['Smith Jr.', 'Smith Jr.pdf'],
  ['CON', 'CON_.pdf'],
  ['???', 'Conferra.pdf'],
])('buildFileName turns %j into %j', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

test('buildFileName truncates between code points', () => {
  expect(buildFileName('𠮷'.repeat(80), 'png')).toBe(`${'𠮷'.repeat(37)}.png`);
});

test('buildCertificateFileName holds the serial and the name', () => {
  const certificate = { serial: 'No. 2027-0001', name: 'Amara Okafor' };

  expect(buildCertificateFileName(certificate, 'jpg')).toBe('No. 2027-0001 Amara Okafor.jpg');
});

test('no file name has a reserved character or a leading dot', () => {
  const property = fc.property(titles, (title) => {
    expect(buildFileName(title, 'pdf')).not.toMatch(/^[. ]|[\p{Cc}\p{Cs}/\\:*?"<>|[\]]/u);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no file name exceeds 154 bytes of UTF-8', () => {
  const property = fc.property(titles, (title) => {
    expect(Buffer.byteLength(buildFileName(title, 'pdf'))).toBeLessThanOrEqual(154);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every certificate file name starts with its serial', () => {
  const property = fc.property(titles, (name) => {
    expect(buildCertificateFileName({ serial: 'No. 2027-0042', name }, 'pdf')).toMatch(/^No\. 2027-0042[ .]/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
