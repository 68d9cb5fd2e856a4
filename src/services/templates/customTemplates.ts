import type { Database } from '../../db/database';
import { findCustomTemplate, insertCustomTemplate, updateCustomTemplate } from '../../db/templateRepository';
import type { CertificateDesign } from '../../domain/design';
import { generateId } from '../../domain/ids';
import type { CustomTemplate } from '../../domain/records';
import { normalizeLine } from '../../domain/text';

export { deleteCustomTemplate } from '../../db/templateRepository';

interface NewTemplate {
  name: string;
  design: CertificateDesign;
  importHash?: string;
}

function getCustomTemplate(database: Database, templateId: string): CustomTemplate {
  const template = findCustomTemplate(database, templateId);
  if (!template) throw new RangeError(`templateId must name a custom template, received ${templateId}`);
  return template;
}

export function createCustomTemplate(
  database: Database,
  { name, design, importHash }: NewTemplate,
  now: Date,
): CustomTemplate {
  const template = {
    id: generateId(),
    name: normalizeLine(name),
    design,
    importHash: importHash ?? null,
    createdAt: now.toISOString(),
  };
  insertCustomTemplate(database, template);
  return template;
}

export function saveCustomTemplateDesign(
  database: Database,
  templateId: string,
  design: CertificateDesign,
): void {
  updateCustomTemplate(database, { ...getCustomTemplate(database, templateId), design });
}

export function renameCustomTemplate(database: Database, templateId: string, name: string): void {
  updateCustomTemplate(database, { ...getCustomTemplate(database, templateId), name: normalizeLine(name) });
}
