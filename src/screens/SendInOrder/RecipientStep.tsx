import { useEffect, useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AttachmentKindControl } from '../../components/AttachmentKindControl';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CertificateStatusBadge } from '../../components/StatusBadge';
import { ZoomablePreview } from '../../components/ZoomablePreview';
import { formatPhone } from '../../domain/phone';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { layoutCertificate } from '../../rendering/layoutCertificate';
import type { QueueItem } from '../../services/batch/sendQueue';
import { SPACING } from '../../theme';
import { MessageCard } from './MessageCard';
import type { Channel, Sender } from './useSender';

/** The height of the bars and controls around the preview, which shrinks so that they need no scrolling. */
const RESERVED_HEIGHT = 590;
const MIN_PREVIEW_HEIGHT = 140;

export function RecipientStep({ item, sender }: { item: QueueItem; sender: Sender }): ReactElement {
  const { t } = useTranslation();
  const { certificate, design } = item;
  const { id, name, group, phone, status } = certificate;
  const scene = useMemo(() => layoutCertificate(design, certificate), [design, certificate]);
  const maxWidth = useContentWidth();
  const maxHeight = Math.max(useWindowDimensions().height - RESERVED_HEIGHT, MIN_PREVIEW_HEIGHT);
  const isTextOffered = sender.canText && phone !== null;
  const phoneText = phone === null ? t('sending.noPhone') : formatPhone(phone);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(name);
  }, [id, name]);

  function buildSendButton(channel: Channel): ButtonProps {
    return {
      label: channel === 'text' ? t('textMessage.action') : t('common.share'),
      icon: channel === 'text' ? 'chatbubble-outline' : 'share-outline',
      variant: 'secondary',
      isBusy: sender.activeChannel === channel,
      isDisabled: sender.activeChannel !== null,
      onPress: () => sender.sendCertificate(certificate, channel),
    };
  }

  const channels: Channel[] = isTextOffered ? ['text', 'share'] : ['share'];
  return (
    <>
      <ZoomablePreview
        scene={scene}
        label={t('certificate.previewLabel', { name })}
        maxWidth={maxWidth}
        maxHeight={maxHeight}
      />
      <View style={styles.recipient}>
        <AppText role="heading" variant="title" isCentered>
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="detail" tone="secondary" isCentered selectable style={styles.detailText}>
            {[group, phoneText].filter(Boolean).join(' · ')}
          </AppText>
          {status !== 'saved' && <CertificateStatusBadge status={status} />}
        </View>
      </View>
      <AttachmentKindControl value={sender.attachmentKind} onChange={sender.setAttachmentKind} />
      <ButtonRow buttons={channels.map(buildSendButton)} />
      {isTextOffered && <MessageCard certificate={certificate} sender={sender} />}
    </>
  );
}

const styles = StyleSheet.create({
  recipient: { paddingTop: SPACING.xs },
  details: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  detailText: { flexShrink: 1 },
});
