import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { GroupedRow, RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { useTranslation } from '../../hooks/useTranslation';
import { describeProblem } from './describeProblem';
import type { ProofReport } from './useProofCheck';

interface ProofStatusProps {
  report: ProofReport;
  onShowRecipient: (index: number) => void;
}

/** The progress and the result of the check, with a list of the flagged certificates. */
export function ProofStatus({ report, onShowRecipient }: ProofStatusProps): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { flags, completedCount, totalCount } = report;
  const isChecking = completedCount < totalCount;
  const flaggedTitle = t('roster.proof.flagged', { count: flags.length });

  function showRecipient(index: number): void {
    setIsListOpen(false);
    onShowRecipient(index);
  }

  return (
    <>
      {flags.length > 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="warning-outline" tone="warning" />}
            title={flaggedTitle}
            onPress={() => setIsListOpen(true)}
          />
        </RowGroup>
      )}
      {isChecking && (
        <Card>
          <AppText variant="detail">{t('roster.proof.checking')}</AppText>
          <ProgressBar
            label={t('roster.proof.checking')}
            completedCount={completedCount}
            totalCount={totalCount}
          />
        </Card>
      )}
      {!isChecking && flags.length === 0 && <Notice tone="success" message={t('roster.proof.allClear')} />}
      <Sheet isOpen={isListOpen} hasList title={flaggedTitle} onClose={() => setIsListOpen(false)}>
        <FlatList
          data={flags}
          keyExtractor={({ rowIndex }) => String(rowIndex)}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === flags.length - 1}>
              <ListRow
                title={item.name}
                subtitle={item.problems.map((problem) => describeProblem(problem, t)).join('\n')}
                onPress={() => showRecipient(item.rowIndex)}
              />
            </GroupedRow>
          )}
        />
      </Sheet>
    </>
  );
}
