import { useCallback, useState, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListLayout } from '../../components/layouts/ListLayout';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import type { EmptyViewProps } from '../../components/states/EmptyView';
import type { LogEntry } from '../../domain/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { hasLogEntries, type LogFilter, type LogListItem } from '../../services/log/logListing';
import { LogExportSheet } from './LogExportSheet';
import { LogRow } from './LogRow';
import { PeriodChips } from './PeriodChips';
import { useLogListing, type LogPeriod } from './useLogListing';
import { VoidedEntrySheet } from './VoidedEntrySheet';

export function LogScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [period, setPeriod] = useState<LogPeriod>('all');
  const [exportFilter, setExportFilter] = useState<LogFilter | null>(null);
  const [voidedEntry, setVoidedEntry] = useState<LogEntry | null>(null);
  const hasEntries = useDatabaseQuery(hasLogEntries);
  const { listing, filterKey, loadMoreEntries } = useLogListing(period, query);
  const items = listing?.items ?? [];

  const openEntry = useCallback(
    (entry: LogEntry) => {
      if (entry.voided) setVoidedEntry(entry);
      else navigation.navigate('CertificateDetail', { certificateId: entry.certificateId });
    },
    [navigation],
  );

  function clearFilters(): void {
    setQuery('');
    setPeriod('all');
  }

  function renderItem({ item, index }: ListRenderItemInfo<LogListItem>): ReactElement {
    const isLastInMonth = index === items.length - 1 || items[index + 1].monthCounts !== null;
    return <LogRow {...item} isFirstInList={index === 0} isLastInMonth={isLastInMonth} onOpen={openEntry} />;
  }

  const noMatchView: EmptyViewProps = {
    icon: 'search',
    title: t('log.noMatchTitle'),
    message: t('log.noMatchMessage'),
    actions: [{ label: t('log.showAll'), variant: 'secondary', onPress: clearFilters }],
  };
  const emptyLogView: EmptyViewProps = {
    icon: 'list-outline',
    title: t('log.emptyTitle'),
    message: t('log.emptyMessage'),
    actions: [
      {
        label: t('home.newCertificate'),
        icon: 'add',
        onPress: () => navigation.navigate('TemplatePicker', { purpose: 'certificate' }),
      },
    ],
  };

  return (
    <>
      <ListLayout
        isWide
        title={t('tabs.log')}
        actions={
          hasEntries && (
            <IconButton
              icon="share-outline"
              label={t('log.export.action')}
              isDisabled={listing === null}
              onPress={() => setExportFilter(listing?.filter ?? null)}
            />
          )
        }
        pinned={
          hasEntries && <SearchField placeholder={t('log.search')} value={query} onChangeText={setQuery} />
        }
        listHeader={
          hasEntries && (
            <>
              <PeriodChips period={period} onChange={setPeriod} />
              {listing?.isApproximate && <Notice tone="info" message={t('log.similarMatches')} />}
            </>
          )
        }
        scrollResetKey={filterKey}
        list={{
          data: items,
          renderItem,
          keyExtractor: ({ entry }) => entry.id,
          onEndReached: loadMoreEntries,
          keyboardDismissMode: 'on-drag',
          windowSize: 7,
        }}
        empty={hasEntries ? noMatchView : emptyLogView}
      />
      {exportFilter && (
        <LogExportSheet filter={exportFilter} query={query} onClose={() => setExportFilter(null)} />
      )}
      {voidedEntry && <VoidedEntrySheet entry={voidedEntry} onClose={() => setVoidedEntry(null)} />}
    </>
  );
}
