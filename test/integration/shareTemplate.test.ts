import fc from 'fast-check';
import { BUILT_IN_TEMPLATES, createTemplateDesign, findBuiltInTemplate } from '../../src/catalog';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { buildImageArtwork, buildSeal } from '../support/assetFactories';
import { createTestContext } from '../support/createTestContext';
import { buildDesign, buildDraft, buildValues } from '../support/factories';
import { buildImageBytes } from '../support/imageBytes';
import { exportTemplateText, openTemplateContent } from '../support/templateFiles';
import { TEST_TIME } from '../support/testTime';

const FORM_IMAGE = { path: 'images/form.jpg', width: 842, height: 595 };
const MASK = { box: { x: 0.5, y: 0.5, width: 0.2, height: 0.2 }, color: '#FFFCF4' };

function buildDesignWithBody(body, overrides = {}) {
  return buildDesign({ wording: { ...buildDesign().wording, body }, ...overrides });
}

async function exportDesign(design, { context = createTestContext(), values, reviewedMasks } = {}) {
  return JSON.parse(await exportTemplateText(context, { name: 'Award', design, values }, reviewedMasks))
    .design;
}

function buildMarkedSource(marker, hasForm) {
  const texts = Object.fromEntries(
    ['name', 'organization', 'signerName', 'serial', 'phone'].map((key) => [key, `${marker}${key}`]),
  );
  const buildSlot = (artwork) => ({ box: { ...MASK.box, marker }, asset: { id: marker, artwork } });
  const image = { ...FORM_IMAGE, path: `images/${marker}.jpg` };
  const design = buildDesignWithBody(Object.values(texts).join(', '), {
    futureProperty: marker,
    fieldOverrides: { name: { color: '#112233', futureProperty: marker } },
    background: hasForm
      ? { kind: 'image', image, masks: [] }
      : { kind: 'builtin', patternId: 'dots', marker },
    slots: {
      seal: buildSlot(buildSeal({ lines: [marker] })),
      logo: buildSlot(buildImageArtwork(image.path)),
      signature: buildSlot({ kind: 'ink', width: 9, height: 9, color: '#000000', pathData: marker }),
    },
  });
  return {
    name: `Award for ${texts.name}`,
    design,
    values: buildValues({ ...texts, group: marker, extra: { Award: marker } }),
  };
}

test('no marker in a private field or asset reaches the file, raw or decoded', async () => {
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^Zq[a-z0-9]{8}$/), fc.boolean(), async (marker, hasForm) => {
      const context = createTestContext();
      const markedImage = Buffer.concat([buildImageBytes('jpg', FORM_IMAGE), Buffer.from(marker)]);
      context.fileStore.writeBytes(context.fileStore.getDocumentUri(`images/${marker}.jpg`), markedImage);

      const text = await exportTemplateText(context, buildMarkedSource(marker, hasForm), []);

      const decodedImage = atob(JSON.parse(text).design.background.jpegBase64 ?? '');
      expect(text + decodedImage).not.toContain(marker);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('every built-in template opens on another install as an equal design', async () => {
  const [sender, colleague] = [createTestContext(), createTestContext()];
  for (const template of BUILT_IN_TEMPLATES) {
    const design = createTemplateDesign(template, 'en', 'letter');

    const opened = await openTemplateContent(
      colleague,
      await exportTemplateText(sender, { name: template.id, design }),
    );

    expect(opened.design).toEqual(design);
  }
});

test('the values of an earlier certificate become placeholders in a design that is shared without values', async () => {
  const context = createTestContext();
  issueCertificate(context.database, buildDraft(), TEST_TIME);

  const { wording } = await exportDesign(
    buildDesignWithBody('AMARA OKAFOR of Riverside Academy, from Helen Park'),
    { context },
  );

  expect(wording.body).toBe('{name} of {organization}, from {signerName}');
});

test('the Cyrillic name of an earlier recipient becomes a placeholder when it is typed in capitals', async () => {
  const context = createTestContext();
  issueCertificate(context.database, buildDraft({ values: buildValues({ name: 'Иван Петров' }) }), TEST_TIME);

  const { wording } = await exportDesign(buildDesignWithBody('Награждается ИВАН ПЕТРОВ'), { context });

  expect(wording.body).toBe('Награждается {name}');
});

test('built-in wording stays when it contains the name of the recipient', async () => {
  const design = createTemplateDesign(findBuiltInTemplate('dance'), 'en', 'a4');

  const { wording } = await exportDesign(design, { values: buildValues({ name: 'Grace Adeyemi' }) });

  expect(wording.subtitle).toBe('Grace in motion');
});

test('the text of a hidden field is left out', async () => {
  const design = buildDesignWithBody('Call 07700 900123', { fieldOverrides: { body: { isHidden: true } } });

  expect((await exportDesign(design)).wording.body).toBe('');
});

describe('a scanned form', () => {
  const formDesign = buildDesign({ background: { kind: 'image', image: FORM_IMAGE, masks: [] } });

  test('is left out without a review', async () => {
    expect((await exportDesign(formDesign)).background).toEqual({ kind: 'builtin', patternId: 'plain' });
  });

  test('is drawn under the reviewed masks', async () => {
    const context = createTestContext();

    await exportDesign(formDesign, { context, reviewedMasks: [MASK] });

    expect(context.captureQueue.requests[0].scene).toMatchObject({
      backdropLayers: [{ image: FORM_IMAGE }, { shapes: [{ fill: '#FFFCF4' }] }],
      contentLayers: [],
    });
  });
});
