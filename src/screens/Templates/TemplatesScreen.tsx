import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import type { TabParams } from '../../navigation/routes';
import { TemplateBrowser } from './TemplateBrowser';

/** The filter is a route parameter, so that an import can open My forms. */
export function TemplatesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Templates'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TemplateBrowser
      title={t('tabs.templates')}
      filter={route.params?.filter ?? 'all'}
      onFilterChange={(filter) => navigation.setParams({ filter })}
    />
  );
}
