import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText, type TextTone } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PressableSurface } from '../../components/PressableSurface';
import { formatPhone } from '../../domain/phone';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { setColumnRole, type RosterMapping } from '../../roster';
import { createThemedStyles, SIZES, SPACING } from '../../theme';
import { ColumnRoleButton } from './ColumnRoleButton';
import { estimateColumnWidth, stretchWidths } from './columnWidths';
import { summarizeRow } from './summarizeRow';
import type { RosterReview } from './useRosterReview';

interface RosterPreviewProps {
  review: RosterReview;
  mapping: RosterMapping;
  onChangeMapping: (mapping: RosterMapping) => void;
  onEditRow: (rowNumber: number) => void;
}

const PREVIEW_ROW_COUNT = 20;
const ROW_NUMBER_WIDTH = SPACING.xl;
/** The border of the card and the padding of a row, on both sides. */
const HORIZONTAL_INSET = 2 * (1 + SPACING.sm);
/** Reserves the width of the chevron in a role button. */
const CHEVRON_SPACE = '    ';

/** The first rows of the list, under a button for the role of each column. */
export function RosterPreview({
  review,
  mapping,
  onChangeMapping,
  onEditRow,
}: RosterPreviewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const rows = review.dataRows.slice(0, PREVIEW_ROW_COUNT);
  const invalidRowNumbers = review.invalidRows.slice(0, PREVIEW_ROW_COUNT).map(({ rowNumber }) => rowNumber);
  const phoneIndex = mapping.columns.findIndex(({ role }) => role === 'phone');
  const numberStyle = { width: ROW_NUMBER_WIDTH * fontScale };
  const widths = stretchWidths(
    mapping.columns.map(({ header, role }, index) =>
      estimateColumnWidth(
        [t(`roster.roles.${role}`) + CHEVRON_SPACE, header, ...rows.map(({ cells }) => cells[index])],
        fontScale,
      ),
    ),
    useContentWidth() - HORIZONTAL_INSET - numberStyle.width,
  );

  function renderCells(cells: string[], tone?: TextTone): ReactElement[] {
    return cells.map((cell, index) => (
      <AppText
        key={index}
        variant="detail"
        tone={tone}
        numberOfLines={1}
        style={[styles.cell, { width: widths[index] }]}
      >
        {index === phoneIndex ? formatPhone(cell) : cell}
      </AppText>
    ));
  }

  const headers = mapping.columns.map(({ header }) => header);
  const headerCells = renderCells(headers, 'secondary');
  return (
    <Card style={styles.card}>
      <ScrollView horizontal>
        <View>
          <View style={styles.line}>
            <View style={numberStyle} />
            {mapping.columns.map((column, index) => (
              <ColumnRoleButton
                key={index}
                column={column}
                width={widths[index]}
                onChange={(role) => onChangeMapping(setColumnRole(mapping, index, role))}
              />
            ))}
          </View>
          <View style={[styles.line, styles.headers]}>
            <View style={numberStyle} />
            {headerCells}
          </View>
          {rows.map((row) => (
            <PressableSurface
              key={row.rowNumber}
              aria-label={t('roster.columns.setting', {
                name: t('roster.rows.row', { number: row.rowNumber }),
                value: summarizeRow(row),
              })}
              onPress={() => onEditRow(row.rowNumber)}
              style={[
                styles.line,
                styles.row,
                invalidRowNumbers.includes(row.rowNumber) && styles.invalidRow,
              ]}
            >
              <AppText variant="caption" tone="secondary" isCentered numberOfLines={1} style={numberStyle}>
                {row.rowNumber}
              </AppText>
              {renderCells(row.cells)}
            </PressableSurface>
          ))}
        </View>
      </ScrollView>
      <AppText variant="caption" tone="secondary" isCentered style={styles.caption}>
        {review.dataRows.length > rows.length
          ? t('roster.columns.showingFirst', { number: rows.length })
          : t('roster.columns.tapToEdit')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  headers: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: { minHeight: SIZES.touchTarget, borderTopWidth: 1, borderColor: colors.divider },
  invalidRow: { backgroundColor: colors.status.danger.tint },
  cell: { paddingStart: SPACING.md },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
