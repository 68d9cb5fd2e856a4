import type { ImageLayer, Scene, ShapeLayer, TextLayer, TextLine } from '../../src/rendering/scene';
import type { PathShape } from '../../src/rendering/shapes';
import type { TextStyle } from '../../src/rendering/text/textStyle';

export function buildTextStyle(overrides: Partial<TextStyle> = {}): TextStyle {
  return {
    fontId: 'lora',
    fontSize: 40,
    minFontSize: 20,
    flow: 'heading',
    lineHeight: 1.25,
    letterSpacing: 0,
    align: 'center',
    color: '#112233',
    ...overrides,
  };
}

export function buildTextLine(overrides: Partial<TextLine> = {}): TextLine {
  return {
    text: 'Amara Okafor',
    box: { x: 100, y: 200, width: 600, height: 50 },
    align: 'center',
    direction: 'ltr',
    faceId: 'lora',
    fontSize: 40,
    letterSpacing: 0,
    color: '#112233',
    ...overrides,
  };
}

export function buildNameLayer(overrides: Partial<TextLine> = {}): TextLayer {
  return { kind: 'text', fieldId: 'name', lines: [buildTextLine(overrides)] };
}

export function buildShapeLayer(overrides: Partial<PathShape> = {}): ShapeLayer {
  return {
    kind: 'shapes',
    shapes: [{ kind: 'path', pathData: 'M100 100h50v20h-50z', fill: '#aa0000', ...overrides }],
  };
}

export function buildImageLayer(path: string): ImageLayer {
  return {
    kind: 'image',
    image: { path, width: 200, height: 100 },
    box: { x: 10, y: 20, width: 100, height: 50 },
  };
}

export function buildScene(overrides: Partial<Scene> = {}): Scene {
  return {
    width: 800,
    height: 600,
    paperColor: '#ffffff',
    backdropLayers: [],
    contentLayers: [],
    ...overrides,
  };
}
