import { useState, type ReactElement } from 'react';
import { AttachmentKindControl } from '../../components/AttachmentKindControl';
import { Button } from '../../components/Button';
import { FieldFrame, TextField } from '../../components/TextField';
import { ATTACHMENT_OPTIONS, type AttachmentKind } from '../../domain/exportFormats';
import { MAX_LINE_LENGTH } from '../../domain/limits';
import { MAX_PHONE_DIGIT_COUNT, MIN_PHONE_DIGIT_COUNT, parsePhone } from '../../domain/phone';
import type { Certificate } from '../../domain/records';
import { useLongTask } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { changeCertificatePhone } from '../../services/certificate/correctCertificate';
import { textCertificate } from '../../services/certificate/sendCertificate';

interface TextMessageFormProps {
  certificate: Certificate;
  onSent: () => void;
}

export function TextMessageForm({ certificate, onSent }: TextMessageFormProps): ReactElement {
  const context = useServiceContext();
  const { t } = useTranslation();
  const [phoneText, setPhoneText] = useState(certificate.phone ?? '');
  const [phoneError, setPhoneError] = useState<string | null>(null);
  const [body, setBody] = useState(t('textMessage.defaultBody', { name: certificate.name }));
  const [attachmentKind, setAttachmentKind] = useState<AttachmentKind>('image');

  const submit = useLongTask(async (control) => {
    const phone = parsePhone(phoneText);
    if (phone === null && phoneText.trim() !== '') {
      return setPhoneError(
        t('textMessage.phoneInvalid', { min: MIN_PHONE_DIGIT_COUNT, max: MAX_PHONE_DIGIT_COUNT }),
      );
    }
    if (phone !== certificate.phone) changeCertificatePhone(context.database, certificate.id, phone);
    const message = { ...ATTACHMENT_OPTIONS[attachmentKind], body: body.trim() };
    const result = await textCertificate(context, certificate.id, message, control);
    if (result !== 'cancelled') onSent();
  });

  function changePhoneText(text: string): void {
    setPhoneText(text);
    setPhoneError(null);
  }

  return (
    <>
      <TextField
        label={t('fields.phone')}
        hint={t('textMessage.phoneHint')}
        error={phoneError}
        inputMode="tel"
        value={phoneText}
        onChangeText={changePhoneText}
      />
      <TextField
        label={t('textMessage.message')}
        multiline
        maxLength={MAX_LINE_LENGTH}
        value={body}
        onChangeText={setBody}
      />
      <FieldFrame label={t('textMessage.attachment')}>
        <AttachmentKindControl value={attachmentKind} onChange={setAttachmentKind} />
      </FieldFrame>
      <Button
        label={t('textMessage.open')}
        icon="chatbubble-outline"
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
}
