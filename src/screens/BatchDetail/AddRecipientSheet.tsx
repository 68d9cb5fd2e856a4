import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Sheet } from '../../components/sheets/Sheet';
import { useDiscardConfirmation } from '../../components/sheets/useDiscardConfirmation';
import type { Batch, Certificate } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { RecipientForm } from './RecipientForm';

/** It is open for as long as it is mounted. */
export function AddRecipientSheet({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactElement {
  const navigation = useStackNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { t } = useTranslation();
  const [isEdited, setIsEdited] = useState(false);

  async function closeSheet(): Promise<void> {
    if (!isEdited || (await confirmDiscard(t('batch.recipientUnsaved')))) onClose();
  }

  function openCertificate({ id }: Certificate): void {
    Keyboard.dismiss();
    onClose();
    navigation.navigate('CertificateDetail', { certificateId: id, outcome: 'saved' });
  }

  return (
    <Sheet isOpen title={t('batch.addRecipient')} onClose={closeSheet}>
      <RecipientForm batch={batch} onEdit={() => setIsEdited(true)} onAdded={openCertificate} />
    </Sheet>
  );
}
