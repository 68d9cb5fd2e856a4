import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { createThemedStyles, MAX_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY, useColors } from '../theme';
import { AppText } from './AppText';
import { FocusedInputContext } from './FormScrollView';

interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** A button of one touch target, inside the end of the field. */
  trailing?: ReactNode;
  /** Stops a multiline input from growing with its text. */
  inputHeight?: number;
}

/** Puts a label above any control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const note = error || hint;
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="detail"
          tone={error ? 'danger' : 'secondary'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the box of a text field, for controls that look like one. */
export function useFieldBoxStyle(): ViewStyle {
  return useStyles().box;
}

export function TextField({
  label,
  hint,
  error,
  style,
  ref,
  trailing,
  inputHeight,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { direction } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const reportFocus = useContext(FocusedInputContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.placeholderText}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocus?.(inputRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            reportFocus?.(null);
            onBlur?.(event);
          }}
          style={[
            styles.box,
            styles.input,
            { textAlign: direction === 'rtl' ? 'right' : 'left' },
            inputProps.multiline && styles.multiline,
            inputHeight !== undefined && { minHeight: SIZES.control, height: inputHeight },
            Boolean(trailing) && styles.inputBesideTrailing,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { gap: 6 },
  box: {
    minHeight: SIZES.control,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  input: { paddingVertical: SPACING.md, fontSize: TYPOGRAPHY.body.fontSize, color: colors.text },
  multiline: { minHeight: 2 * SIZES.control, textAlignVertical: 'top' },
  inputBesideTrailing: { paddingEnd: SIZES.control },
  trailing: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
  focused: {
    borderColor: colors.accentText,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.accentText,
  },
  invalid: { borderColor: colors.status.danger.text, outlineColor: colors.status.danger.text },
}));
