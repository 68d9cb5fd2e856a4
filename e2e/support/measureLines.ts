import type { Locator } from '@playwright/test';

/** A drawn line, in points from the top left corner of the certificate. */
export interface MeasuredLine {
  text: string;
  /** The horizontal extent of the glyph outlines, swashes included. */
  left: number;
  right: number;
  centerY: number;
  fontSize: number;
}

/** Measures the elements that match `lineSelector` in `certificate`, which is `pageWidth` points wide. */
export async function measureLines(
  certificate: Locator,
  lineSelector: string,
  pageWidth: number,
): Promise<MeasuredLine[]> {
  return certificate.evaluate(
    async (root, { selector, widthInPoints }) => {
      await document.fonts.ready;
      const referenceFontSize = 1000;
      const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
      const rootRect = root.getBoundingClientRect();
      const pointsPerPixel = widthInPoints / rootRect.width;

      return [...root.querySelectorAll(selector)].map((element) => {
        const content = element.textContent ?? '';
        const text = content.trim();
        const range = document.createRange();
        range.setStart(element.firstChild!, content.indexOf(text));
        range.setEnd(element.firstChild!, content.indexOf(text) + text.length);
        const rect = range.getBoundingClientRect();

        // Lengths are in points inside an SVG, and in pixels before any transform elsewhere.
        const pointsPerUnit = root instanceof HTMLElement ? widthInPoints / root.offsetWidth : 1;
        const style = getComputedStyle(element);
        const fontSize = parseFloat(style.fontSize) * pointsPerUnit;
        const trailingSpacing = (parseFloat(style.letterSpacing) || 0) * pointsPerUnit;

        // A range reports advances, so the outlines come from a canvas.
        canvas.font = `${style.fontWeight} ${referenceFontSize}px ${style.fontFamily}`;
        const { width, actualBoundingBoxLeft, actualBoundingBoxRight } = canvas.measureText(text);
        const leftOverhang = (actualBoundingBoxLeft / referenceFontSize) * fontSize;
        const rightOverhang = ((actualBoundingBoxRight - width) / referenceFontSize) * fontSize;
        return {
          text,
          left: (rect.left - rootRect.left) * pointsPerPixel - leftOverhang,
          right: (rect.right - rootRect.left) * pointsPerPixel + rightOverhang - trailingSpacing,
          centerY: (rect.top + rect.height / 2 - rootRect.top) * pointsPerPixel,
          fontSize,
        };
      });
    },
    { selector: lineSelector, widthInPoints: pageWidth },
  );
}
