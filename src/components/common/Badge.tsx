import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { getTint } from '../../theme/tint';
import { AppText } from './AppText';

export const BADGE_HEIGHT = 34;

export interface BadgeProps {
  label: string;
  /** A text or category colour of the theme. Defaults to `accent`. */
  color?: string;
  icon?: LucideIcon;
  /** Uses `color` as the background instead of its tint. */
  isFilled?: boolean;
}

/** A static pill. `Chip` is the pressable one. */
export function Badge({
  label,
  color,
  icon: Icon,
  isFilled = false,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const baseColor = color ?? colors.accent;
  const backgroundColor = isFilled
    ? baseColor
    : getTint(baseColor, colors.card);
  const contentColor = isFilled ? colors.textInverse : baseColor;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {Icon && <Icon color={contentColor} size={15} />}
      <AppText
        variant="caption"
        weight="bold"
        maxFontScale={1.5}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: BADGE_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
