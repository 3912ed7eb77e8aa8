import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme/spacing';
import type { TextOptions } from '../../theme/typography';

interface AppTextInputProps extends TextInputProps {
  textOptions: TextOptions;
  ref?: Ref<TextInput>;
}

/** An unframed, single-line input in the app's font and colours. Its parent shows the focus. */
export function AppTextInput({
  textOptions,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const textStyle = useTextStyle(textOptions);
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentFill}
      disableFullscreenUI
      {...inputProps}
      allowFontScaling={false}
      style={[
        styles.input,
        // A line height moves single-line text off centre on iOS.
        { ...textStyle, lineHeight: undefined, color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
