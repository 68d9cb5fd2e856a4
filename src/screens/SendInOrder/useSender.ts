import { useState } from 'react';
import { ATTACHMENT_OPTIONS, type AttachmentKind } from '../../domain/exportFormats';
import { fillPlaceholders, indexPlaceholderValues } from '../../domain/placeholders';
import type { Certificate } from '../../domain/records';
import { useCanText } from '../../hooks/useCanText';
import { useLongTask } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { shareCertificate, textCertificate } from '../../services/certificate/sendCertificate';

export const NAME_PLACEHOLDER = '{name}';

export type Channel = 'text' | 'share';

export interface Sender {
  canText: boolean;
  attachmentKind: AttachmentKind;
  messageTemplate: string;
  /** Null unless a file is being prepared or is in the composer or the share sheet. */
  activeChannel: Channel | null;
  setAttachmentKind: (kind: AttachmentKind) => void;
  setMessageTemplate: (template: string) => void;
  buildMessage: (certificate: Certificate) => string;
  sendCertificate: (certificate: Certificate, channel: Channel) => void;
  cancelSending: () => void;
}

/** Holds the choices that apply to every recipient, and sends one certificate at a time. */
export function useSender(): Sender {
  const context = useServiceContext();
  const { t } = useTranslation();
  const canText = useCanText();
  const [attachmentKind, setAttachmentKind] = useState<AttachmentKind>('image');
  const [messageTemplate, setMessageTemplate] = useState(() =>
    t('textMessage.defaultBody', { name: NAME_PLACEHOLDER }),
  );
  const [lastChannel, setLastChannel] = useState<Channel | null>(null);

  function buildMessage({ name }: Certificate): string {
    return fillPlaceholders(messageTemplate, indexPlaceholderValues([['name', name]]));
  }

  const task = useLongTask((control, certificate: Certificate, channel: Channel) => {
    setLastChannel(channel);
    const options = ATTACHMENT_OPTIONS[attachmentKind];
    return channel === 'text'
      ? textCertificate(context, certificate.id, { ...options, body: buildMessage(certificate) }, control)
      : shareCertificate(context, certificate.id, options, control);
  });

  return {
    canText,
    attachmentKind,
    messageTemplate,
    activeChannel: task.isRunning ? lastChannel : null,
    setAttachmentKind,
    setMessageTemplate,
    buildMessage,
    sendCertificate: task.run,
    cancelSending: task.cancel,
  };
}
