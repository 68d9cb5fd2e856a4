import type { Size } from '../domain/geometry';
import type { TextLine } from './scene';
import { fitText } from './text/fitText';
import { placeText } from './text/placeText';
import type { FittedText, TextStyle } from './text/textStyle';

type CeremonyFields = Record<'name' | 'caption', string>;

const MAX_NAME_FONT_SIZE = 240;
const MIN_FONT_SIZE = 16;
// These are fractions of the shorter side and of the height of the space.
const CAPTION_FONT_SIZE_FRACTION = 0.1;
const MAX_CAPTION_HEIGHT_FRACTION = 0.3;
const MAX_CAPTION_FONT_SIZE = 48;
/** Makes a long award title shrink, so that the name stays dominant. */
const MAX_CAPTION_HEIGHT_EM = 3;
const CAPTION_GAP = 8;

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

/** Centres the name in `space`, on as many lines as make it largest, with the caption beneath it. */
export function layoutCeremonyName(texts: CeremonyFields, colors: CeremonyFields, space: Size): TextLine[] {
  const { width, height } = space;
  const nameStyle: TextStyle = {
    ...BASE_STYLE,
    fontId: 'playfair',
    fontSize: MAX_NAME_FONT_SIZE,
    flow: 'paragraph',
    color: colors.name,
  };
  const captionStyle: TextStyle = {
    ...BASE_STYLE,
    fontId: 'montserrat',
    fontSize: Math.min(Math.min(width, height) * CAPTION_FONT_SIZE_FRACTION, MAX_CAPTION_FONT_SIZE),
    flow: 'paragraph',
    color: colors.caption,
  };
  const maxCaptionHeight = Math.min(
    height * MAX_CAPTION_HEIGHT_FRACTION,
    captionStyle.fontSize * MAX_CAPTION_HEIGHT_EM,
  );
  const caption = fitText(texts.caption, captionStyle, { width, height: maxCaptionHeight });
  const name = fitName(texts.name, nameStyle, { width, height: height - CAPTION_GAP - caption.height });
  const nameY = (height - name.height - CAPTION_GAP - caption.height) / 2;
  const captionY = nameY + name.height + CAPTION_GAP;
  return [
    ...placeText(name, nameStyle, { x: 0, y: nameY, width, height: name.height }),
    ...placeText(caption, captionStyle, { x: 0, y: captionY, width, height: caption.height }),
  ];
}
