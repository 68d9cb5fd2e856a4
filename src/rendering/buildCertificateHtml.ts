import type { Box, Size } from '../domain/geometry';
import { buildElement, escapeHtml } from './html/markup';
import { buildShapesMarkup } from './html/shapeMarkup';
import { createSvgDefinitions, type SvgDefinitions } from './html/svgDefinitions';
import { buildLineMarkup } from './html/textMarkup';
import type { Scene, SceneLayer } from './scene';
import { listSceneResources } from './sceneResources';
import { FACE_FAMILIES, type BundledFaceId } from './text/faces';

/** The print engine cannot read app files, so the document holds all that `listSceneResources` lists. */
export interface HtmlResources {
  fontBase64ByFaceId: Partial<Record<BundledFaceId, string>>;
  imageDataUriByPath: Record<string, string>;
  /** A picture of the whole page, drawn on every page in place of `backdropLayers`. */
  backdropDataUri?: string;
  /** Becomes the title in the metadata of the PDF. */
  title?: string;
}

interface DocumentContext {
  resources: HtmlResources;
  definitions: SvgDefinitions;
}

interface InlineImage extends Size {
  key: string;
  dataUri: string;
}

// A section as tall as the paper can spill onto a blank page through rounding. So it is slightly shorter, and
// the drawing overflows it to the paper edge: painted overflow does not add pages.
const SECTION_HEIGHT_FRACTION = 0.99;

const PAGE_CSS = [
  'html,body{margin:0;padding:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}',
  '.page{position:relative;break-inside:avoid}',
  '.page+.page{break-before:page;page-break-before:always}',
  '.page>svg{position:absolute;top:0;left:0;width:100%;height:100%;overflow:visible}',
  'text{white-space:pre;text-rendering:geometricPrecision}',
].join('');

function buildFontFaceRule(faceId: BundledFaceId, { fontBase64ByFaceId }: HtmlResources): string {
  const base64 = fontBase64ByFaceId[faceId];
  if (base64 === undefined) throw new Error(`fontBase64ByFaceId has no entry for faceId "${faceId}"`);
  // Printing does not wait for fonts. With `swap`, a late font cannot leave its text invisible.
  return `@font-face{font-family:${FACE_FAMILIES[faceId]};font-display:swap;src:url("data:font/ttf;base64,${base64}")}`;
}

function buildImageMarkup(
  { key, dataUri, width, height }: InlineImage,
  box: Box,
  definitions: SvgDefinitions,
): string {
  // A data URI is megabytes of base64, which needs no escaping.
  const imageId = definitions.getOrAddId(
    key,
    (id) =>
      `<image id="${id}" width="${width}" height="${height}" preserveAspectRatio="none" href="${dataUri}"></image>`,
  );
  const transform = `translate(${box.x} ${box.y}) scale(${box.width / width} ${box.height / height})`;
  return buildElement('use', { href: `#${imageId}`, transform });
}

function buildLayerMarkup(
  layer: SceneLayer,
  scene: Scene,
  { resources, definitions }: DocumentContext,
): string {
  switch (layer.kind) {
    case 'shapes':
      return buildShapesMarkup(layer.shapes, definitions);
    case 'image': {
      const { path, width, height } = layer.image;
      const dataUri = resources.imageDataUriByPath[path];
      if (dataUri === undefined) throw new Error(`imageDataUriByPath has no entry for path "${path}"`);
      return buildImageMarkup({ key: path, dataUri, width, height }, layer.box, definitions);
    }
    case 'text': {
      const lines = layer.lines.map((line) => buildLineMarkup(line, scene.language));
      return buildElement('g', { 'data-field': layer.fieldId ?? undefined }, lines.join(''));
    }
  }
}

function buildLayersMarkup(layers: SceneLayer[], scene: Scene, context: DocumentContext): string {
  return layers.map((layer) => buildLayerMarkup(layer, scene, context)).join('');
}

function buildBackdropMarkup(scene: Scene, context: DocumentContext): string {
  const { width, height, backdropLayers } = scene;
  const { definitions } = context;
  const dataUri = context.resources.backdropDataUri;
  if (dataUri) {
    return buildImageMarkup(
      { key: 'backdrop', dataUri, width, height },
      { x: 0, y: 0, width, height },
      definitions,
    );
  }
  // The scenes of one design share their `backdropLayers` array, so an ornate frame is written once.
  const backdropId = definitions.getOrAddId(backdropLayers, (id) =>
    buildElement('g', { id }, buildLayersMarkup(backdropLayers, scene, context)),
  );
  return buildElement('use', { href: `#${backdropId}` });
}

function buildSceneMarkup(scene: Scene, context: DocumentContext): string {
  const { width, height, paperColor } = scene;
  const paper = paperColor ? buildElement('rect', { width, height, fill: paperColor }) : '';
  const backdrop = buildBackdropMarkup(scene, context);
  const content = buildLayersMarkup(scene.contentLayers, scene, context);
  const clipId = context.definitions.getOrAddId(`clip ${width} ${height}`, (id) =>
    buildElement('clipPath', { id }, buildElement('rect', { width, height })),
  );
  return buildElement('g', { 'clip-path': `url(#${clipId})` }, paper + backdrop + content);
}

function buildPageMarkup({ width, height, language }: Scene, svgContent: string): string {
  const svg = buildElement(
    'svg',
    { viewBox: `0 0 ${width} ${height}`, preserveAspectRatio: 'xMidYMin slice', lang: language },
    svgContent,
  );
  // WebKit scales absolute units when it prints, so the height is a percentage of the page width.
  const spacer = `<div style="padding-top:${(height / width) * SECTION_HEIGHT_FRACTION * 100}%"></div>`;
  return `<section class="page">${spacer}${svg}</section>`;
}

/** Returns a self-contained document with one page for each scene. The printer adds the `@page` rule. */
export function buildCertificateHtml(scenes: Scene[], resources: HtmlResources): string {
  const definitions = createSvgDefinitions();
  const drawings = scenes.map((scene) => buildSceneMarkup(scene, { resources, definitions }));
  const pages = scenes.map((scene, index) =>
    buildPageMarkup(scene, index === 0 ? definitions.getMarkup() + drawings[index] : drawings[index]),
  );
  const { faceIds } = listSceneResources(scenes, { hasSharedBackdrop: Boolean(resources.backdropDataUri) });
  const css = faceIds.map((faceId) => buildFontFaceRule(faceId, resources)).join('') + PAGE_CSS;
  const title = buildElement('title', {}, escapeHtml(resources.title ?? ''));
  return `<!DOCTYPE html><html><head><meta charset="utf-8">${title}<style>${css}</style></head><body>${pages.join('')}</body></html>`;
}
