import { CATEGORY_IDS, type BuiltInTemplate, type CategoryId, type TemplateEntry } from './template';
import { APPOINTMENTS_TEMPLATES } from './templates/appointments';
import { APPRECIATION_TEMPLATES } from './templates/appreciation';
import { ARTS_TEMPLATES } from './templates/arts';
import { CHILDREN_TEMPLATES } from './templates/children';
import { CHURCH_TEMPLATES } from './templates/church';
import { CLUBS_TEMPLATES } from './templates/clubs';
import { EDUCATION_TEMPLATES } from './templates/education';
import { EVENTS_TEMPLATES } from './templates/events';
import { SCHOOL_TEMPLATES } from './templates/school';
import { SPORTS_TEMPLATES } from './templates/sports';
import { TRAINING_TEMPLATES } from './templates/training';
import { WORKPLACE_TEMPLATES } from './templates/workplace';

const ENTRIES_BY_CATEGORY: Record<CategoryId, TemplateEntry[]> = {
  education: EDUCATION_TEMPLATES,
  school: SCHOOL_TEMPLATES,
  events: EVENTS_TEMPLATES,
  church: CHURCH_TEMPLATES,
  sports: SPORTS_TEMPLATES,
  workplace: WORKPLACE_TEMPLATES,
  appointments: APPOINTMENTS_TEMPLATES,
  training: TRAINING_TEMPLATES,
  appreciation: APPRECIATION_TEMPLATES,
  clubs: CLUBS_TEMPLATES,
  children: CHILDREN_TEMPLATES,
  arts: ARTS_TEMPLATES,
};

/** In category order. */
export const BUILT_IN_TEMPLATES: BuiltInTemplate[] = CATEGORY_IDS.flatMap((category) =>
  ENTRIES_BY_CATEGORY[category].map((entry) => ({ ...entry, category })),
);

const TEMPLATES_BY_ID = new Map(BUILT_IN_TEMPLATES.map((template) => [template.id, template]));

export function findBuiltInTemplate(templateId: string): BuiltInTemplate | undefined {
  return TEMPLATES_BY_ID.get(templateId);
}
