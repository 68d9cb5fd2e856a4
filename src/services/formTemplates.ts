import { BUILT_IN_TEMPLATES, createTemplateDesign } from '../catalog';
import type { Database } from '../db/database';
import type { StoredImage } from '../domain/assets';
import type { CertificateDesign, Mask } from '../domain/design';
import { FIELD_IDS, type Paper } from '../domain/designOptions';
import type { ImageCrop } from '../domain/imageCrop';
import type { LanguageTag } from '../domain/languages';
import { MAX_FORM_EDGE_LENGTH } from '../domain/limits';
import { normalizeLine } from '../domain/recipientName';
import type { CustomTemplate } from '../domain/records';
import { createCustomTemplate } from './customTemplates';
import type { ImageContext } from './images/readPixelGrid';
import { storeImage } from './images/storeImage';

export interface FormInput {
  name: string;
  image: StoredImage;
  masks: Mask[];
  language: LanguageTag;
  paper: Paper;
}

/** The fields that a paper form leaves blank, where it usually has their lines. */
const BLANK_FIELD_OVERRIDES: CertificateDesign['fieldOverrides'] = {
  name: { box: { x: 0.2, y: 0.41, width: 0.6, height: 0.13 } },
  date: { box: { x: 0.14, y: 0.74, width: 0.25, height: 0.05 } },
  serial: { box: { x: 0.38, y: 0.84, width: 0.24, height: 0.035 } },
};

/** Stores the rotated and cropped part of `source` as a new image. */
export function cropFormImage(
  context: ImageContext,
  source: StoredImage,
  { rotation, box }: ImageCrop,
): Promise<StoredImage> {
  const sourceUri = context.fileStore.getDocumentUri(source.path);
  return storeImage(context, sourceUri, { rotation, crop: box, maxEdgeLength: MAX_FORM_EDGE_LENGTH });
}

/** A form prints its own wording, so the other fields start hidden. The title still names it in the log. */
function createFormDesign({ name, image, masks, language, paper }: FormInput): CertificateDesign {
  const baseDesign = createTemplateDesign(BUILT_IN_TEMPLATES[0], language, paper);
  return {
    ...baseDesign,
    orientation: image.height > image.width ? 'portrait' : 'landscape',
    compositionId: 'centered',
    typePairingId: 'classic',
    background: { kind: 'image', image, masks },
    wording: { ...baseDesign.wording, title: normalizeLine(name), subtitle: '' },
    fieldOverrides: Object.fromEntries(
      FIELD_IDS.map((fieldId) => [fieldId, BLANK_FIELD_OVERRIDES[fieldId] ?? { isHidden: true }]),
    ),
  };
}

export function createFormTemplate(database: Database, form: FormInput, now: Date): CustomTemplate {
  return createCustomTemplate(database, { name: form.name, design: createFormDesign(form) }, now);
}
