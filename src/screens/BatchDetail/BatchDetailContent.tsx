import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BatchEntryRow } from '../../components/batch/BatchEntryRow';
import { IconButton } from '../../components/IconButton';
import { ListLayout } from '../../components/layouts/ListLayout';
import type { LayoutProps } from '../../components/layouts/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { TextButton } from '../../components/TextButton';
import type { BatchEntry } from '../../domain/batchEntries';
import type { Batch } from '../../domain/records';
import { useBatchCounts } from '../../hooks/useBatchCounts';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { AddRecipientSheet } from './AddRecipientSheet';
import { BatchFooter } from './BatchFooter';
import { BatchMenu } from './BatchMenu';
import { BatchOverview } from './BatchOverview';
import { describeEmptyBatch, describeNoMatch } from './describeEmptyList';
import { BatchExportSheet } from './export/BatchExportSheet';
import { SelectionFooter } from './SelectionFooter';
import { StatusChips } from './StatusChips';
import { useRecipientList } from './useRecipientList';

export function BatchDetailContent({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const counts = useBatchCounts(batch.id);
  const list = useRecipientList(batch.id);
  const [openSheet, setOpenSheet] = useState<'export' | 'addRecipient' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openRecipientSheet = (): void => setOpenSheet('addRecipient');
  const openCertificate = useCallback(
    ({ id }: BatchEntry) => navigation.navigate('CertificateDetail', { certificateId: id }),
    [navigation],
  );
  const { certificateCount } = counts;
  const { mode, filter, entries, selectedIds } = list;

  const selectButton = <TextButton label={t('batch.select')} onPress={() => list.setMode('selection')} />;
  const statusChips = <StatusChips counts={counts} value={filter.status} onChange={list.setStatus} />;
  const filterControls = (
    <>
      <SearchField
        placeholder={t('batch.searchPlaceholder')}
        autoFocus={mode === 'search'}
        value={list.queryText}
        onChangeText={list.setQueryText}
      />
      {statusChips}
    </>
  );
  const overview = (
    <>
      <BatchOverview batch={batch} counts={counts} onExport={() => setOpenSheet('export')} />
      {certificateCount > 0 && (
        <View>
          <SectionTitle title={t('batch.recipients')} trailing={selectButton} />
          {statusChips}
        </View>
      )}
    </>
  );

  const layoutsByMode: Record<typeof mode, LayoutProps> = {
    overview: {
      title: batch.title,
      actions: (
        <>
          {certificateCount > 0 && (
            <IconButton icon="search" label={t('batch.search')} onPress={() => list.setMode('search')} />
          )}
          <BatchMenu batch={batch} certificateCount={certificateCount} onAddRecipient={openRecipientSheet} />
        </>
      ),
      footer: <BatchFooter batch={batch} certificateCount={certificateCount} />,
    },
    search: { title: batch.title, onBack: list.showOverview, actions: selectButton, pinned: filterControls },
    selection: {
      title: t('batch.selectedCount', { count: selectedIds.size }),
      onBack: list.showOverview,
      actions: entries.every(({ id }) => selectedIds.has(id)) ? (
        <TextButton label={t('batch.selectNone')} onPress={list.clearSelection} />
      ) : (
        <TextButton label={t('batch.selectAll')} onPress={list.selectAllMatches} />
      ),
      pinned: filterControls,
      footer: (
        <SelectionFooter batchId={batch.id} selectedIds={selectedIds} onDelivered={list.showOverview} />
      ),
    },
  };

  return (
    <>
      <ListLayout
        {...layoutsByMode[mode]}
        scrollResetKey={mode === 'overview' ? mode : `${filter.status} ${filter.query}`}
        listHeader={mode === 'overview' && overview}
        list={{
          data: entries,
          renderItem: ({ item, index }) => (
            <BatchEntryRow
              {...item}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
              isChecked={mode === 'selection' ? selectedIds.has(item.id) : undefined}
              onPress={mode === 'selection' ? list.toggleEntry : openCertificate}
            />
          ),
          onEndReached: list.loadMoreEntries,
          windowSize: 7,
        }}
        empty={certificateCount === 0 ? describeEmptyBatch(t, openRecipientSheet) : describeNoMatch(t, list)}
      />
      <BatchExportSheet batchId={batch.id} isOpen={openSheet === 'export'} onClose={closeSheet} />
      {openSheet === 'addRecipient' && <AddRecipientSheet batch={batch} onClose={closeSheet} />}
    </>
  );
}
