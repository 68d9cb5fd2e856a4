import { BUILT_IN_TEMPLATES, createTemplateDesign, getTemplateSampleValues } from '../../src/catalog';
import { ASSET_KINDS } from '../../src/domain/assets';
import type { CertificateDesign, FieldValues } from '../../src/domain/design';
import type { Paper } from '../../src/domain/designOptions';
import type { Box } from '../../src/domain/geometry';
import type { LanguageTag } from '../../src/domain/languages';
import { layoutCertificate } from '../../src/rendering/layoutCertificate';

/** In points. */
const TOLERANCE = 0.01;
const LONGEST_DATE = '2027-09-28';

interface NamedBox {
  name: string;
  box: Box;
}

function getIntersectionSize(first: Box, second: Box): [width: number, height: number] {
  return [
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x),
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y),
  ];
}

function isOverlapping(first: Box, second: Box): boolean {
  return getIntersectionSize(first, second).every((length) => length > TOLERANCE);
}

export function isInside(box: Box, container: Box): boolean {
  const [width, height] = getIntersectionSize(box, container);
  return width > box.width - TOLERANCE && height > box.height - TOLERANCE;
}

function listOverlaps(boxes: NamedBox[]): string[] {
  return boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .filter((second) => isOverlapping(first.box, second.box))
      .map((second) => `${first.name} overlaps ${second.name}`),
  );
}

/** Lays out a certificate, and describes each field or filled slot that overflows, overlaps or leaves the safe area. */
export function listLayoutProblems(design: CertificateDesign, values: FieldValues): string[] {
  const scene = layoutCertificate(design, values);
  const boxes: NamedBox[] = [
    ...Object.entries(scene.fields).map(([name, { box }]) => ({ name, box })),
    ...ASSET_KINDS.filter((kind) => design.slots[kind].asset).map((kind) => ({
      name: kind,
      box: scene.slotBoxes[kind],
    })),
  ];
  return [
    ...scene.overflowFieldIds.map((fieldId) => `${fieldId} overflows`),
    ...boxes
      .filter(({ box }) => !isInside(box, scene.safeArea))
      .map(({ name }) => `${name} leaves the safe area`),
    ...listOverlaps(boxes),
  ];
}

/** Describes the layout problems of every built-in template, each after the id of its template. */
export function listCatalogProblems(
  language: LanguageTag,
  paper: Paper,
  valueChanges: Partial<FieldValues> = {},
  designChanges: Partial<CertificateDesign> = {},
): string[] {
  return BUILT_IN_TEMPLATES.flatMap((template) => {
    const design = { ...createTemplateDesign(template, language, paper), ...designChanges };
    const values = { ...getTemplateSampleValues(template.id, language, LONGEST_DATE), ...valueChanges };
    return listLayoutProblems(design, values).map((problem) => `${template.id}: ${problem}`);
  });
}
