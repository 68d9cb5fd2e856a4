import { useState, type ReactElement } from 'react';
import { BatchSteps } from '../../components/BatchSteps';
import { Button } from '../../components/Button';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { useAction } from '../../hooks/useAction';
import { useBatchDesign } from '../../hooks/useBatchDesign';
import { useBatchGeneration } from '../../hooks/useBatchGeneration';
import { useDisclaimer } from '../../hooks/useDisclaimer';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { isBatchGenerated } from '../../services/batch/batchQueries';
import { ProofContent } from './ProofContent';
import { useProofCheck } from './useProofCheck';

export function BatchProofScreen({ navigation, route }: ScreenProps<'BatchProof'>): ReactElement {
  const { batchId, recipientIndex = 0 } = route.params;
  const { database } = useServiceContext();
  const { t, describeError } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showDisclaimerOnce = useDisclaimer();
  const generation = useBatchGeneration(batchId);
  const { report, error, startCheck, stopCheck } = useProofCheck(batchId);

  // The proof keeps its last state as a draft, because its serials would count on from those being spent.
  const storedDraft = useBatchDesign(batchId);
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft !== draft && storedDraft?.batch.status === 'draft') setDraft(storedDraft);

  async function confirmFlags(): Promise<boolean> {
    if (!report?.flags.length) return true;
    return requestConfirmation({
      title: t('roster.proof.flagged', { count: report.flags.length }),
      message: t('roster.proof.flaggedMessage'),
      confirmLabel: t('roster.proof.generateAnyway'),
    });
  }

  const generate = useAction(async () => {
    if (!(await confirmFlags())) return;
    await showDisclaimerOnce();
    stopCheck();
    await generation.run();
    if (isBatchGenerated(database, batchId)) {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'BatchDetail', params: { batchId } }],
      });
    } else if (navigation.isFocused()) {
      startCheck();
    }
  });

  return (
    <>
      <ScrollLayout
        title={t('roster.proof.title')}
        pinned={<BatchSteps step="proof" />}
        isLoading={!report && !error}
        error={error ? { message: describeError(error), onRetry: startCheck } : null}
        footer={
          report && (
            <Button label={t('roster.proof.generate', { count: report.totalCount })} onPress={generate.run} />
          )
        }
      >
        {draft && report && <ProofContent draft={draft} report={report} initialIndex={recipientIndex} />}
      </ScrollLayout>
      <ProgressSheet title={t('roster.generating')} task={generation} />
    </>
  );
}
