import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListLayout } from '../../components/layouts/ListLayout';
import { ListRow } from '../../components/ListRow';
import { GroupedRow } from '../../components/RowGroup';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/sheets/Sheet';
import type { LicenceCatalog, LicensedPackage } from '../../domain/licences';
import { toSearchText } from '../../domain/searchText';
import { useTranslation } from '../../hooks/useTranslation';

const CATALOG: LicenceCatalog = require('./licences.generated.json');

function searchPackages(query: string): LicensedPackage[] {
  const terms = toSearchText(query).split(/\s+/);
  return CATALOG.packages.filter(({ name, licence }) => {
    const searchText = toSearchText(`${name} ${licence}`);
    return terms.every((term) => searchText.includes(term));
  });
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  const packages = searchPackages(query);
  // A whole licence in one Text can exceed the size of the bitmap that iOS draws it into.
  const paragraphs = openPackage ? CATALOG.texts[openPackage.textIndex].split('\n\n') : [];
  return (
    <>
      <ListLayout
        title={t('settings.licences')}
        pinned={
          <SearchField placeholder={t('settings.searchLicences')} value={query} onChangeText={setQuery} />
        }
        scrollResetKey={query}
        listHeader={
          query === '' && (
            <AppText variant="detail" tone="secondary">
              {t('settings.licencesIntro')}
            </AppText>
          )
        }
        empty={{ icon: 'search-outline', title: t('settings.noLicenceMatch') }}
        list={{
          data: packages,
          keyExtractor: ({ name }) => name,
          renderItem: ({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === packages.length - 1}>
              <ListRow title={item.name} subtitle={item.licence} onPress={() => setOpenPackage(item)} />
            </GroupedRow>
          ),
        }}
      />
      <Sheet
        isOpen={openPackage !== null}
        title={openPackage?.name ?? ''}
        onClose={() => setOpenPackage(null)}
      >
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable variant="detail" tone="secondary">
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </>
  );
}
