import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {
  createStyles,
  FONT_FAMILY,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../../theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Icon, type IconName} from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors, colorScheme} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          // iOS leaves a scrollable multiline input behind the keyboard.
          scrollEnabled={false}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: {gap: SPACING.sm},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: colors.problem, outlineColor: colors.problem},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 15,
    color: colors.text,
  },
  multiline: {
    minHeight: 88,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));
