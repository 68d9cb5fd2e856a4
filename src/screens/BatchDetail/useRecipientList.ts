import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import type { BatchEntry, EntryFilter, StatusFilter } from '../../domain/batchEntries';
import { useBackButton } from '../../hooks/useBackButton';
import { useBatchEntries } from '../../hooks/useBatchEntries';
import { useServiceContext } from '../../hooks/useServiceContext';
import { listBatchEntryIds } from '../../services/batch/batchQueries';

/** Searching and selecting replace the overview by a search field, which gives the rows the whole screen. */
type ListMode = 'overview' | 'search' | 'selection';

export interface RecipientList {
  mode: ListMode;
  /** The text in the search field. `filter` follows it without delaying the typing. */
  queryText: string;
  filter: EntryFilter;
  entries: BatchEntry[];
  selectedIds: ReadonlySet<string>;
  setMode: (mode: ListMode) => void;
  showOverview: () => void;
  setQueryText: (text: string) => void;
  setStatus: (status: StatusFilter) => void;
  loadMoreEntries: () => void;
  toggleEntry: (entry: BatchEntry) => void;
  /** Adds every entry that matches the filter, including those that are not loaded. */
  selectAllMatches: () => void;
  clearSelection: () => void;
}

const NO_IDS: ReadonlySet<string> = new Set();

export function useRecipientList(batchId: string): RecipientList {
  const { database } = useServiceContext();
  const [mode, setMode] = useState<ListMode>('overview');
  const [queryText, setQueryText] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const filter = { status, query: useDeferredValue(queryText) };

  const showOverview = useCallback(() => {
    setMode('overview');
    setQueryText('');
    setSelectedIds(NO_IDS);
  }, []);

  const toggleEntry = useCallback(({ id }: BatchEntry) => {
    setSelectedIds((current) => {
      const ids = new Set(current);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  const isFocused = useIsFocused();
  useBackButton(isFocused && mode !== 'overview', showOverview);

  return {
    ...useBatchEntries(batchId, filter),
    mode,
    queryText,
    filter,
    selectedIds,
    setMode,
    showOverview,
    setQueryText,
    setStatus,
    toggleEntry,
    selectAllMatches: () =>
      setSelectedIds(new Set([...selectedIds, ...listBatchEntryIds(database, batchId, filter)])),
    clearSelection: () => setSelectedIds(NO_IDS),
  };
}
