import type { FieldId, FontId, TextAlignment } from '../../domain/designOptions';
import { isRtlLanguage, type LanguageTag } from '../../domain/languages';
import { SCRIPT_FONT_ID } from '../text/faces';
import type { TextStyle } from '../text/textStyle';
import type { LayoutContext, LogicalAlignment } from './block';
import type { FieldFormat } from './fieldDefaults';
import { TYPE_PAIRINGS, type TypePairing } from './typePairings';
import { convertToUppercase } from './uppercase';

export interface StyledField {
  text: string;
  style: TextStyle;
  /** `style.fontSize` before it is raised to the smallest legible size. */
  scaledFontSize: number;
}

/** Makes each face look as large as EB Garamond does at the same nominal size. */
const OPTICAL_SIZE_FACTORS: Record<FontId, number> = {
  cormorant: 1.04,
  cormorantBold: 1.02,
  garamond: 1,
  garamondItalic: 1.06,
  garamondBold: 0.95,
  playfair: 0.92,
  lora: 0.87,
  loraBold: 0.86,
  greatVibes: 1.26,
  montserrat: 0.82,
  montserratBold: 0.82,
  nunito: 0.94,
  nunitoBold: 0.96,
};
/** Hebrew to Thai, and CJK. A fallback face draws them, so the factor of the chosen face must not shrink them. */
const UNCASED_LETTER = /[\u0590-\u0E7F\u3040-\u9FFF\uAC00-\uD7AF]/;
const MIN_UNCASED_SIZE_FACTOR = 0.98;
/** Small text in a script without capitals needs more size than the spaced capitals that it stands for. */
const UNCASED_LABEL_SIZE_FACTOR = 1.16;
/** Text up to this size, in points, shrinks about half as fast as the rest of a crowded page. */
const MAX_SMALL_FONT_SIZE = 17;
/** The user's font size holds until the rest of the page has shrunk to this scale. */
const USER_FONT_SIZE_MIN_SCALE = 0.6;
/** Keeps the loops of a script face clear of the lines above and below. */
const SCRIPT_FACE_LINE_HEIGHT = 1.3;
const SUBTITLE_LETTER_SPACING = 0.24;
const CAPITALS_LETTER_SPACING = 0.13;
const SHORT_CJK_TITLE = /^[\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]{2,5}$/;
/** In em, shared by the gaps of a short CJK title. */
const SHORT_CJK_TITLE_SPACING = 0.9;
const UPPERCASE_WORD = /\p{Lu}{3}/u;

/** A word typed in capitals, as in "Jean DUPONT", is illegible in the script face. */
function getDefaultFontId(text: string, format: FieldFormat, { fonts }: TypePairing): FontId {
  const fontId = fonts[format.typeRole];
  return fontId === SCRIPT_FONT_ID && UPPERCASE_WORD.test(text) ? fonts.body : fontId;
}

function isUppercaseField(format: FieldFormat, pairing: TypePairing): boolean {
  return (
    format.isUppercase ??
    (format.typeRole === 'title' ? pairing.isTitleUppercase : format.typeRole === 'label')
  );
}

function getLetterSpacing(
  fieldId: FieldId,
  text: string,
  isUppercase: boolean,
  pairing: TypePairing,
): number {
  if (fieldId === 'title' && SHORT_CJK_TITLE.test(text)) {
    return SHORT_CJK_TITLE_SPACING / (text.length - 1);
  }
  if (!isUppercase) {
    return 0;
  }
  if (fieldId === 'title') {
    return pairing.titleLetterSpacing;
  }
  return fieldId === 'subtitle' ? SUBTITLE_LETTER_SPACING : CAPITALS_LETTER_SPACING;
}

function getSizeFactor(fieldId: FieldId, text: string, fontId: FontId, isUppercase: boolean): number {
  if (!UNCASED_LETTER.test(text)) {
    return OPTICAL_SIZE_FACTORS[fontId];
  }
  return isUppercase && fieldId !== 'title'
    ? UNCASED_LABEL_SIZE_FACTOR
    : Math.max(OPTICAL_SIZE_FACTORS[fontId], MIN_UNCASED_SIZE_FACTOR);
}

function getTextAlignment(align: LogicalAlignment, language: LanguageTag): TextAlignment {
  if (align === 'center') {
    return align;
  }
  return (align === 'start') === isRtlLanguage(language) ? 'right' : 'left';
}

/** Combines the format of a field with the type pairing, the palette and the user's overrides. */
export function styleField(
  fieldId: FieldId,
  format: FieldFormat,
  scale: number,
  { design, texts, palette }: LayoutContext,
): StyledField {
  const text = texts[fieldId];
  const pairing = TYPE_PAIRINGS[design.typePairingId];
  const override = design.fieldOverrides[fieldId] ?? {};
  const fontId = override.fontId ?? getDefaultFontId(text, format, pairing);
  const isScriptFace = fontId === SCRIPT_FONT_ID;
  // The capitals of a script face are illegible side by side.
  const isUppercase = !isScriptFace && isUppercaseField(format, pairing);
  const textScale = format.fontSize <= MAX_SMALL_FONT_SIZE ? Math.sqrt(scale) : scale;
  const scaledFontSize =
    override.fontSize === undefined
      ? format.fontSize * getSizeFactor(fieldId, text, fontId, isUppercase) * textScale
      : override.fontSize * Math.min(1, scale / USER_FONT_SIZE_MIN_SCALE);
  const minFontSize = Math.min(format.minFontSize, override.fontSize ?? Infinity);

  return {
    text: isUppercase ? convertToUppercase(text, design.language) : text,
    scaledFontSize,
    style: {
      fontId,
      fontSize: Math.max(scaledFontSize, minFontSize),
      minFontSize,
      flow: format.flow,
      lineHeight: isScriptFace ? Math.max(format.lineHeight, SCRIPT_FACE_LINE_HEIGHT) : format.lineHeight,
      letterSpacing: getLetterSpacing(fieldId, text, isUppercase, pairing),
      align: override.align ?? getTextAlignment(format.align, design.language),
      color: palette[format.colorRole],
    },
  };
}
