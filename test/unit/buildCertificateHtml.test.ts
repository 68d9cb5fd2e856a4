import { buildCertificateHtml, type HtmlResources } from '../../src/rendering/buildCertificateHtml';
import type { TextLine } from '../../src/rendering/scene';
import { listSceneResources } from '../../src/rendering/sceneResources';
import { buildImageLayer, buildNameLayer, buildScene, buildShapeLayer } from '../support/sceneFactories';

const RESOURCES: HtmlResources = {
  fontBase64ByFaceId: { lora: 'LORADATA', arabic: 'ARABICDATA' },
  imageDataUriByPath: {
    'images/form.png': 'data:image/png;base64,FORMDATA',
    'images/logo.png': 'data:image/png;base64,LOGODATA',
  },
};

const SCENE = buildScene({
  backdropLayers: [buildImageLayer('images/form.png')],
  contentLayers: [
    buildShapeLayer({ fill: { kind: 'radial', stops: [{ offset: 0, color: '#ffcc00' }] } }),
    buildNameLayer(),
    buildNameLayer({ text: '김민준', faceId: 'systemSerif' }),
    buildImageLayer('images/logo.png'),
  ],
});

function countOccurrences(html: string, substring: string): number {
  return html.split(substring).length - 1;
}

function buildLineHtml(line: Partial<TextLine>): string {
  return buildCertificateHtml([buildScene({ contentLayers: [buildNameLayer(line)] })], RESOURCES);
}

describe('listSceneResources', () => {
  test('lists each bundled face and image once', () => {
    expect(listSceneResources([SCENE, SCENE])).toEqual({
      faceIds: ['lora'],
      latinFaceIds: ['lora'],
      imagePaths: ['images/form.png', 'images/logo.png'],
    });
  });

  test('requires the full face if any scene has text outside the Latin subset', () => {
    const cyrillicScene = buildScene({ contentLayers: [buildNameLayer({ text: 'Волкова' })] });

    expect(listSceneResources([SCENE, cyrillicScene]).latinFaceIds).toEqual([]);
  });

  test('omits the images of a shared backdrop', () => {
    expect(listSceneResources([SCENE], { hasSharedBackdrop: true }).imagePaths).toEqual(['images/logo.png']);
  });
});

describe('buildCertificateHtml', () => {
  test.each(['<section class="page">', '<svg viewBox="0 0 800 600"'])(
    'writes %s for each scene',
    (markup) => {
      expect(countOccurrences(buildCertificateHtml([SCENE, SCENE, SCENE], RESOURCES), markup)).toBe(3);
    },
  );

  test.each(['LORADATA', 'LOGODATA', '<radialGradient'])('writes %s once for all pages', (content) => {
    expect(countOccurrences(buildCertificateHtml([SCENE, SCENE, SCENE], RESOURCES), content)).toBe(1);
  });

  test('omits a font that no line uses', () => {
    expect(buildCertificateHtml([SCENE], RESOURCES)).not.toContain('ARABICDATA');
  });

  test('replaces the backdrop layers with one shared image', () => {
    const html = buildCertificateHtml([SCENE, SCENE], {
      ...RESOURCES,
      backdropDataUri: 'data:image/jpeg;base64,BACKDROPDATA',
    });

    expect(countOccurrences(html, 'BACKDROPDATA')).toBe(1);
    expect(html).not.toContain('FORMDATA');
  });

  test('leaves the @page rule to the printer', () => {
    expect(buildCertificateHtml([SCENE], RESOURCES)).not.toContain('@page');
  });

  test('escapes text', () => {
    expect(buildLineHtml({ text: 'O’Brien & <Co>' })).toContain('>O’Brien &amp; &lt;Co&gt;</text>');
  });

  test('escapes the title', () => {
    expect(buildCertificateHtml([SCENE], { ...RESOURCES, title: '<Co>' })).toContain(
      '<title>&lt;Co&gt;</title>',
    );
  });

  test('escapes attribute values', () => {
    expect(buildLineHtml({ color: '"><b>' })).toContain('fill="&quot;&gt;&lt;b&gt;"');
  });

  test('anchors right-aligned RTL text at its start', () => {
    expect(buildLineHtml({ text: 'محمد', faceId: 'arabic', direction: 'rtl', align: 'right' })).toContain(
      'text-anchor="start" direction="rtl"',
    );
  });

  test('offsets centred text by half of its trailing letter spacing', () => {
    expect(buildLineHtml({ letterSpacing: 10 })).toContain('<text x="405"');
  });

  test('declares the language of the scene', () => {
    expect(buildCertificateHtml([buildScene({ language: 'ja' })], RESOURCES)).toContain('lang="ja"');
  });

  test('throws if a font is missing', () => {
    expect(() => buildLineHtml({ faceId: 'thai' })).toThrow(
      'fontBase64ByFaceId has no entry for faceId "thai"',
    );
  });

  test('throws if an image is missing', () => {
    expect(() => buildCertificateHtml([SCENE], { ...RESOURCES, imageDataUriByPath: {} })).toThrow(
      'imageDataUriByPath has no entry for path "images/form.png"',
    );
  });
});
