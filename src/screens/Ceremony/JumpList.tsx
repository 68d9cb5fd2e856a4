import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../../components/AppText';
import { RadioRow } from '../../components/ChoiceRows';
import { GroupedRow } from '../../components/RowGroup';
import { SearchField } from '../../components/SearchField';
import { EmptyView } from '../../components/states/EmptyView';
import type { BatchEntry } from '../../domain/batchEntries';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { listBatchEntryIds } from '../../services/batch/batchQueries';

interface JumpListProps {
  batchId: string;
  /** In calling order. */
  entries: BatchEntry[];
  currentIndex: number;
  onChoose: (index: number) => void;
}

export function JumpList({ batchId, entries, currentIndex, onChoose }: JumpListProps): ReactElement {
  const { database } = useServiceContext();
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const query = useDeferredValue(queryText);
  const matchIndexes = useMemo(() => {
    const indexes = [...entries.keys()];
    if (query === '') return indexes;
    const matchIds = new Set(listBatchEntryIds(database, batchId, { status: 'all', query }));
    return indexes.filter((index) => matchIds.has(entries[index].id));
  }, [database, batchId, entries, query]);

  return (
    <>
      <SearchField placeholder={t('batch.searchPlaceholder')} value={queryText} onChangeText={setQueryText} />
      <FlatList
        key={query}
        data={matchIndexes}
        keyExtractor={(entryIndex) => entries[entryIndex].id}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={
          <EmptyView icon="search-outline" title={t('batch.noMatch')} message={t('batch.noMatchHint')} />
        }
        renderItem={({ item: entryIndex, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matchIndexes.length - 1}>
            <RadioRow
              title={entries[entryIndex].name}
              subtitle={entries[entryIndex].group}
              accessory={
                <AppText variant="detail" tone="secondary">
                  {entryIndex + 1}
                </AppText>
              }
              isChecked={entryIndex === currentIndex}
              onPress={() => onChoose(entryIndex)}
            />
          </GroupedRow>
        )}
      />
    </>
  );
}
