import { useCallback, useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RadioRow } from '../../components/ChoiceRows';
import { DeliveryButtons } from '../../components/DeliveryButtons';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { Sheet } from '../../components/sheets/Sheet';
import type { Database } from '../../db/database';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFileDelivery } from '../../hooks/useFileDelivery';
import { useLongTask } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useDefaultPaper } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import type { Destination } from '../../services/files/deliverFile';
import {
  describeLogScope,
  exportLog,
  LOG_FORMATS,
  planLogExport,
  type LogFormat,
} from '../../services/logExport/exportLog';
import type { LogFilter } from '../../services/log/logListing';

interface LogExportSheetProps {
  filter: LogFilter;
  query: string;
  onClose: () => void;
}

export function LogExportSheet({ filter, query, onClose }: LogExportSheetProps): ReactElement {
  const context = useServiceContext();
  const navigation = useStackNavigation();
  const translator = useTranslation();
  const { t, describeError } = translator;
  const paper = useDefaultPaper();
  const deliverFile = useFileDelivery();
  const [format, setFormat] = useState<LogFormat>('xlsx');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {
    filter: includedFilter,
    includedCount,
    requestedCount,
  } = useDatabaseQuery(
    useCallback(
      (database: Database) => planLogExport(database, filter, context.clock.getTime()),
      [context, filter],
    ),
  );

  const task = useLongTask(
    async (control, destination: Destination) => {
      setErrorMessage(null);
      const file = await exportLog(context, { format, filter, query, translator, paper }, control);
      await deliverFile(file, destination);
      onClose();
    },
    (error) => setErrorMessage(describeError(error)),
  );

  function openPaywall(): void {
    onClose();
    navigation.navigate('Paywall', { feature: 'fullLogExport' });
  }

  return (
    <>
      <Sheet
        isOpen={!task.isRunning}
        title={includedCount > 0 ? t('log.export.title', { count: includedCount }) : t('log.export.action')}
        onClose={onClose}
        footer={<DeliveryButtons isDisabled={includedCount === 0} onDeliver={task.run} />}
      >
        {includedCount > 0 && (
          <AppText tone="secondary">{describeLogScope(translator, includedFilter, query)}</AppText>
        )}
        {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
        {includedCount < requestedCount && (
          <Notice
            tone={includedCount === 0 ? 'warning' : 'info'}
            title={t('log.export.limitTitle')}
            message={t('log.export.limitMessage', { included: includedCount, total: requestedCount })}
            action={{ label: t('log.export.seePro'), onPress: openPaywall }}
          />
        )}
        <RowGroup>
          {LOG_FORMATS.map((option) => (
            <RadioRow
              key={option}
              title={option.toUpperCase()}
              subtitle={t(`log.export.formatHints.${option}`)}
              isChecked={option === format}
              onPress={() => setFormat(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
      <ProgressSheet title={t('log.export.progress')} task={task} />
    </>
  );
}
