import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MaskEditor } from '../../components/forms/MaskEditor';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { Notice } from '../../components/Notice';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import type { StoredImage } from '../../domain/assets';
import type { Mask } from '../../domain/design';
import { MAX_TEMPLATE_NAME_LENGTH } from '../../domain/limits';
import { useTranslation } from '../../hooks/useTranslation';

interface MaskStepProps {
  image: StoredImage;
  masks: Mask[];
  onChange: (masks: Mask[]) => void;
  onSave: (name: string) => void;
  onBack: () => void;
}

export function MaskStep({ image, masks, onChange, onSave, onBack }: MaskStepProps): ReactElement {
  const { t } = useTranslation();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <ScrollLayout
      overline={t('templates.addForm')}
      title={t('forms.coverTitle')}
      onBack={onBack}
      footer={<Button label={t('common.continue')} onPress={() => setIsNaming(true)} />}
    >
      <MaskEditor image={image} masks={masks} onChange={onChange} />
      {masks.length === 0 && <Notice tone="info" message={t('forms.coverHint')} />}
      <PromptSheet
        isOpen={isNaming}
        title={t('forms.nameTitle')}
        label={t('common.templateName')}
        hint={t('forms.nameHint')}
        initialValue=""
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        onSubmit={onSave}
        onClose={() => setIsNaming(false)}
      />
    </ScrollLayout>
  );
}
