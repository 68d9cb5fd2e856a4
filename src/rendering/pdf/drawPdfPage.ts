import type { Size } from '../../domain/geometry';
import type { Scene, SceneLayer, TextLine } from '../scene';
import { FACE_FAMILIES, isSystemFace, type BundledFaceId } from '../text/faces';
import { drawTextLine } from './drawTextLine';
import { createFontSubset, type FontSubset } from './fontSubset';
import { formatRgb } from './paints';
import type { Drawing, PdfResource } from './pdfNode';
import { drawXObject, getShapesForm } from './shapeForms';
import type { TextShaper } from './shapeText';

export type DrawnPage = Drawing & Size;

/** Each loader resolves to null if it cannot supply its result. */
export interface PdfLoaders {
  loadShaper(faceId: BundledFaceId, text: string): Promise<TextShaper | null>;
  loadImage(path: string): Promise<PdfResource | null>;
}

/** Resolves to null for a scene that needs the print engine. */
export type DrawPage = (scene: Scene) => Promise<DrawnPage | null>;

/** The pages of one drawer share their font subsets, so draw all of them before writing the first. */
export function createPageDrawer({ loadShaper, loadImage }: PdfLoaders): DrawPage {
  const subsetsByShaper = new Map<TextShaper, FontSubset>();

  async function tryDrawLine(drawing: Drawing, line: TextLine): Promise<boolean> {
    const { faceId, text } = line;
    if (isSystemFace(faceId) || line.direction === 'rtl') return false;
    const shaper = await loadShaper(faceId, text);
    const glyphs = shaper?.shapeText(text, line.letterSpacing !== 0);
    if (!shaper || !glyphs) return false;
    const subset = subsetsByShaper.get(shaper) ?? createFontSubset(shaper.font, FACE_FAMILIES[faceId]);
    subsetsByShaper.set(shaper, subset);
    drawTextLine(drawing, { ...line, faceId }, glyphs, subset);
    return true;
  }

  async function tryDrawLayer(drawing: Drawing, layer: SceneLayer): Promise<boolean> {
    switch (layer.kind) {
      case 'shapes':
        if (layer.shapes.length > 0) drawXObject(drawing, getShapesForm(layer.shapes));
        return true;
      case 'image': {
        const { x, y, width, height } = layer.box;
        const image = await loadImage(layer.image.path);
        if (image) drawXObject(drawing, image, [width, 0, 0, -height, x, y + height]);
        return image !== null;
      }
      case 'text':
        for (const line of layer.lines) {
          if (!(await tryDrawLine(drawing, line))) return false;
        }
        return true;
    }
  }

  return async ({ width, height, paperColor, backdropLayers, contentLayers }) => {
    // The y axis of a scene points down, and that of a PDF page up.
    const page: DrawnPage = { width, height, operators: `1 0 0 -1 0 ${height} cm\n`, resources: new Set() };
    if (paperColor) page.operators += `${formatRgb(paperColor)} rg 0 0 ${width} ${height} re f\n`;
    for (const layer of [...backdropLayers, ...contentLayers]) {
      if (!(await tryDrawLayer(page, layer))) return null;
    }
    return page;
  };
}
