import { getDeviceLanguage, getDevicePaper } from '../../src/domain/deviceLocale';

test.each([
  [['pt-BR'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['iw-IL'], 'he'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['fi-FI'], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  const locales = languageTags.map((languageTag) => ({ languageTag, regionCode: null }));

  expect(getDeviceLanguage(locales)).toBe(expectedLanguage);
});

test.each([
  ['US', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('the region %s selects %s paper', (regionCode, expectedPaper) => {
  expect(getDevicePaper([{ languageTag: 'en', regionCode }])).toBe(expectedPaper);
});
