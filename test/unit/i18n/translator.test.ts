import { AppError } from '../../../src/domain/errors';
import { loadLocale } from '../../../src/i18n/loadLocale';
import { createTranslator } from '../../../src/i18n/translator';

test.each([
  ['en', 0, 'other'],
  ['fr', 0, 'one'],
  ['ru', 21, 'one'],
  ['ru', 3, 'few'],
  ['pl', 5, 'many'],
  ['ar', 2, 'two'],
  ['zh-Hant', 1, 'other'],
])('%s with a count of %i takes the plural form "%s"', (language, count, category) => {
  const expectedText = loadLocale(language).app.roster.columns.rowCount[category].replace('%{count}', count);

  expect(createTranslator(language).t('roster.columns.rowCount', { count })).toBe(expectedText);
});

test.each(['$& $1', '%{serial}', '{{name}}'])('the interpolated name %s stays text', (name) => {
  const message = createTranslator('en').t('certificate.deleteMessage', { name, serial: 'No. 2027-0001' });

  expect(message).toContain(`for ${name} will be deleted for good. No. 2027-0001 stays`);
});

test('describeError fills in the values of an AppError', () => {
  const error = new AppError('nameTooLong', 'name is too long', { values: { limit: 80 } });

  expect(createTranslator('en').describeError(error)).toBe('A name can have at most 80 characters.');
});

test.each([new Error('SQLITE_BUSY'), new AppError('codeWithoutText', 'message')])(
  'describeError gives the general text for %s',
  (error) => {
    expect(createTranslator('en').describeError(error)).toMatch(/^That didn’t work/);
  },
);
