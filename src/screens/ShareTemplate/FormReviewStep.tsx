import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/ChoiceRows';
import { MaskEditor } from '../../components/forms/MaskEditor';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import type { StoredImage } from '../../domain/assets';
import type { Mask } from '../../domain/design';
import { useTranslation } from '../../hooks/useTranslation';

interface FormReviewStepProps {
  image: StoredImage;
  masks: Mask[];
  onChange: (masks: Mask[]) => void;
  onConfirm: () => void;
  /** Also answers Android's back button. */
  onBack: () => void;
}

/** The user covers any seal or signature in the pixels of a form, or confirms that there is none. */
export function FormReviewStep({
  image,
  masks,
  onChange,
  onConfirm,
  onBack,
}: FormReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(true, onBack);

  // A confirmation holds only for the masks that the user saw when giving it.
  function changeMasks(newMasks: Mask[]): void {
    setIsConfirmed(false);
    onChange(newMasks);
  }

  return (
    <ScrollLayout
      overline={t('common.shareTemplate')}
      title={t('sharing.reviewTitle')}
      footer={
        <>
          <RowGroup>
            <CheckboxRow
              title={t('sharing.reviewConfirmation')}
              isChecked={isConfirmed}
              onChange={setIsConfirmed}
            />
          </RowGroup>
          <Button label={t('sharing.includeForm')} isDisabled={!isConfirmed} onPress={onConfirm} />
        </>
      }
    >
      <MaskEditor image={image} masks={masks} onChange={changeMasks} />
      <Notice tone="info" message={t('sharing.reviewHint')} />
    </ScrollLayout>
  );
}
