import type { LicenceCatalog } from '../../src/domain/licences';

const { dependencies } = require('../../package.json');
const catalog: LicenceCatalog = require('../../src/screens/Licences/licences.generated.json');

test('the output of scripts/generateLicences.ts lists every direct dependency', () => {
  const listedNames = catalog.packages.map(({ name }) => name);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('a font package includes the licence of the font', () => {
  const [{ textIndex }] = catalog.packages.filter(({ name }) => name === '@expo-google-fonts/great-vibes');

  expect(catalog.texts[textIndex]).toContain('SIL OPEN FONT LICENSE');
});
