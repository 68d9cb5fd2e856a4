import { BUILT_IN_TEMPLATES, createTemplateDesign } from '../../catalog';
import type { Database } from '../../db/database';
import type { StoredImage } from '../../domain/assets';
import type { CertificateDesign, Mask } from '../../domain/design';
import type { Paper } from '../../domain/designOptions';
import { FORM_FIELD_OVERRIDES, FORM_SLOTS } from '../../domain/formLayout';
import type { ImageCrop } from '../../domain/imageCrop';
import type { LanguageTag } from '../../domain/languages';
import { MAX_FORM_EDGE_LENGTH } from '../../domain/limits';
import type { CustomTemplate } from '../../domain/records';
import { normalizeLine } from '../../domain/text';
import { createCustomTemplate } from './customTemplates';
import type { ImageContext } from '../images/readPixelGrid';
import { storeImage } from '../images/storeImage';

export interface FormInput {
  name: string;
  image: StoredImage;
  masks: Mask[];
  language: LanguageTag;
  paper: Paper;
}

/** Stores the rotated and cropped part of `source` as a new image. */
export function cropFormImage(
  context: ImageContext,
  source: StoredImage,
  { rotation, box }: ImageCrop,
): Promise<StoredImage> {
  const sourceUri = context.fileStore.getDocumentUri(source.path);
  return storeImage(context, sourceUri, { rotation, crop: box, maxEdgeLength: MAX_FORM_EDGE_LENGTH });
}

/** The title is hidden, but still names the certificates in the log. */
function createFormDesign({ name, image, masks, language, paper }: FormInput): CertificateDesign {
  const baseDesign = createTemplateDesign(BUILT_IN_TEMPLATES[0], language, paper);
  return {
    ...baseDesign,
    orientation: image.height > image.width ? 'portrait' : 'landscape',
    compositionId: 'centered',
    typePairingId: 'classic',
    background: { kind: 'image', image, masks },
    wording: { ...baseDesign.wording, title: normalizeLine(name), subtitle: '' },
    fieldOverrides: FORM_FIELD_OVERRIDES,
    slots: FORM_SLOTS,
  };
}

export function createFormTemplate(database: Database, form: FormInput, now: Date): CustomTemplate {
  return createCustomTemplate(database, { name: form.name, design: createFormDesign(form) }, now);
}
