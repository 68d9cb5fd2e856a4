import { BUILT_IN_TEMPLATES, getTemplateText } from '../../catalog';
import type { Database } from '../../db/database';
import { listIssuedTextsIn } from '../../db/privateTextRepository';
import { getSettings } from '../../db/settingsRepository';
import type { CertificateDesign, FieldValues, Wording } from '../../domain/design';
import { WORDING_FIELD_IDS } from '../../domain/designOptions';
import { MAX_TEMPLATE_NAME_LENGTH } from '../../domain/limits';
import {
  listNameTexts,
  redactWording,
  removePrivateTexts,
  type PrivateText,
} from '../../domain/templateFile/privateTexts';
import { normalizeLine, truncateText } from '../../domain/text';

export interface NamedDesign {
  name: string;
  design: CertificateDesign;
}

export interface ShareSource extends NamedDesign {
  /** The values in use with the design, if it comes from a certificate or the Editor. */
  values?: FieldValues & { phone?: string | null };
}

/** Two words, or three CJK characters. A shorter name of a past recipient, such as "Faith", is too often a plain word. */
const FULL_NAME = / |[\u3040-\u9FFF\uAC00-\uD7AF]{3}/;

function listCurrentTexts(values: ShareSource['values']): PrivateText[] {
  if (!values) return [];
  return [
    ...listNameTexts(values.name),
    { kind: 'organization', text: values.organization },
    { kind: 'signerName', text: values.signerName },
    { kind: 'serial', text: values.serial },
    { kind: 'phone', text: values.phone ?? '' },
  ];
}

function listPrivateTexts(database: Database, { name, design, values }: ShareSource): PrivateText[] {
  const { defaultOrg, lastOrganization } = getSettings(database);
  const issuedTexts = listIssuedTextsIn(
    database,
    normalizeLine([name, ...Object.values(design.wording)].join(' ')),
  );
  return [
    ...listCurrentTexts(values),
    { kind: 'organization', text: defaultOrg },
    { kind: 'organization', text: lastOrganization },
    ...issuedTexts.filter(({ kind, text }) => kind === 'organization' || FULL_NAME.test(text)),
  ];
}

/** Returns the name and the design with placeholders where the user typed a recipient, organization, signer or serial. */
export function redactDesign(database: Database, source: ShareSource): NamedDesign {
  const { design } = source;
  const privateTexts = listPrivateTexts(database, source);
  // Built-in text is public, so "Grace in motion" stays even if the recipient is called Grace.
  const builtInTexts = new Set(
    BUILT_IN_TEMPLATES.flatMap(({ id }) => Object.values(getTemplateText(id, design.language))),
  );

  const wording: Wording = { ...design.wording };
  for (const fieldId of WORDING_FIELD_IDS) {
    if (!builtInTexts.has(wording[fieldId])) wording[fieldId] = redactWording(wording[fieldId], privateTexts);
  }
  const name = builtInTexts.has(source.name) ? source.name : removePrivateTexts(source.name, privateTexts);
  return { name: truncateText(name, MAX_TEMPLATE_NAME_LENGTH), design: { ...design, wording } };
}
