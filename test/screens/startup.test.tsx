import { screen } from '@testing-library/react-native';
import { LANGUAGE_TAGS } from '../../src/domain/languages';
import { createTestAdapters } from '../support/createTestAdapters';

const DEFERRED_MODULES = [
  'xlsx',
  '@cantoo/pdf-lib',
  'fuse.js',
  'zod',
  '@noble/hashes/scrypt.js',
  ...LANGUAGE_TAGS.filter((language) => language !== 'de').map(
    (language) => `../../src/i18n/locales/${language}`,
  ),
];

test('start-up on a German device evaluates no other locale and no large library', async () => {
  const adapters = {
    ...createTestAdapters(),
    getLocales: () => [{ languageTag: 'de-AT', regionCode: 'AT' }],
  };
  const evaluatedModules = [];
  DEFERRED_MODULES.forEach((name) => jest.doMock(name, () => evaluatedModules.push(name)));

  await require('../support/renderApp').renderApp(adapters);

  expect(await screen.findByRole('tab', { name: 'Vorlagen' })).toBeOnTheScreen();
  expect(evaluatedModules).toEqual([]);
});
