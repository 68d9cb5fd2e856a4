import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import type { TemplateFilter } from '../../services/templates/templateListings';
import { TemplateBrowser } from './TemplateBrowser';

export function TemplatePickerScreen({ route }: ScreenProps<'TemplatePicker'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TemplateFilter>('all');
  const { purpose } = route.params;
  const overline = t(purpose === 'batch' ? 'home.newBatch' : 'home.newCertificate');
  return (
    <TemplateBrowser
      title={t('templates.choose')}
      overline={overline}
      purpose={purpose}
      filter={filter}
      onFilterChange={setFilter}
    />
  );
}
