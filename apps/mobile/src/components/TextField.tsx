import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  FONTS,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TEXT_STYLES,
} from '../theme/tokens';
import { createStylesHook, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows the label above the field. Otherwise it is the default placeholder. */
  isLabelVisible?: boolean;
  /** A gray field without a border. */
  isFilled?: boolean;
  icon?: IconName;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelVisible,
  isFilled,
  icon,
  accessory,
  errorMessage,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      {isLabelVisible && (
        <AppText variant="labelStrong" color="textMuted" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          isFilled && styles.filled,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelVisible ? undefined : label}
          placeholderTextColor={colors.textMuted}
          // Android's default is the teal accent of the AppCompat theme.
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            !accessory && styles.inputWithoutAccessory,
            inputProps.multiline && styles.multilineInput,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: SPACING.sm },
  field: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  filled: { minHeight: MIN_TOUCH_SIZE, borderColor: colors.surface, backgroundColor: colors.surface },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    // The field's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.sans,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  inputWithoutAccessory: { paddingRight: SPACING.md },
  multilineInput: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
