import {
  BUILT_IN_TEMPLATES,
  CATEGORY_IDS,
  createTemplateDesign,
  findBuiltInTemplate,
  getTemplateText,
  type BuiltInTemplate,
  type CategoryId,
} from '../../catalog';
import type { Database } from '../../db/database';
import { findCustomTemplate, listCustomTemplates } from '../../db/templateRepository';
import type { CertificateDesign } from '../../domain/design';
import type { Paper } from '../../domain/designOptions';
import type { LanguageTag } from '../../domain/languages';
import type { CustomTemplate } from '../../domain/records';

export type ListingCategory = CategoryId | 'myForms';
export type TemplateFilter = ListingCategory | 'all';

/** A built-in or custom template, ready to show or use. */
export interface TemplateListing {
  id: string;
  name: string;
  category: ListingCategory;
  keywords: string;
  design: CertificateDesign;
}

export function toBuiltInListing(
  template: BuiltInTemplate,
  language: LanguageTag,
  paper: Paper,
): TemplateListing {
  const { name, keywords } = getTemplateText(template.id, language);
  return {
    id: template.id,
    name,
    category: template.category,
    keywords,
    design: createTemplateDesign(template, language, paper),
  };
}

function toCustomListing({ id, name, design }: CustomTemplate): TemplateListing {
  return { id, name, category: 'myForms', keywords: '', design };
}

/** Returns the first template of each category, then the second of each, so that the top of the grid is varied. */
export function listBuiltInListings(language: LanguageTag, paper: Paper): TemplateListing[] {
  return CATEGORY_IDS.flatMap((category) =>
    BUILT_IN_TEMPLATES.filter((template) => template.category === category).map((template, rank) => ({
      template,
      rank,
    })),
  )
    .sort((first, second) => first.rank - second.rank)
    .map(({ template }) => toBuiltInListing(template, language, paper));
}

export function listCustomListings(database: Database): TemplateListing[] {
  return listCustomTemplates(database).map(toCustomListing);
}

export function findTemplateListing(
  database: Database,
  templateId: string,
  language: LanguageTag,
  paper: Paper,
): TemplateListing | null {
  const builtInTemplate = findBuiltInTemplate(templateId);
  if (builtInTemplate) return toBuiltInListing(builtInTemplate, language, paper);
  const customTemplate = findCustomTemplate(database, templateId);
  return customTemplate && toCustomListing(customTemplate);
}
