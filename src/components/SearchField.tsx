import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../domain/limits';
import { useTranslation } from '../hooks/useTranslation';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, autoFocus, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t, direction } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholderText}
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { textAlign: direction === 'rtl' ? 'right' : 'left' }]}
      />
      {value !== '' && (
        <PressableSurface
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={20} tone="secondary" />
        </PressableSurface>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginEnd: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
