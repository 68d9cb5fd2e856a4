import { getTemplateWording } from '../../../src/catalog';
import type { Wording } from '../../../src/domain/design';
import { searchLanguages } from '../../../src/domain/searchLanguages';
import { translateDesign } from '../../../src/editing/translateDesign';
import { buildDesign } from '../../support/factories';

// Fixed German texts keep these tests independent of corrections to the real translation.
jest.mock('../../../src/i18n/loadLocale', () => {
  const english = jest.requireActual('../../../src/i18n/loadLocale').loadLocale('en');
  const achievement = {
    title: 'Urkunde',
    subtitle: '',
    leadIn: 'Verliehen an',
    body: 'für gute Leistungen.',
  };
  const german = { templates: { dateLabel: 'Datum', templates: { achievement } } };
  return { loadLocale: (language: string) => (language === 'de' ? german : english) };
});

function buildAchievement(changes: Partial<Wording> = {}) {
  return buildDesign({ wording: { ...getTemplateWording('achievement', 'en'), ...changes } });
}

test('unedited wording is translated', () => {
  const { design, hasUntranslatedText } = translateDesign(buildAchievement(), 'de', 'achievement');

  expect(design).toMatchObject({
    language: 'de',
    wording: { title: 'Urkunde', subtitle: '', dateLabel: 'Datum' },
  });
  expect(hasUntranslatedText).toBe(false);
});

test('edited wording is kept and reported', () => {
  const translation = translateDesign(buildAchievement({ body: 'for winning.' }), 'de', 'achievement');

  expect(translation).toMatchObject({
    design: { wording: { title: 'Urkunde', body: 'for winning.' } },
    hasUntranslatedText: true,
  });
});

test('wording that the user cleared stays empty', () => {
  expect(translateDesign(buildAchievement({ leadIn: '' }), 'de', 'achievement').design.wording.leadIn).toBe(
    '',
  );
});

test('switching back restores a field that is empty in the other language', () => {
  const german = translateDesign(buildAchievement(), 'de', 'achievement').design;

  expect(translateDesign(german, 'en', 'achievement').design.wording.subtitle).toBe('of Achievement');
});

test('a custom template is translated from the built-in template with the same wording', () => {
  const { wording } = translateDesign(buildAchievement({ title: 'Gold Star' }), 'de', 'custom').design;

  expect(wording).toMatchObject({ title: 'Gold Star', body: 'für gute Leistungen.' });
});

test('wording from no built-in template has only its date label translated', () => {
  const ownWording = { title: 'Gold Star', subtitle: '', leadIn: '', body: 'for winning.' };

  expect(translateDesign(buildAchievement(ownWording), 'de', 'custom').design.wording).toMatchObject({
    ...ownWording,
    dateLabel: 'Datum',
  });
});

test.each([
  ['한국', ['ko']],
  ['chinese', ['zh-Hans', 'zh-Hant']],
  [' cestina ', ['cs']],
  ['klingon', []],
])('searchLanguages(%j) returns %j', (query, expected) => {
  expect(searchLanguages(query)).toEqual(expected);
});
