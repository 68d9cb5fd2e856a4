import { useCallback, useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { BlankTemplatePreview } from '../../components/BlankTemplatePreview';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import type { Mask } from '../../domain/design';
import { MAX_TEMPLATE_NAME_LENGTH } from '../../domain/limits';
import { serializeTemplateFile } from '../../domain/templateFile/format';
import { normalizeLine } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFileDelivery } from '../../hooks/useFileDelivery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import type { Destination } from '../../services/files/deliverFile';
import { openTemplateText } from '../../services/templateFile/openTemplateFile';
import { redactDesign } from '../../services/templateFile/redactDesign';
import { buildSharedDesign, writeTemplateFile } from '../../services/templateFile/shareTemplate';
import { FormReviewStep } from './FormReviewStep';
import { ShareContents } from './ShareContents';

export function ShareTemplateScreen({ route }: ScreenProps<'ShareTemplate'>): ReactElement {
  const { t, describeError } = useTranslation();
  const context = useServiceContext();
  const deliverFile = useFileDelivery();
  const [{ name: redactedName, design }] = useState(() => redactDesign(context.database, route.params));
  const defaultName = redactedName || t('sharing.defaultName');
  const form = design.background.kind === 'image' ? design.background : null;

  const [name, setName] = useState(defaultName);
  const [isReviewing, setIsReviewing] = useState(false);
  const [masks, setMasks] = useState(form?.masks ?? []);
  const [reviewedMasks, setReviewedMasks] = useState<Mask[] | null>(null);

  // The preview is read back from the serialized file, by the code that imports it.
  const prepared = useAsyncResult(
    useCallback(async () => {
      const sharedDesign = await buildSharedDesign(context, design, reviewedMasks);
      const preview = await openTemplateText(
        context,
        serializeTemplateFile({ name: defaultName, design: sharedDesign }),
      );
      return { sharedDesign, preview };
    }, [context, design, reviewedMasks, defaultName]),
  );

  const share = useAction(async (destination: Destination) => {
    if (prepared.status !== 'ready') return;
    const file = await writeTemplateFile(context, {
      name: normalizeLine(name) || defaultName,
      design: prepared.value.sharedDesign,
    });
    await deliverFile(file, destination);
  });

  function changeMasks(newMasks: Mask[]): void {
    setMasks(newMasks);
    setReviewedMasks(null);
  }

  function confirmReview(): void {
    setReviewedMasks(masks);
    setIsReviewing(false);
  }

  if (form && isReviewing) {
    return (
      <FormReviewStep
        image={form.image}
        masks={masks}
        onChange={changeMasks}
        onConfirm={confirmReview}
        onBack={() => setIsReviewing(false)}
      />
    );
  }

  const isReady = prepared.status === 'ready';
  return (
    <ScrollLayout
      title={t('common.shareTemplate')}
      actions={
        <IconButton
          icon="download-outline"
          label={t('export.saveToFolder')}
          isDisabled={!isReady}
          onPress={() => share.run('directory')}
        />
      }
      isLoading={prepared.status === 'loading'}
      error={
        prepared.status === 'failed'
          ? { message: describeError(prepared.error), onRetry: prepared.retry }
          : null
      }
      footer={
        isReady && (
          <Button
            label={t('sharing.shareFile')}
            icon="share-outline"
            isBusy={share.isRunning}
            onPress={() => share.run('shareSheet')}
          />
        )
      }
    >
      {isReady && <BlankTemplatePreview {...prepared.value.preview} />}
      <AppText variant="detail" tone="secondary" isCentered>
        {t('sharing.previewNote')}
      </AppText>
      {form && !reviewedMasks && (
        <Notice
          tone="warning"
          message={t('sharing.formWarning')}
          action={{ label: t('sharing.reviewTitle'), onPress: () => setIsReviewing(true) }}
        />
      )}
      <ShareContents
        design={design}
        isFormReviewed={reviewedMasks !== null}
        onReviewForm={() => setIsReviewing(true)}
      />
      <TextField
        label={t('common.templateName')}
        value={name}
        placeholder={defaultName}
        onChangeText={setName}
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        returnKeyType="done"
      />
    </ScrollLayout>
  );
}
