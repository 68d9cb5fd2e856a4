import type { TextLine } from '../../../src/rendering/scene';
import { fitText } from '../../../src/rendering/text/fitText';
import { placeText } from '../../../src/rendering/text/placeText';
import { buildTextStyle } from '../../support/sceneFactories';

const BOX = { x: 100, y: 100, width: 600, height: 200 };

function layoutLines(text: string, style = buildTextStyle()): TextLine[] {
  return placeText(fitText(text, style, BOX), style, BOX);
}

test('lines are centred vertically in the box', () => {
  expect(layoutLines('one\ntwo').map(({ box }) => box.y)).toEqual([150, 200]);
});

test('a blank line takes up height but is not returned', () => {
  expect(layoutLines('one\n\ntwo').map(({ box }) => box.y)).toEqual([125, 225]);
});

test('a line that starts with a swash is inset by its overhang', () => {
  const [line] = layoutLines('jo', buildTextStyle({ fontId: 'greatVibes', align: 'left' }));

  expect(line.box.x).toBeCloseTo(115.9, 1);
});
