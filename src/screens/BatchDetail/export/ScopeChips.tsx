import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import type { ExportScope } from '../../../domain/exportScope';
import { useTranslation } from '../../../hooks/useTranslation';
import { SIZES, SPACING } from '../../../theme';

interface ScopeChipsProps {
  scopes: ExportScope[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The list is virtualized, because a roster can have as many groups as rows. */
export function ScopeChips({ scopes, selectedIndex, onSelect }: ScopeChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      data={scopes}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: scope, index }) => (
        <Chip
          label={scope.kind === 'group' ? scope.group : t(`batchExport.scopes.${scope.kind}`)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SIZES.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter },
});
