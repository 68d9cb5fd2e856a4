import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableSurface } from '../../../components/PressableSurface';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { useTranslation } from '../../../hooks/useTranslation';
import { createThemedStyles, RADII, SPACING } from '../../../theme';

interface OptionStripProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
  /** The width of what `renderOption` returns. */
  optionWidth: number;
  optionRadius?: number;
  renderOption: (option: Option) => ReactNode;
  /** An option for which this returns nothing is named by `label` and its number. */
  getOptionLabel?: (option: Option) => string | undefined;
}

/** The selection ring and the gap inside it. */
const RING_INSET = SPACING.xs;

/** A list that cannot scroll must start at 0, or FlatList never renders the earlier items. */
function getInitialIndex(selectedIndex: number, optionCount: number, visibleCount: number): number {
  if (optionCount <= visibleCount) return 0;
  const leadingCount = visibleCount > 2 ? 1 : 0;
  return Math.max(0, selectedIndex - leadingCount);
}

/** A virtualized row of pictures to choose from, inside a Card. It opens at the chosen one. */
export function OptionStrip<Option>({
  label,
  options,
  value,
  onChange,
  optionWidth,
  optionRadius = RADII.page,
  renderOption,
  getOptionLabel,
}: OptionStripProps<Option>): ReactElement {
  const styles = useStyles();
  const { t, direction } = useTranslation();
  const itemWidth = optionWidth + 2 * RING_INSET;
  const visibleCount = Math.ceil(useContentWidth() / itemWidth);
  const [initialIndex] = useState(() =>
    getInitialIndex(options.indexOf(value), options.length, visibleCount),
  );
  return (
    <View role="radiogroup" style={styles.strip}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <FlatList
        horizontal
        inverted={direction === 'rtl'}
        showsHorizontalScrollIndicator={false}
        data={options}
        keyExtractor={String}
        getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
        initialScrollIndex={initialIndex}
        initialNumToRender={visibleCount}
        maxToRenderPerBatch={visibleCount}
        windowSize={3}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item, index }) => (
          <PressableSurface
            role="radio"
            aria-checked={item === value}
            aria-label={getOptionLabel?.(item) ?? t('editor.option', { label, number: index + 1 })}
            onPress={() => onChange(item)}
            style={[
              styles.ring,
              { width: itemWidth, borderRadius: optionRadius + RING_INSET },
              item === value && styles.selectedRing,
            ]}
          >
            {renderOption(item)}
          </PressableSurface>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: SPACING.xs },
  // FlatList computes offsets from I18nManager.isRTL, which stays false when the app mirrors its views.
  // So the list keeps this direction, and `inverted` mirrors it.
  list: { direction: 'ltr', marginHorizontal: -SPACING.lg },
  listContent: { paddingHorizontal: SPACING.lg - RING_INSET },
  ring: { padding: RING_INSET / 2, borderWidth: RING_INSET / 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accentText },
}));
