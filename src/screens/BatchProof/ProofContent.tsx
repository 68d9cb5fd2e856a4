import { memo, useMemo, useState, type ReactElement } from 'react';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import type { BatchDesign } from '../../hooks/useBatchDesign';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { findProofPage, isRowProblem } from '../../services/batch/proofBatch';
import { previewSerial } from '../../services/serials';
import { describeProblem } from './describeProblem';
import { PlaceholderCard } from './PlaceholderCard';
import { ProofPager } from './ProofPager';
import { ProofStatus } from './ProofStatus';
import type { ProofReport } from './useProofCheck';

interface ProofContentProps {
  draft: BatchDesign;
  report: ProofReport;
  initialIndex: number;
}

/** Memoized, so that the progress of the generation does not draw the certificate again. */
export const ProofContent = memo(function ProofContent({
  draft: { batch, design },
  report,
  initialIndex,
}: ProofContentProps): ReactElement | null {
  const { database, clock } = useServiceContext();
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const lastIndex = report.totalCount - 1;
  const [index, setIndex] = useState(Math.min(initialIndex, lastIndex));
  const page = useMemo(
    () => findProofPage(database, batch, design, index, clock.getTime()),
    [database, clock, batch, design, index],
  );
  const [[firstSerial, lastSerial]] = useState(() =>
    [0, lastIndex].map((offset) => previewSerial(database, clock.getTime(), offset)),
  );
  if (!page) return null;

  const columnNames = Object.keys(page.values.extra);
  const editTemplate = (): void => navigation.push('Editor', { mode: 'editBatch', batchId: batch.id });
  const editWording = (): void =>
    navigation.push('Editor', { mode: 'editBatch', batchId: batch.id, initialTab: 'wording' });
  const editRow = (): void => navigation.popTo('BatchImport', { batchId: batch.id, recipientIndex: index });
  const rowAction = { label: t('roster.rows.fix'), onPress: editRow };
  const templateAction = { label: t('common.editTemplate'), onPress: editTemplate };

  return (
    <>
      <ProofPager
        design={design}
        values={page.values}
        index={index}
        totalCount={report.totalCount}
        onChangeIndex={setIndex}
      />
      {page.problems.map((problem, problemIndex) => (
        <Notice
          key={problemIndex}
          tone="warning"
          title={describeProblem(problem, t)}
          action={isRowProblem(problem, batch) ? rowAction : templateAction}
        />
      ))}
      <ProofStatus report={report} onShowRecipient={setIndex} />
      {columnNames.length > 0 && (
        <PlaceholderCard design={design} columnNames={columnNames} onEditWording={editWording} />
      )}
      <RowGroup>
        <DetailRow label={t('roster.proof.firstSerial')}>{firstSerial}</DetailRow>
        <DetailRow label={t('roster.proof.lastSerial')}>{lastSerial}</DetailRow>
      </RowGroup>
      <RowGroup>
        <ListRow icon="create-outline" title={t('roster.proof.editRow')} onPress={editRow} />
        <ListRow icon="color-palette-outline" title={t('common.editTemplate')} onPress={editTemplate} />
      </RowGroup>
    </>
  );
});
