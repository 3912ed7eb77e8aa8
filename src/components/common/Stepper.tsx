import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { clampNumber } from '../../domain/numbers';
import { useFontScale } from '../../hooks/useFontScale';
import { sizes, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { StepperButton } from './StepperButton';
import { StepperInput } from './StepperInput';

/** With less room for the label, the controls wrap below it. */
const MIN_LABEL_WIDTH = 92;

interface StepperProps {
  label: string;
  value: number;
  /** Both limits are inclusive, non-negative integers. */
  min: number;
  max: number;
  /** Called with a value within the limits, also on each keystroke. */
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const increaseLabel = t('common.increase', { label });
  const decreaseLabel = t('common.decrease', { label });

  function applyStep(step: number): void {
    onChange(clampNumber(value + step, min, max));
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    applyStep(event.nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <View style={styles.stepper}>
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={[
          { name: 'increment', label: increaseLabel },
          { name: 'decrement', label: decreaseLabel },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
      >
        <AppText variant="name">{label}</AppText>
      </View>
      <View style={styles.controls}>
        <StepperButton
          icon={Minus}
          label={decreaseLabel}
          variant="secondary"
          isDisabled={value <= min}
          onStep={() => applyStep(-1)}
        />
        <StepperInput
          label={t('common.enterValue', { label })}
          value={value}
          min={min}
          max={max}
          onChange={onChange}
        />
        <StepperButton
          icon={Plus}
          label={increaseLabel}
          variant="tint"
          isDisabled={value >= max}
          onStep={() => applyStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
  },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.xs,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
  },
});
