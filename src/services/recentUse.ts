import type { Database } from '../db/database';
import { getSettings, updateSettings } from '../db/settingsRepository';

const MAX_RECENT_TEMPLATE_COUNT = 8;

/** Remembers what was issued from, for the recently used templates and the organization prefill. */
export function recordRecentUse(database: Database, templateId: string, organization: string): void {
  const { recentTemplateIds, lastOrganization } = getSettings(database);
  const otherIds = recentTemplateIds.filter((id) => id !== templateId);
  updateSettings(database, {
    recentTemplateIds: [templateId, ...otherIds].slice(0, MAX_RECENT_TEMPLATE_COUNT),
    lastOrganization: organization || lastOrganization,
  });
}
