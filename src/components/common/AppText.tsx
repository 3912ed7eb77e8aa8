import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useTheme } from '../../hooks/useTheme';
import type { TextOptions } from '../../theme/typography';

export type TextTone =
  | 'text'
  | 'textSecondary'
  | 'accent'
  | 'streak'
  | 'record'
  | 'danger'
  | 'heroTextSecondary'
  | 'heroAccent';

interface AppTextProps
  extends
    TextOptions,
    Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  tone?: TextTone;
  /** Replaces `tone`, for a category or gradient colour. */
  color?: string;
  align?: 'center';
}

/** Set size and weight through the props: in `style` they bypass font scaling and the font choice. */
export function AppText({
  variant,
  weight,
  fontSize,
  isFigure,
  maxFontScale,
  tone = 'text',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle({
    variant,
    weight,
    fontSize,
    isFigure,
    maxFontScale,
  });
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      allowFontScaling={false}
      style={[
        textStyle,
        { color: color ?? colors[tone], textAlign: align },
        style,
      ]}
    />
  );
}
