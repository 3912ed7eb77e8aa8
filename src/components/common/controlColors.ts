import type { ThemeColors } from '../../theme/colors';
import { getTint } from '../../theme/tint';

export type ControlVariant =
  | 'primary'
  | 'secondary'
  | 'tint'
  | 'danger'
  | 'text'
  | 'dangerText'
  | 'secondaryText';

interface ControlColors {
  backgroundColor?: string;
  contentColor: string;
  /** Outlines a fill that is close to the screen's background. */
  borderColor?: string;
}

export function getControlColors(
  variant: ControlVariant,
  colors: ThemeColors,
): ControlColors {
  switch (variant) {
    case 'primary':
      return {
        backgroundColor: colors.primary,
        contentColor: colors.onPrimary,
      };
    case 'secondary':
      return {
        backgroundColor: colors.raised,
        contentColor: colors.text,
        borderColor: colors.track,
      };
    case 'tint':
      return {
        backgroundColor: getTint(colors.accent, colors.card),
        contentColor: colors.accent,
      };
    case 'danger':
      return {
        backgroundColor: getTint(colors.danger, colors.card),
        contentColor: colors.danger,
      };
    case 'text':
      return { contentColor: colors.accent };
    case 'dangerText':
      return { contentColor: colors.danger };
    case 'secondaryText':
      return { contentColor: colors.textSecondary };
  }
}

export function getDisabledColors(
  variant: ControlVariant,
  colors: ThemeColors,
): ControlColors {
  const { backgroundColor } = getControlColors(variant, colors);
  return {
    backgroundColor: backgroundColor ? colors.raised : undefined,
    contentColor: colors.textSecondary,
  };
}
