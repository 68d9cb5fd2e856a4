import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits';
import { MAX_PHONE_DIGIT_COUNT, MIN_PHONE_DIGIT_COUNT } from '../../domain/phone';
import { validateRecipientTexts, type RecipientTexts } from '../../domain/recipientForm';
import type { Batch, Certificate } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { addRecipient, getNewRecipientTexts } from '../../services/batch/issuedBatch';
import { previewSerial } from '../../services/serials';

interface RecipientFormProps {
  batch: Batch;
  onEdit: () => void;
  onAdded: (certificate: Certificate) => void;
}

const PHONE_LIMITS = { min: MIN_PHONE_DIGIT_COUNT, max: MAX_PHONE_DIGIT_COUNT };

export function RecipientForm({ batch, onEdit, onAdded }: RecipientFormProps): ReactElement {
  const { database, clock, haptics } = useServiceContext();
  const { t } = useTranslation();
  const [texts, setTexts] = useState(() => getNewRecipientTexts(database, batch.id));
  const [serial] = useState(() => previewSerial(database, clock.getTime()));
  const [phase, setPhase] = useState<'editing' | 'rejected' | 'added'>('editing');
  const nameRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const { fields, nameProblem, isPhoneInvalid } = validateRecipientTexts(texts);
  const columnFields = (['group', 'organization'] as const).filter((field) =>
    batch.fieldMap?.columns.some(({ role }) => role === field),
  );

  const submit = useAction(() => {
    if (!fields) {
      setPhase('rejected');
      (nameProblem ? nameRef : phoneRef).current?.focus();
      return;
    }
    const certificate = addRecipient(database, batch.id, fields, clock.getTime());
    setPhase('added');
    haptics.signalSuccess();
    onAdded(certificate);
  });

  function changeTexts(changes: Partial<RecipientTexts>): void {
    setTexts((current) => ({ ...current, ...changes }));
    onEdit();
  }

  return (
    <>
      <TextField
        ref={nameRef}
        label={t('fields.name')}
        value={texts.name}
        error={
          phase === 'rejected' && nameProblem ? t(`errors.${nameProblem}`, { limit: MAX_NAME_LENGTH }) : null
        }
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(name) => changeTexts({ name })}
      />
      {columnFields.map((field) => (
        <TextField
          key={field}
          label={t(`fields.${field}`)}
          value={texts[field]}
          placeholder={batch.sharedValues[field]}
          maxLength={MAX_LINE_LENGTH}
          onChangeText={(text) => changeTexts({ [field]: text })}
        />
      ))}
      {Object.entries(texts.extra).map(([header, value]) => (
        <TextField
          key={header}
          label={header}
          value={value}
          maxLength={MAX_LINE_LENGTH}
          onChangeText={(text) => changeTexts({ extra: { ...texts.extra, [header]: text } })}
        />
      ))}
      <TextField
        ref={phoneRef}
        label={t('fields.phone')}
        value={texts.phone}
        error={phase === 'rejected' && isPhoneInvalid ? t('roster.rows.phoneRule', PHONE_LIMITS) : null}
        inputMode="tel"
        onChangeText={(phone) => changeTexts({ phone })}
      />
      <Notice tone="info" message={t('batch.nextSerial', { serial })} />
      <Button label={t('batch.addCertificate')} isDisabled={phase === 'added'} onPress={submit.run} />
    </>
  );
}
