import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MaskEditor } from '../../components/forms/MaskEditor';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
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
      <AppText variant="detail" tone="secondary">
        {t('forms.coverHint')}
      </AppText>
      <MaskEditor image={image} masks={masks} onChange={onChange} />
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
