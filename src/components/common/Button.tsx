import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { getHitSlop, sizes, spacing } from '../../theme/spacing';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import {
  getControlColors,
  getDisabledColors,
  type ControlVariant,
} from './controlColors';

const SIZE_METRICS = {
  small: {
    minHeight: 36,
    borderRadius: radii.pill,
    labelSize: 13,
    iconSize: 16,
  },
  medium: {
    minHeight: 48,
    borderRadius: radii.control,
    labelSize: 15,
    iconSize: 18,
  },
  large: {
    minHeight: 56,
    borderRadius: radii.button,
    labelSize: 17,
    iconSize: 20,
  },
  extraLarge: {
    minHeight: 72,
    borderRadius: radii.sheet,
    labelSize: 20,
    iconSize: 22,
  },
};

interface ButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  size?: keyof typeof SIZE_METRICS;
  icon?: LucideIcon;
  /** Replaces the label size that `size` gives. */
  fontSize?: number;
  /** The label is a figure, such as "+5". */
  isFigure?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  fontSize,
  isFigure,
  isDisabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isCompact, isLargeText } = useLayout();
  const { backgroundColor, borderColor, contentColor } = isDisabled
    ? getDisabledColors(variant, colors)
    : getControlColors(variant, colors);
  const { minHeight, borderRadius, labelSize, iconSize } = SIZE_METRICS[size];
  // Large text in a small window needs the icon's width.
  const Icon = isCompact && isLargeText ? undefined : icon;
  return (
    <AppPressable
      hitSlop={getHitSlop(minHeight)}
      {...pressableProps}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor, borderColor, minHeight, borderRadius },
        borderColor !== undefined && styles.outlined,
        style,
      ]}
    >
      {Icon && <Icon color={contentColor} size={iconSize} />}
      <AppText
        variant="button"
        fontSize={fontSize ?? labelSize}
        isFigure={isFigure}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    // A disabled button changes colour instead of fading, so that its label stays readable.
    opacity: 1,
  },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
