import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { GRADIENT_ANGLE } from '../../theme/gradients';
import { Card } from './Card';

interface HeroCardProps extends ViewProps {
  /** Replaces the theme's `heroGradient`. */
  gradient?: readonly string[];
}

/** Text on it takes the tones `text`, `heroTextSecondary` and `heroAccent`. */
export function HeroCard({
  gradient,
  style,
  children,
  ...viewProps
}: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  const { GradientView } = useServices();
  return (
    <Card
      {...viewProps}
      style={[styles.card, { borderColor: colors.heroBorder }, style]}
    >
      <GradientView
        colors={gradient ?? colors.heroGradient}
        angle={GRADIENT_ANGLE}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
