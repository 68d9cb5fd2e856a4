import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { TextButton } from '../../components/TextButton';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useTranslation } from '../../hooks/useTranslation';
import {
  buildNoPhoneFixes,
  buildRemovalFixes,
  isNameRole,
  type InvalidRow,
  type RosterMapping,
  type RowFixes,
} from '../../roster';
import { SPACING } from '../../theme';
import type { RosterReview } from './useRosterReview';

interface RowProblemsProps {
  review: RosterReview;
  mapping: RosterMapping;
  onEditRow: (rowNumber: number) => void;
  onFix: (fixes: RowFixes) => void;
}

const MAX_INLINE_ROW_COUNT = 2;
const MAX_LISTED_DUPLICATE_COUNT = 8;

function formatRowNumbers(rowNumbers: number[]): string {
  const text = rowNumbers.slice(0, MAX_LISTED_DUPLICATE_COUNT).join(', ');
  return rowNumbers.length > MAX_LISTED_DUPLICATE_COUNT ? `${text}…` : text;
}

/** The rows that failed validation and the duplicates, each with its remedy. */
export function RowProblems({ review, mapping, onEditRow, onFix }: RowProblemsProps): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { table, invalidRows, duplicateRowNumbers } = review;
  const phoneRowNumbers = invalidRows
    .filter(({ reason }) => reason === 'phoneInvalid')
    .map(({ rowNumber }) => rowNumber);
  const isTruncated = invalidRows.length > MAX_INLINE_ROW_COUNT;
  if (isListOpen && invalidRows.length === 0) setIsListOpen(false);

  function renderInvalidRow({ rowNumber, reason }: InvalidRow): ReactElement {
    return (
      <Notice
        key={rowNumber}
        tone="danger"
        title={t(`roster.problems.${reason}`, { number: rowNumber, limit: MAX_NAME_LENGTH })}
        message={t('roster.rows.leftOut')}
        action={{ label: t('roster.rows.fix'), onPress: () => onEditRow(rowNumber) }}
      />
    );
  }

  if (!mapping.columns.some(({ role }) => isNameRole(role))) {
    return (
      <Notice
        tone="warning"
        title={t('roster.columns.noNameTitle')}
        message={t('roster.columns.noNameMessage')}
      />
    );
  }
  return (
    <>
      {invalidRows.slice(0, MAX_INLINE_ROW_COUNT).map(renderInvalidRow)}
      {isTruncated && (
        <TextButton
          label={t('roster.rows.seeAll', { count: invalidRows.length })}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {phoneRowNumbers.length > 0 && (
        <Button
          variant="secondary"
          label={t('roster.rows.withoutPhone', { count: phoneRowNumbers.length })}
          onPress={() => onFix(buildNoPhoneFixes(table, mapping, phoneRowNumbers))}
        />
      )}
      {duplicateRowNumbers.length > 0 && (
        <Notice
          tone="warning"
          title={t('roster.rows.duplicates', { count: duplicateRowNumbers.length })}
          message={t('roster.rows.duplicatesKept', {
            count: duplicateRowNumbers.length,
            rows: formatRowNumbers(duplicateRowNumbers),
          })}
          action={{ label: t('common.remove'), onPress: () => onFix(buildRemovalFixes(duplicateRowNumbers)) }}
        />
      )}
      <Sheet isOpen={isListOpen} hasList title={t('roster.rows.toFix')} onClose={() => setIsListOpen(false)}>
        <FlatList
          data={invalidRows}
          keyExtractor={({ rowNumber }) => String(rowNumber)}
          renderItem={({ item }) => renderInvalidRow(item)}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
