import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { hasContent } from '../../domain/backup/contentCounts';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import type { RestorePreview } from '../../services/backup/restoreBackup';
import { CountComparison } from './CountComparison';

interface ReviewStepProps {
  preview: RestorePreview;
  onConfirm: () => void;
  onBack: () => void;
}

export function ReviewStep({ preview, onConfirm, onBack }: ReviewStepProps): ReactElement {
  const { t, formatDate } = useTranslation();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const { createdAt, localCounts, lostCertificateCount } = preview;
  const isReplacing = hasContent(localCounts);

  function openBackup(): void {
    navigation.navigate('Backup');
  }

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('restore.confirmTitle'),
      message: t('restore.replaceWarning'),
      confirmLabel: t('restore.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <ScrollLayout
      title={t('restore.title')}
      onBack={onBack}
      footer={<Button label={t('restore.title')} onPress={isReplacing ? confirmReplacement : onConfirm} />}
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
          title={t('restore.backupFrom', { date: formatDate(createdAt) })}
          subtitle={t('restore.verified')}
        />
      </RowGroup>
      {isReplacing && (
        <Notice
          tone="warning"
          title={
            lostCertificateCount > 0
              ? t('restore.lostCertificates', { count: lostCertificateCount })
              : undefined
          }
          message={t('restore.replaceWarning')}
          action={{ label: t('restore.backUpFirst'), onPress: openBackup }}
        />
      )}
      <CountComparison preview={preview} />
      <AppText variant="detail" tone="secondary" isCentered>
        {t('restore.serialNote')}
      </AppText>
    </ScrollLayout>
  );
}
