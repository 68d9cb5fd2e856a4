import { useCallback, type ReactElement } from 'react';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { useAction } from '../../hooks/useAction';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { openTemplateFile } from '../../services/templateFile/openTemplateFile';
import { ImportPreview } from './ImportPreview';

export function ImportTemplateScreen({ route, navigation }: ScreenProps<'ImportTemplate'>): ReactElement {
  const { t, describeError } = useTranslation();
  const context = useServiceContext();
  const opened = useAsyncResult(
    useCallback(() => openTemplateFile(context, route.params), [context, route.params]),
  );

  const chooseAnotherFile = useAction(async () => {
    const file = await context.documentPicker.pickDocument();
    if (file) navigation.setParams({ uri: file.uri, size: file.size });
  });

  if (opened.status === 'ready') return <ImportPreview template={opened.value} />;
  if (opened.status === 'loading') return <ScrollLayout title={t('templates.importFile')} isLoading />;
  return (
    <ScrollLayout
      title={t('templates.importFile')}
      error={{
        title: t('templateImport.failedTitle'),
        message: describeError(opened.error),
        retryLabel: t('templateImport.chooseAnother'),
        onRetry: chooseAnotherFile.run,
      }}
    />
  );
}
