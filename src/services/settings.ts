export { getSettingsJson, parseSettings, updateSettings } from '../db/settingsRepository';
