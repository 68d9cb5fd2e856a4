import { test } from '@playwright/test';
import {
  BUILT_IN_TEMPLATES,
  CATEGORY_IDS,
  createTemplateDesign,
  findBuiltInTemplate,
  getTemplateSampleValues,
  type BuiltInTemplate,
} from '../../src/catalog';
import { COMPOSITION_IDS } from '../../src/domain/designOptions';
import { layoutCertificate } from '../../src/rendering/layoutCertificate';
import type { Scene } from '../../src/rendering/scene';
import { FILLED_SLOTS, LONG_VALUES, LONGEST_NAME, LONGEST_TITLE } from '../../test/support/layoutCases';
import { showContactSheet } from '../support/contactSheet';

const SAMPLE_DATE = '2027-06-18';
const SHEET_WIDTH = 2400;
const GALLERY_WIDTH = 1800;
const GALLERY_TEMPLATE_IDS = [
  ['achievement', 'baptism', 'graduation', 'caregiverThanks'],
  ['grandPrize', 'starReader', 'honorRoll', 'fairPlay'],
  ['tenYearsService', 'raceFinisher', 'annualExcellence', 'donorThanks'],
];

function layoutSample(template: BuiltInTemplate): Scene {
  return layoutCertificate(
    createTemplateDesign(template, 'en', 'a4'),
    getTemplateSampleValues(template.id, 'en', SAMPLE_DATE),
  );
}

function layoutLongestTexts(template: BuiltInTemplate): Scene {
  const design = createTemplateDesign(template, 'en', 'a4');
  return layoutCertificate(
    { ...design, slots: FILLED_SLOTS, wording: { ...design.wording, title: LONGEST_TITLE } },
    { ...getTemplateSampleValues(template.id, 'en', SAMPLE_DATE), ...LONG_VALUES, name: LONGEST_NAME },
  );
}

function splitIntoRows(scenes: Scene[]): Scene[][] {
  return [scenes.slice(0, 3), scenes.slice(3, 6), scenes.slice(6)];
}

test.use({ deviceScaleFactor: 1 });

for (const categoryId of CATEGORY_IDS) {
  test(`contact sheet of the ${categoryId} templates`, async ({ page }) => {
    const templates = BUILT_IN_TEMPLATES.filter(({ category }) => category === categoryId);
    await showContactSheet(page, splitIntoRows(templates.map(layoutSample)), SHEET_WIDTH);
    await page.screenshot({ path: `screenshots/templates/${categoryId}.png`, fullPage: true });
  });
}

test('contact sheet of every composition with the longest texts', async ({ page }) => {
  const templates = COMPOSITION_IDS.flatMap(
    (id) => BUILT_IN_TEMPLATES.find(({ compositionId }) => compositionId === id) ?? [],
  );
  await showContactSheet(page, splitIntoRows(templates.map(layoutLongestTexts)), SHEET_WIDTH);
  await page.screenshot({ path: 'screenshots/templates/longest-texts.png', fullPage: true });
});

test('gallery picture for the README', async ({ page }) => {
  const sceneRows = GALLERY_TEMPLATE_IDS.map((ids) =>
    ids.flatMap((id) => findBuiltInTemplate(id) ?? []).map(layoutSample),
  );
  await showContactSheet(page, sceneRows, GALLERY_WIDTH);
  await page.screenshot({ path: 'screenshots/templates/gallery.jpg', fullPage: true, quality: 85 });
});
