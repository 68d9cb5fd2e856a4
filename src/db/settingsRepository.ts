import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Database } from './database';

/** Returns the stored JSON, which callers can compare to detect a change. */
export function getSettingsJson(database: Database): string {
  return database.selectFirstRow<{ content: string }>('SELECT content FROM settings')?.content ?? '{}';
}

export function parseSettings(json: string): Settings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(json) };
}

export function getSettings(database: Database): Settings {
  return parseSettings(getSettingsJson(database));
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  const content = JSON.stringify({ ...getSettings(database), ...changes });
  database.runStatement('INSERT OR REPLACE INTO settings (id, content) VALUES (1, ?)', [content]);
}
