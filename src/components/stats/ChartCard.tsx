import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface ChartCardProps {
  label: string;
  /** What the chart shows, in one sentence. */
  headline: string;
  children: ReactNode;
}

export function ChartCard({
  label,
  headline,
  children,
}: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="label" tone="textSecondary" role="heading">
        {label}
      </AppText>
      <AppText variant="name" maxFontScale={1.6}>
        {headline}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
