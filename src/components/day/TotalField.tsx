import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_DAILY_REPS } from '../../domain/repEvent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { StepperButton } from '../common/StepperButton';

interface TotalFieldProps {
  label: string;
  text: string;
  /** The number that the buttons step from. */
  total: number;
  /** Shown below the field unless there is an error. */
  hint?: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Unlike `Stepper`, it keeps typed text that is out of range, so that the error can explain it. */
export function TotalField({
  label,
  text,
  total,
  hint,
  errorMessage,
  onChangeText,
  onSubmit,
}: TotalFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentFill : colors.outline;
  useAnnouncement(errorMessage);

  function applyStep(step: number): void {
    onChangeText(String(Math.min(MAX_DAILY_REPS, total + step)));
  }

  return (
    <View style={styles.field}>
      <AppText
        variant="label"
        tone="textSecondary"
        align="center"
        maxFontScale={1.5}
        aria-hidden
      >
        {label}
      </AppText>
      <View style={styles.controls}>
        <StepperButton
          icon={Minus}
          label={t('common.decrease', { label })}
          variant="secondary"
          isDisabled={total <= 0}
          onStep={() => applyStep(-1)}
        />
        <AppTextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          textOptions={{ variant: 'display', isFigure: true }}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { borderColor: errorMessage ? colors.danger : validBorderColor },
          ]}
        />
        <StepperButton
          icon={Plus}
          label={t('common.increase', { label })}
          variant="tint"
          isDisabled={total >= MAX_DAILY_REPS}
          onStep={() => applyStep(1)}
        />
      </View>
      <AppText
        variant="caption"
        tone={errorMessage ? 'danger' : 'textSecondary'}
        role={errorMessage ? 'alert' : undefined}
        align="center"
        maxFontScale={1.5}
      >
        {errorMessage ?? hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  input: {
    flex: 1,
    maxWidth: 180,
    minHeight: 64,
    borderRadius: radii.button,
    borderWidth: 1,
    textAlign: 'center',
  },
});
