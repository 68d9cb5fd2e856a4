export { hasColumnRole, isNameRole, setColumnRole } from './columnRoles';
export { listEncodingPreviews, type EncodingPreview, type RosterEncoding } from './encodings';
export { listDataRows } from './grid';
export { findHeaderRowNumber, HEADER_SEARCH_ROW_COUNT } from './headerRow';
export { applyFieldMap, suggestRosterMapping } from './mapping';
export { buildRosterTable, checkRosterSize, readRosterContent, readRosterTable } from './readRoster';
export { applyRowFixes, buildFixedRow, buildNoPhoneFixes, buildRemovalFixes } from './rowFixes';
export * from './types';
export { getRowName, validateRoster, validateRow } from './validateRoster';
