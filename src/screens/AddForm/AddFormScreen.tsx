import { useState, type ReactElement } from 'react';
import type { StoredImage } from '../../domain/assets';
import type { Mask } from '../../domain/design';
import { FULL_IMAGE_CROP, remapMasks, type ImageCrop } from '../../domain/imageCrop';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useDefaultPaper } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { createFormTemplate, cropFormImage } from '../../services/templates/formTemplates';
import { CropStep } from './CropStep';
import { MaskStep } from './MaskStep';
import { SourceStep } from './SourceStep';

interface CroppedForm {
  crop: ImageCrop;
  image: StoredImage;
  /** Relative to `image`. */
  masks: Mask[];
}

function ImageSteps({ source, onBack }: { source: StoredImage; onBack: () => void }): ReactElement {
  const { t, language } = useTranslation();
  const context = useServiceContext();
  const navigation = useStackNavigation();
  const paper = useDefaultPaper();
  const [step, setStep] = useState<'crop' | 'masks'>('crop');
  const [crop, setCrop] = useState(FULL_IMAGE_CROP);
  const [form, setForm] = useState<CroppedForm | null>(null);
  const allowLeaving = useLeaveGuard(true, t('forms.discardMessage'));

  const applyCrop = useAction(async () => {
    if (form?.crop !== crop) {
      const masks = form ? remapMasks(form.masks, form.crop, crop) : [];
      setForm({ crop, image: await cropFormImage(context, source, crop), masks });
    }
    setStep('masks');
  });

  function saveForm({ image, masks }: CroppedForm, name: string): void {
    const { database, fileStore, clock } = context;
    const template = createFormTemplate(database, { name, image, masks, language, paper }, clock.getTime());
    fileStore.deleteFile(fileStore.getDocumentUri(source.path));
    allowLeaving();
    navigation.replace('TemplatePreview', { templateId: template.id });
    navigation.navigate('Editor', { mode: 'editTemplate', templateId: template.id });
  }

  if (step === 'crop' || !form) {
    return <CropStep image={source} crop={crop} applyCrop={applyCrop} onChange={setCrop} onBack={onBack} />;
  }
  return (
    <MaskStep
      image={form.image}
      masks={form.masks}
      onChange={(masks) => setForm({ ...form, masks })}
      onSave={(name) => saveForm(form, name)}
      onBack={() => setStep('crop')}
    />
  );
}

export function AddFormScreen(): ReactElement {
  const [source, setSource] = useState<StoredImage | null>(null);
  return source ? (
    <ImageSteps source={source} onBack={() => setSource(null)} />
  ) : (
    <SourceStep onImport={setSource} />
  );
}
