import type { ReactElement } from 'react';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import type { LogEntry } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';

/** The record that remains of a deleted certificate. */
export function VoidedEntrySheet({ entry, onClose }: { entry: LogEntry; onClose: () => void }): ReactElement {
  const { t, formatDate } = useTranslation();
  const details = [
    { label: t('fields.serial'), value: entry.serial },
    { label: t('fields.title'), value: entry.docTitle },
    { label: t('certificate.batch'), value: entry.batchTitle },
    { label: t('certificate.issued'), value: formatDate(entry.issuedAt) },
    { label: t('certificate.corrected'), value: entry.correctedAt && formatDate(entry.correctedAt) },
    { label: t('status.delivered'), value: entry.deliveredAt && formatDate(entry.deliveredAt) },
  ].filter(({ value }) => value);
  return (
    <Sheet isOpen title={entry.recipientName} onClose={onClose}>
      <Notice tone="neutral" title={t('certificate.deleted')} message={t('certificate.deletedMessage')} />
      <RowGroup>
        {details.map(({ label, value }) => (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ))}
      </RowGroup>
    </Sheet>
  );
}
