import { createBoundedCache } from '../boundedCache';
import { normalizeText } from './normalizeText';
import { resolveFace } from './resolveFace';
import { getMinLineHeight, getTextDirection, isJoiningScript } from './scripts';
import { measureSegment, type Segment, type SegmentFont } from './segments';
import type { TextStyle } from './textStyle';

/** What is known about a text regardless of font size and available space. */
export interface TextAnalysis {
  font: SegmentFont;
  direction: 'ltr' | 'rtl';
  /** In em. */
  minLineHeight: number;
  /** Each paragraph, measured as one line. */
  paragraphs: Segment[];
}

const MAX_CACHE_ENTRY_COUNT = 300;

const analysisCache = createBoundedCache<TextAnalysis>(MAX_CACHE_ENTRY_COUNT);

function computeAnalysis(text: string, { fontId, letterSpacing }: TextStyle): TextAnalysis {
  const font = {
    faceId: resolveFace(text, fontId),
    letterSpacing: isJoiningScript(text) ? 0 : letterSpacing,
  };
  const paragraphs = text === '' ? [] : text.split('\n');
  return {
    font,
    direction: getTextDirection(text),
    minLineHeight: getMinLineHeight(text),
    paragraphs: paragraphs.map((paragraph) => measureSegment(paragraph.trim(), font)),
  };
}

export function analyzeText(text: string, style: TextStyle): TextAnalysis {
  const key = `${style.fontId} ${style.letterSpacing} ${text}`;
  return analysisCache.getOrCreate(key, () => computeAnalysis(normalizeText(text), style));
}
