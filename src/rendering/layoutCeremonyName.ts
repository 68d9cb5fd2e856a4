import type { Size } from '../domain/geometry';
import type { TextLine } from './scene';
import { fitText } from './text/fitText';
import { placeText } from './text/placeText';
import type { FittedText, TextStyle } from './text/textStyle';

type CeremonyFields = Record<'name' | 'group', string>;

const MAX_NAME_FONT_SIZE = 240;
const MIN_FONT_SIZE = 16;
// These are fractions of the shorter side and of the height of the space.
const GROUP_FONT_SIZE_FRACTION = 0.1;
const MAX_GROUP_HEIGHT_FRACTION = 0.25;
const MAX_GROUP_FONT_SIZE = 48;
const GROUP_GAP = 8;

const BASE_STYLE = {
  minFontSize: MIN_FONT_SIZE,
  lineHeight: 1.2,
  letterSpacing: 0,
  align: 'center',
} as const;

/** `fitText` keeps the last two words together, so one word per line can be larger in a tall space. */
function fitName(name: string, style: TextStyle, space: Size): FittedText {
  const wrapped = fitText(name, style, space);
  const stacked = fitText(name.replaceAll(' ', '\n'), style, space);
  return stacked.fontSize > wrapped.fontSize ? stacked : wrapped;
}

/** Centres the name in `space`, on as many lines as make it largest, with the group beneath it. */
export function layoutCeremonyName(texts: CeremonyFields, colors: CeremonyFields, space: Size): TextLine[] {
  const { width, height } = space;
  const nameStyle: TextStyle = {
    ...BASE_STYLE,
    fontId: 'playfair',
    fontSize: MAX_NAME_FONT_SIZE,
    flow: 'paragraph',
    color: colors.name,
  };
  const groupStyle: TextStyle = {
    ...BASE_STYLE,
    fontId: 'montserrat',
    fontSize: Math.min(Math.min(width, height) * GROUP_FONT_SIZE_FRACTION, MAX_GROUP_FONT_SIZE),
    flow: 'heading',
    color: colors.group,
  };
  const group = fitText(texts.group, groupStyle, { width, height: height * MAX_GROUP_HEIGHT_FRACTION });
  const name = fitName(texts.name, nameStyle, { width, height: height - GROUP_GAP - group.height });
  const nameY = (height - name.height - GROUP_GAP - group.height) / 2;
  const groupY = nameY + name.height + GROUP_GAP;
  return [
    ...placeText(name, nameStyle, { x: 0, y: nameY, width, height: name.height }),
    ...placeText(group, groupStyle, { x: 0, y: groupY, width, height: group.height }),
  ];
}
