import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipScroller } from '../../components/Chip';
import { SwitchRow } from '../../components/ChoiceRows';
import { useTranslation } from '../../hooks/useTranslation';
import {
  DELIMITERS,
  findHeaderRowNumber,
  hasColumnRole,
  HEADER_SEARCH_ROW_COUNT,
  suggestRosterMapping,
  type RosterMapping,
  type RosterTable,
  type TableOptions,
} from '../../roster';
import { SettingChip } from './SettingChip';
import { summarizeRow } from './summarizeRow';

interface TableSettingsProps {
  table: RosterTable;
  mapping: RosterMapping;
  onChangeMapping: (mapping: RosterMapping) => void;
  onChangeOptions: (options: TableOptions) => void;
}

const NAME_ORDERS = ['firstNameFirst', 'lastNameFirst'] as const;

/** The header switch, and a chip for each other setting that applies to this table. */
export function TableSettings({
  table,
  mapping,
  onChangeMapping,
  onChangeOptions,
}: TableSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { headerRowNumber } = mapping;
  const headerOptions = table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => ({
    value: row.rowNumber,
    title: t('roster.rows.row', { number: row.rowNumber }),
    subtitle: summarizeRow(row),
  }));
  const isNameJoined = hasColumnRole(mapping, 'firstName') && hasColumnRole(mapping, 'lastName');
  const nameOrder = mapping.isLastNameFirst ? 'lastNameFirst' : 'firstNameFirst';

  function toggleHeader(hasHeader: boolean): void {
    const rowNumber = hasHeader ? (findHeaderRowNumber(table) ?? table.rows[0]?.rowNumber) : null;
    onChangeMapping(suggestRosterMapping(table, rowNumber));
  }

  return (
    <View>
      <SwitchRow
        title={
          headerRowNumber && headerRowNumber > 1
            ? t('roster.columns.rowIsHeader', { number: headerRowNumber })
            : t('roster.columns.firstRowIsHeader')
        }
        isChecked={headerRowNumber !== null}
        onChange={toggleHeader}
      />
      <ChipScroller>
        {table.sheetName !== null && table.sheetNames.length > 1 && (
          <SettingChip
            icon="albums-outline"
            title={t('roster.columns.sheet')}
            options={table.sheetNames.map((name) => ({ value: name, title: name }))}
            value={table.sheetName}
            onChange={(sheetName) => onChangeOptions({ sheetName })}
          />
        )}
        {headerRowNumber !== null && (
          <SettingChip
            icon="reorder-three-outline"
            title={t('roster.columns.headerRow')}
            options={headerOptions}
            value={headerRowNumber}
            onChange={(rowNumber) => onChangeMapping(suggestRosterMapping(table, rowNumber))}
          />
        )}
        {table.delimiter && (
          <SettingChip
            icon="cut-outline"
            title={t('roster.columns.delimiter')}
            options={DELIMITERS.map((value) => ({ value, title: t(`roster.delimiters.${value}`) }))}
            value={table.delimiter}
            onChange={(delimiter) => onChangeOptions({ delimiter })}
          />
        )}
        {isNameJoined && (
          <SettingChip
            icon="swap-horizontal-outline"
            title={t('roster.columns.nameOrder')}
            options={NAME_ORDERS.map((value) => ({ value, title: t(`roster.columns.${value}`) }))}
            value={nameOrder}
            onChange={(order) => onChangeMapping({ ...mapping, isLastNameFirst: order === 'lastNameFirst' })}
          />
        )}
      </ChipScroller>
    </View>
  );
}
