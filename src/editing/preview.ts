import { mixColors } from '../domain/colors';
import type { CertificateDesign, FieldValues } from '../domain/design';
import { mergeRecipientValues } from '../domain/draftValues';
import type { EditorContent } from '../domain/editorDraft';
import type { RecipientFields } from '../domain/records';
import { loadLocale } from '../i18n/loadLocale';
import { layoutCertificate } from '../rendering/layoutCertificate';
import type { CertificateScene, SceneLayer } from '../rendering/scene';
import { getFieldText, setFieldText } from './elementEdits';
import type { TextFieldId } from './elements';
import { findPlaceholderProblems, type FieldProblem } from './problems';

/** What a preview needs besides the edited content. */
export interface PreviewSource {
  serial: string;
  /** False for a batch or a template, whose recipients are not typed in the Editor. */
  isSingleCertificate: boolean;
  /** The first recipient of a batch that has a list. */
  sampleRecipient: RecipientFields | null;
}

/** Faded text that the canvas shows for an empty field. It is never saved. */
export interface FieldHint {
  fieldId: TextFieldId;
  text: string;
}

export interface EditorPreview {
  scene: CertificateScene;
  /** The values that `scene` shows, hints included. */
  values: FieldValues;
  problems: FieldProblem[];
}

function fadeHints(scene: CertificateScene, hints: FieldHint[]): CertificateScene {
  const contentLayers = scene.contentLayers.map((layer): SceneLayer => {
    if (layer.kind !== 'text') return layer;
    const hint = hints.find(({ fieldId }) => fieldId === layer.fieldId);
    const field = hint && scene.fields[hint.fieldId];
    if (!field) return layer;
    const color = mixColors(field.groundColor, field.color, 0.45);
    return { ...layer, lines: layer.lines.map((line) => ({ ...line, color })) };
  });
  return { ...scene, contentLayers };
}

function listPlaceholderProblems(
  design: CertificateDesign,
  values: FieldValues,
  source: PreviewSource,
): FieldProblem[] {
  if (source.isSingleCertificate) return findPlaceholderProblems(design, values, false);
  // Whether a value is empty depends on the row, which the proof of a batch checks.
  return findPlaceholderProblems(design, values, source.sampleRecipient === null).filter(
    ({ kind }) => kind !== 'emptyPlaceholder',
  );
}

/** Returns the values that would be printed, without hints. */
export function getActualValues(
  { values }: EditorContent,
  { serial, sampleRecipient }: PreviewSource,
): FieldValues {
  return { ...(sampleRecipient ? mergeRecipientValues(values, sampleRecipient) : values), serial };
}

export function buildPreview(
  content: EditorContent,
  source: PreviewSource,
  labelHints: FieldHint[] = [],
): EditorPreview {
  const { design } = content;
  const values = getActualValues(content, source);
  const { blanks } = loadLocale(design.language).templates;
  const candidateHints: FieldHint[] = [
    ...labelHints,
    { fieldId: 'name', text: blanks.name },
    { fieldId: 'organization', text: blanks.organization },
  ];
  const hints = candidateHints.filter(
    ({ fieldId }) => getFieldText({ design, values }, fieldId).trim() === '',
  );
  const shown = hints.reduce<EditorContent>(
    (result, { fieldId, text }) => setFieldText(result, fieldId, text),
    { design, values },
  );
  const shownValues = { ...values, ...shown.values };
  const scene = layoutCertificate(shown.design, shownValues);

  // Every certificate of a batch or template gets a name, so that hint shows in its real colour.
  const fadedHints = hints.filter(({ fieldId }) => source.isSingleCertificate || fieldId !== 'name');

  return {
    scene: fadeHints(scene, fadedHints),
    values: shownValues,
    problems: [
      ...scene.overflowFieldIds.map((fieldId): FieldProblem => ({ kind: 'overflow', fieldId })),
      // An empty name has its own validation, so {name} is not reported.
      ...listPlaceholderProblems(design, { ...values, name: shownValues.name }, source),
    ],
  };
}
