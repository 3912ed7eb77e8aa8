import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import { AppTextInput } from './AppTextInput';

const DIGIT_WIDTH = 17;
/** Aligns steppers with different limits in one column. */
const MIN_DIGIT_COUNT = 3;

/** Text being typed, which can differ from the value reported for it: "" or "0". */
interface Draft {
  text: string;
  reportedValue: number;
  /** The value before typing began, which an emptied field returns to. */
  initialValue: number;
}

interface StepperInputProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function StepperInput({
  label,
  value,
  min,
  max,
  onChange,
}: StepperInputProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale(typography.value.maxFontScale);
  const [isFocused, setIsFocused] = useState(false);
  const [draft, setDraft] = useState<Draft | null>(null);
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(max).length);

  if (draft && draft.reportedValue !== value) {
    setDraft(null);
  }

  function handleChangeText(typedText: string): void {
    // NFKC converts the full-width digits of Japanese keyboards.
    const digits = typedText.normalize('NFKC').trim();
    if (!/^\d*$/.test(digits)) {
      return;
    }
    const text = Number(digits) > max ? String(max) : digits;
    const initialValue = draft?.initialValue ?? value;
    const reportedValue =
      text === '' ? initialValue : Math.max(min, Number(text));
    setDraft({ text, reportedValue, initialValue });
    onChange(reportedValue);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setDraft(null);
  }

  return (
    <AppTextInput
      aria-label={label}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      textOptions={{ variant: 'value', isFigure: true }}
      value={draft?.text ?? String(value)}
      placeholder={String(value)}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        styles.input,
        { width: digitCount * DIGIT_WIDTH * fontScale + spacing.md },
        isFocused && { backgroundColor: colors.raised },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center', borderRadius: radii.control },
});
