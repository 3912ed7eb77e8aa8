import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Gives the label to screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  /** Shown as "8 / 40". It never truncates the text, which would break Korean and Japanese composition. */
  counter?: { length: number; maxLength: number };
  errorMessage?: string;
  /** Shown at the end of the field, such as a clear button. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  counter,
  errorMessage,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  // Without an icon, only the border identifies an empty field.
  const idleBorderColor = Icon ? colors.track : colors.outline;
  const validBorderColor = isFocused ? colors.accentFill : idleBorderColor;
  const borderColor = errorMessage ? colors.danger : validBorderColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText
          variant="label"
          tone="textSecondary"
          aria-hidden
          style={styles.note}
        >
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          !accessory && styles.endPadding,
          { backgroundColor: colors.card, borderColor },
        ]}
      >
        {Icon && <Icon color={colors.textSecondary} size={20} />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          {...inputProps}
          textOptions={{ fontSize: 16, maxFontScale: 1.6 }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {counter && (
          <AppText
            variant="caption"
            isFigure
            maxFontScale={1.3}
            tone={
              counter.length > counter.maxLength ? 'danger' : 'textSecondary'
            }
          >
            {t('common.ratio', {
              value: counter.length,
              total: counter.maxLength,
            })}
          </AppText>
        )}
        {accessory}
      </View>
      {errorMessage ? (
        <AppText
          variant="caption"
          tone="danger"
          role="alert"
          style={styles.note}
        >
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  endPadding: { paddingRight: spacing.lg },
  input: { flex: 1 },
  note: { paddingHorizontal: 2 },
});
