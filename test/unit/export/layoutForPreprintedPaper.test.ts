import { getContrastRatio } from '../../../src/domain/colors';
import { layoutCertificate } from '../../../src/rendering/layoutCertificate';
import { layoutForPreprintedPaper } from '../../../src/rendering/layoutForPreprintedPaper';
import type { Scene } from '../../../src/rendering/scene';
import { buildDesign, buildValues } from '../../support/factories';

function getLowestContrastOnWhite({ contentLayers }: Scene): number {
  const lines = contentLayers.flatMap((layer) => (layer.kind === 'text' ? layer.lines : []));
  return Math.min(...lines.map(({ color }) => getContrastRatio(color, '#FFFFFF')));
}

test('layoutForPreprintedPaper has white paper and no backdrop', () => {
  expect(layoutForPreprintedPaper(buildDesign(), buildValues())).toMatchObject({
    paperColor: '#FFFFFF',
    backdropLayers: [],
  });
});

test('layoutForPreprintedPaper keeps the content of a light design unchanged', () => {
  const { contentLayers } = layoutCertificate(buildDesign(), buildValues());

  expect(layoutForPreprintedPaper(buildDesign(), buildValues()).contentLayers).toEqual(contentLayers);
});

test('layoutForPreprintedPaper makes the text of a dark palette legible on white', () => {
  const scene = layoutForPreprintedPaper(buildDesign({ paletteId: 'onyx' }), buildValues());

  expect(getLowestContrastOnWhite(scene)).toBeGreaterThanOrEqual(4.5);
});

test('layoutForPreprintedPaper replaces a white field colour', () => {
  const design = buildDesign({ paletteId: 'onyx', fieldOverrides: { name: { color: '#FFFFFF' } } });

  expect(getLowestContrastOnWhite(layoutForPreprintedPaper(design, buildValues()))).toBeGreaterThanOrEqual(
    4.5,
  );
});
