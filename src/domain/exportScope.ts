/** The fields of a certificate that decide whether and with which others it is exported. */
export interface ExportEntry {
  certificateId: string;
  designId: string;
  group: string;
}

export type ExportScope =
  | { kind: 'all' }
  | { kind: 'group'; group: string }
  | { kind: 'selection'; certificateIds: readonly string[] };

export function filterEntriesByScope(entries: ExportEntry[], scope: ExportScope): ExportEntry[] {
  if (scope.kind === 'all') return entries;
  if (scope.kind === 'group') return entries.filter(({ group }) => group === scope.group);
  const selectedIds = new Set(scope.certificateIds);
  return entries.filter(({ certificateId }) => selectedIds.has(certificateId));
}

/** Returns the scopes to offer, the default first. A group that holds every entry is not offered. */
export function listExportScopes(entries: ExportEntry[], selectedIds: readonly string[] = []): ExportScope[] {
  const groups = [...new Set(entries.map(({ group }) => group))];
  const offeredGroups = groups.length > 1 ? groups.filter((group) => group !== '') : [];
  const scopes: ExportScope[] = [
    { kind: 'all' },
    ...offeredGroups.map((group) => ({ kind: 'group' as const, group })),
  ];
  return selectedIds.length > 0 ? [{ kind: 'selection', certificateIds: selectedIds }, ...scopes] : scopes;
}
