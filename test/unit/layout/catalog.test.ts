import {
  BUILT_IN_TEMPLATES,
  CATEGORY_IDS,
  createTemplateDesign,
  findBuiltInTemplate,
  getTemplateSampleValues,
  getTemplateText,
  getTemplateWording,
  type BuiltInTemplate,
} from '../../../src/catalog';
import { getContrastRatio } from '../../../src/domain/colors';
import { EMPTY_SLOTS } from '../../../src/domain/design';
import { PAPERS } from '../../../src/domain/designOptions';
import { loadLocale } from '../../../src/i18n/loadLocale';
import { layoutCertificate } from '../../../src/rendering/layoutCertificate';
import { arrangeRows } from '../../../src/screens/Templates/arrangeRows';
import { listBuiltInListings, type TemplateListing } from '../../../src/services/templates/templateListings';
import { buildValues } from '../../support/factories';
import { FILLED_SLOTS, LONGEST_NAME, WIDEST_NAME } from '../../support/layoutCases';
import { listCatalogProblems } from '../../support/layoutProblems';

function countDistinct(getKey: (template: BuiltInTemplate) => unknown): number {
  return new Set(BUILT_IN_TEMPLATES.map(getKey)).size;
}

/** In a grid of two columns, the next two listings are beside and below a listing. */
function listSimilarNeighbors(unarrangedListings: TemplateListing[]): string[] {
  const listings = arrangeRows(unarrangedListings, { landscape: 2, portrait: 2 }).flatMap(
    (row) => row.listings,
  );
  return listings.flatMap(({ id, design }, index) =>
    listings
      .slice(index + 1, index + 3)
      .filter(
        (other) => other.design.frameId === design.frameId || other.design.paletteId === design.paletteId,
      )
      .map((other) => `${id} and ${other.id}`),
  );
}

describe('BUILT_IN_TEMPLATES', () => {
  test('has 114 distinct ids', () => {
    expect(countDistinct(({ id }) => id)).toBe(114);
  });

  test('has ten templates in each of six categories and nine in each of the others', () => {
    const counts = CATEGORY_IDS.map(
      (categoryId) => BUILT_IN_TEMPLATES.filter(({ category }) => category === categoryId).length,
    );

    expect(counts).toEqual([10, 10, 10, 10, 10, 10, 9, 9, 9, 9, 9, 9]);
  });

  test('has the same ids as the English wording', () => {
    const wordingIds = Object.keys(loadLocale('en').templates.templates);

    expect(BUILT_IN_TEMPLATES.map(({ id }) => id).sort()).toEqual(wordingIds.sort());
  });

  test.each([
    ['frameId', 12],
    ['compositionId', 11],
    ['typePairingId', 8],
    ['patternId', 10],
    ['emblemId', 24],
  ] as const)('varies %s over at least %i values', (property, minCount) => {
    expect(countDistinct((template) => template[property])).toBeGreaterThanOrEqual(minCount);
  });

  test('has at least 30 portrait templates', () => {
    const portraitTemplates = BUILT_IN_TEMPLATES.filter(({ orientation }) => orientation === 'portrait');

    expect(portraitTemplates.length).toBeGreaterThanOrEqual(30);
  });

  test('has no template that is a recolouring of another', () => {
    expect(
      countDistinct(({ frameId, compositionId, emblemId }) => [frameId, compositionId, emblemId].join()),
    ).toBe(114);
  });

  test.each(['all', ...CATEGORY_IDS])(
    'gives neighbours in the %s grid different frames and palettes',
    (filter) => {
      const listings = listBuiltInListings('en', 'a4').filter(
        ({ category }) => filter === 'all' || category === filter,
      );

      expect(listSimilarNeighbors(listings)).toEqual([]);
    },
  );

  test('has a text contrast of at least 4.5 in every field', () => {
    const fields = BUILT_IN_TEMPLATES.flatMap((template) =>
      Object.values(
        layoutCertificate(createTemplateDesign(template, 'en', 'a4'), buildValues({ group: 'Year 6' }))
          .fields,
      ),
    );

    expect(fields.filter(({ color, groundColor }) => getContrastRatio(color, groundColor) < 4.5)).toEqual([]);
  });
});

describe.each(PAPERS)('every template on %s paper', (paper) => {
  describe.each([
    ['empty', EMPTY_SLOTS],
    ['filled', FILLED_SLOTS],
  ])('with %s slots', (_, slots) => {
    test.each(['Li Na', LONGEST_NAME, WIDEST_NAME])('fits the name %s', (name) => {
      expect(listCatalogProblems('en', paper, { name }, { slots })).toEqual([]);
    });
  });
});

test.each([
  ['a4', 'long'],
  ['letter', 'monthFirst'],
] as const)('createTemplateDesign on %s paper uses the %s date style', (paper, dateStyle) => {
  expect(createTemplateDesign(BUILT_IN_TEMPLATES[0], 'en', paper).dateStyle).toBe(dateStyle);
});

test('getTemplateWording gives the date of a letter no label', () => {
  expect(getTemplateWording('appointmentLetter', 'en').dateLabel).toBe('');
});

test('findBuiltInTemplate returns undefined for the id of a custom template', () => {
  expect(findBuiltInTemplate('custom-1')).toBeUndefined();
});

test('getTemplateText rejects an id without wording', () => {
  expect(() => getTemplateText('custom-1', 'en')).toThrow('received custom-1');
});

test.each([
  ['baptism', 'Hillside Church'],
  ['custom-1', 'Riverside Academy'],
])('getTemplateSampleValues gives %s the organization %s', (templateId, organization) => {
  expect(getTemplateSampleValues(templateId, 'en', '2027-01-09').organization).toBe(organization);
});
