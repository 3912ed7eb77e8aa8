import type { ViewStyle } from 'react-native';
import type { ThemeColors } from '../../theme/colors';
import { blendColors } from '../../theme/tint';

const TINT_OPACITY = 0.28;

export type DayAppearance = 'filled' | 'tinted' | 'muted' | 'dashed' | 'plain';

interface DayStyle {
  tileStyle: ViewStyle;
  contentColor: string;
}

export function getDayStyle(
  appearance: DayAppearance,
  colors: ThemeColors,
): DayStyle {
  switch (appearance) {
    case 'filled':
      return {
        tileStyle: { backgroundColor: colors.primary },
        contentColor: colors.onPrimary,
      };
    case 'tinted':
      return {
        tileStyle: {
          backgroundColor: blendColors(
            colors.primary,
            colors.card,
            TINT_OPACITY,
          ),
          borderColor: colors.accentFill,
          borderWidth: 1,
        },
        contentColor: colors.text,
      };
    case 'muted':
      return {
        tileStyle: { backgroundColor: colors.raised },
        contentColor: colors.textSecondary,
      };
    case 'dashed':
      return {
        tileStyle: {
          borderColor: colors.outline,
          borderStyle: 'dashed',
          borderWidth: 1,
        },
        contentColor: colors.textSecondary,
      };
    case 'plain':
      return { tileStyle: {}, contentColor: colors.text };
  }
}
