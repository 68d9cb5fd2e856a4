import { BUILT_IN_TEMPLATES, createTemplateDesign, getTemplateSampleValues } from '../../../src/catalog';
import { LANGUAGE_TAGS } from '../../../src/domain/languages';
import { loadLocale } from '../../../src/i18n/loadLocale';
import { layoutCertificate } from '../../../src/rendering/layoutCertificate';
import { findMissingCharacters } from '../../../src/rendering/text/measureText';
import { listCatalogProblems } from '../../support/layoutProblems';
import { flattenStrings, listPlaceholders, mapValues, TRANSLATED_LANGUAGES } from '../../support/locales';

const CJK_CHARACTER = /[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const englishTexts = loadLocale('en').templates;

function listCatalogLines(language) {
  return BUILT_IN_TEMPLATES.flatMap((template) => {
    const values = getTemplateSampleValues(template.id, language, '2027-09-28');
    const { contentLayers } = layoutCertificate(createTemplateDesign(template, language, 'a4'), values);
    return contentLayers.flatMap((layer) => layer.lines ?? []);
  });
}

/** Only CJK text may rely on a system font, whose coverage the app cannot know. */
function hasMissingGlyph({ text, faceId }) {
  return faceId.startsWith('system')
    ? !CJK_CHARACTER.test(text)
    : findMissingCharacters(text, faceId).length > 0;
}

describe.each(TRANSLATED_LANGUAGES)('templates.json of %s', (language) => {
  const texts = loadLocale(language).templates;

  test('has the English keys', () => {
    expect(Object.keys(flattenStrings(texts)).sort()).toEqual(
      Object.keys(flattenStrings(englishTexts)).sort(),
    );
  });

  test('has the English placeholders in each template', () => {
    expect(mapValues(texts.templates, listPlaceholders)).toEqual(
      mapValues(englishTexts.templates, listPlaceholders),
    );
  });

  test('has no English subtitle, lead-in or body', () => {
    const untranslatedIds = Object.keys(texts.templates).filter((id) =>
      ['subtitle', 'leadIn', 'body'].some(
        (field) =>
          texts.templates[id][field] !== '' &&
          texts.templates[id][field] === englishTexts.templates[id][field],
      ),
    );

    expect(untranslatedIds).toEqual([]);
  });
});

describe.each(LANGUAGE_TAGS)('the catalog in %s', (language) => {
  test.each(['a4', 'letter'])('lays out on %s without overflow or overlap', (paper) => {
    expect(listCatalogProblems(language, paper)).toEqual([]);
  });

  test('has a glyph for every character', () => {
    expect(
      listCatalogLines(language)
        .filter(hasMissingGlyph)
        .map(({ text }) => text),
    ).toEqual([]);
  });

  test('has 114 distinct template names', () => {
    const names = Object.values(loadLocale(language).templates.templates).map(({ name }) => name);

    expect(new Set(names).size).toBe(114);
  });
});
