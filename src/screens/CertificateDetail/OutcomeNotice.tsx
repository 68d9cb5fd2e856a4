import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { Certificate } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';

interface OutcomeNoticeProps {
  outcome: 'saved' | 'corrected';
  certificate: Certificate;
  onSendAgain: () => void;
}

/** Confirms the save that led to the screen, until the certificate is sent. */
export function OutcomeNotice({
  outcome,
  certificate,
  onSendAgain,
}: OutcomeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const [certificateAtMount] = useState(certificate);
  if (certificate.sentAt !== certificateAtMount.sentAt) return null;

  if (outcome === 'saved') {
    return (
      <Notice tone="success" title={t('certificate.savedTitle')} message={t('certificate.savedMessage')} />
    );
  }
  if (certificateAtMount.sentAt === null && certificateAtMount.deliveredAt === null) {
    return (
      <Notice
        tone="success"
        title={t('certificate.correctedTitle')}
        message={t('certificate.correctedMessage')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('certificate.correctedTitle')}
      message={t('certificate.outdatedMessage')}
      action={{ label: t('certificate.sendAgain'), onPress: onSendAgain }}
    />
  );
}
