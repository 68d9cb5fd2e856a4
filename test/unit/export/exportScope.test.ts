import { listExportScopes, type ExportEntry } from '../../../src/domain/exportScope';

function buildEntries(groups: string[]): ExportEntry[] {
  return groups.map((group, index) => ({ certificateId: `certificate${index}`, designId: 'design', group }));
}

test('listExportScopes offers each named group once, after everyone', () => {
  expect(listExportScopes(buildEntries(['4A', '', '4B', '4A']))).toEqual([
    { kind: 'all' },
    { kind: 'group', group: '4A' },
    { kind: 'group', group: '4B' },
  ]);
});

test('listExportScopes omits a group that holds everyone', () => {
  expect(listExportScopes(buildEntries(['4A', '4A']))).toEqual([{ kind: 'all' }]);
});

test('listExportScopes puts a selection first', () => {
  expect(listExportScopes(buildEntries(['', '']), ['certificate1'])).toEqual([
    { kind: 'selection', certificateIds: ['certificate1'] },
    { kind: 'all' },
  ]);
});
