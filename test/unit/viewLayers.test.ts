import { getShapeBounds } from '../../src/rendering/view/shapeBounds';
import { getTextFrame } from '../../src/rendering/view/textFrame';
import { buildViewLayers } from '../../src/rendering/view/viewLayers';
import { buildNameLayer, buildScene, buildShapeLayer, buildTextLine } from '../support/sceneFactories';

test('adjacent shape layers share one full-page Svg', () => {
  const scene = buildScene({ backdropLayers: [buildShapeLayer()], contentLayers: [buildShapeLayer()] });

  expect(buildViewLayers(scene)).toMatchObject([{ kind: 'svg', box: { width: 800, height: 600 } }]);
});

test('a shape layer over text gets an Svg of its own size', () => {
  const scene = buildScene({ contentLayers: [buildNameLayer(), buildShapeLayer()] });

  expect(buildViewLayers(scene)[1]).toMatchObject({ box: { x: 98, y: 98, width: 54, height: 24 } });
});

test('an empty shape layer over text gets no Svg', () => {
  const scene = buildScene({ contentLayers: [buildNameLayer(), { kind: 'shapes', shapes: [] }] });

  expect(buildViewLayers(scene).map(({ kind }) => kind)).toEqual(['text']);
});

test('getShapeBounds includes transforms and strokes', () => {
  const children = buildShapeLayer({ stroke: '#000000', strokeWidth: 1 }).shapes;

  expect(getShapeBounds([{ kind: 'group', transform: [2, 0, 0, 2, 10, 0], children }], buildScene())).toEqual(
    { x: 204, y: 194, width: 112, height: 52 },
  );
});

test('getTextFrame pads a swash at the aligned edge with no-break spaces', () => {
  const line = buildTextLine({ text: 'jo', faceId: 'greatVibes', align: 'left' });

  expect(getTextFrame(line, 1).text).toBe('\u00a0\u00a0\u00a0jo');
});

test('getTextFrame adds a direction mark to an RTL line that starts with a Latin word', () => {
  const line = buildTextLine({ text: 'Riverside في', faceId: 'arabic', direction: 'rtl' });

  expect(getTextFrame(line, 1).text).toBe('\u200fRiverside في');
});
