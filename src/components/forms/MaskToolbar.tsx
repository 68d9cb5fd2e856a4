import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_MASK_COUNT } from '../../domain/limits';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';
import { Chip, ChipGroup } from '../Chip';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

interface MaskToolbarProps {
  maskCount: number;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  onAdd: () => void;
  onRemoveSelected: () => void;
}

export function MaskToolbar({
  maskCount,
  selectedIndex,
  onSelect,
  onAdd,
  onRemoveSelected,
}: MaskToolbarProps): ReactElement {
  const { t } = useTranslation();
  if (maskCount === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="add"
          aria-label={t('masks.add')}
          title={t('masks.add')}
          subtitle={t('masks.addHint')}
          trailing={null}
          onPress={onAdd}
        />
      </RowGroup>
    );
  }
  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>
        <ChipGroup>
          {maskCount < MAX_MASK_COUNT && <Chip icon="add" label={t('masks.add')} onPress={onAdd} />}
          {Array.from({ length: maskCount }, (_, index) => (
            <Chip
              key={index}
              label={t('masks.itemLabel', { number: index + 1 })}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          ))}
        </ChipGroup>
      </View>
      <IconButton
        icon="trash-outline"
        label={t('common.remove')}
        isDisabled={selectedIndex === null}
        onPress={onRemoveSelected}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  chips: { flex: 1 },
});
