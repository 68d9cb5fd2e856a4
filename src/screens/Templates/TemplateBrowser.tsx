import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_IDS } from '../../catalog';
import { Chip, ChipScroller } from '../../components/Chip';
import { ListLayout } from '../../components/layouts/ListLayout';
import { SearchField } from '../../components/SearchField';
import type { EmptyViewProps } from '../../components/states/EmptyView';
import type { Orientation } from '../../domain/designOptions';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation, type TemplatePurpose } from '../../navigation/routes';
import type { TemplateFilter } from '../../services/templates/templateListings';
import { SPACING } from '../../theme';
import { arrangeRows, type TemplateRow } from './arrangeRows';
import { RecentTemplates } from './RecentTemplates';
import { TemplateSources, useTemplateSources } from './TemplateSources';
import { TemplateTile } from './TemplateTile';
import { useTemplateResults } from './useTemplateResults';

interface TemplateBrowserProps {
  title: string;
  overline?: string;
  purpose?: TemplatePurpose;
  filter: TemplateFilter;
  onFilterChange: (filter: TemplateFilter) => void;
}

const FILTERS: TemplateFilter[] = ['all', 'myForms', ...CATEGORY_IDS];
const MIN_TILE_WIDTHS: Record<Orientation, number> = { landscape: 220, portrait: 160 };
const TILE_GAP = SPACING.md;

function getColumnCounts(contentWidth: number, hasLargeText: boolean): Record<Orientation, number> {
  const countColumns = (orientation: Orientation): number =>
    hasLargeText ? 1 : Math.max(2, Math.floor(contentWidth / MIN_TILE_WIDTHS[orientation]));
  return { landscape: countColumns('landscape'), portrait: countColumns('portrait') };
}

/** The searchable template grid of the Templates tab and of the picker. */
export function TemplateBrowser({
  purpose,
  filter,
  onFilterChange,
  ...titleProps
}: TemplateBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const contentWidth = useContentWidth(true);
  const hasLargeText = useHasLargeText();
  const columnCounts = useMemo(
    () => getColumnCounts(contentWidth, hasLargeText),
    [contentWidth, hasLargeText],
  );
  const sources = useTemplateSources();
  const [query, setQuery] = useState('');
  const { allListings, matchingListings } = useTemplateResults(query, filter);
  const rows = useMemo(() => arrangeRows(matchingListings, columnCounts), [matchingListings, columnCounts]);
  const openTemplate = useCallback(
    (templateId: string) => navigation.navigate('TemplatePreview', { templateId, purpose }),
    [navigation, purpose],
  );

  function showAllTemplates(): void {
    setQuery('');
    onFilterChange('all');
  }

  function renderRow({ item: row }: { item: TemplateRow }): ReactElement {
    const tileWidth = (contentWidth + TILE_GAP) / columnCounts[row.orientation] - TILE_GAP;
    return (
      <View style={styles.row}>
        {row.listings.map((listing) => (
          <TemplateTile key={listing.id} listing={listing} width={tileWidth} onOpen={openTemplate} />
        ))}
      </View>
    );
  }

  const empty: EmptyViewProps =
    query === ''
      ? {
          icon: 'documents-outline',
          title: t('templates.noFormsTitle'),
          message: t('templates.noFormsMessage'),
          actions: sources,
        }
      : {
          icon: 'search',
          title: t('templates.noMatchTitle'),
          message: t('templates.noMatchMessage'),
          actions: [{ label: t('templates.all'), variant: 'secondary', onPress: showAllTemplates }],
        };
  const hasListHeader = query === '' && rows.length > 0 && (filter === 'all' || filter === 'myForms');

  return (
    <ListLayout
      {...titleProps}
      isWide
      pinned={
        <View style={styles.filters}>
          <SearchField
            placeholder={t('templates.search', { count: allListings.length })}
            value={query}
            onChangeText={setQuery}
          />
          <ChipScroller>
            {FILTERS.map((option) => (
              <Chip
                key={option}
                label={t(option === 'all' ? 'common.all' : `categories.${option}`)}
                isSelected={option === filter}
                onPress={() => onFilterChange(option)}
              />
            ))}
          </ChipScroller>
        </View>
      }
      listHeader={
        hasListHeader && (
          <>
            <TemplateSources sources={sources} />
            {filter === 'all' && <RecentTemplates listings={allListings} onOpen={openTemplate} />}
          </>
        )
      }
      scrollResetKey={`${filter} ${query}`}
      list={{
        data: rows,
        renderItem: renderRow,
        keyExtractor: (row) => row.listings[0].id,
        initialNumToRender: 3,
        maxToRenderPerBatch: 2,
        windowSize: 5,
      }}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: SPACING.lg },
});
