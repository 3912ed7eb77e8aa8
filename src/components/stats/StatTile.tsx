import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import { AppText, type TextTone } from '../common/AppText';
import { Card } from '../common/Card';

interface StatTileProps {
  label: string;
  value: string;
  /** A unit or denominator, in small text after `value`. */
  suffix?: string;
  caption: string;
  tone?: TextTone;
}

/** Goes inside `StatGrid`. */
export function StatTile({
  label,
  value,
  suffix,
  caption,
  tone,
}: StatTileProps): ReactElement {
  const { isLargeText } = useLayout();
  const suffixText = suffix ? ` ${suffix}` : '';
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}, ${value}${suffixText}, ${caption}`}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      <AppText variant="label" tone="textSecondary">
        {label}
      </AppText>
      <AppText variant="value" tone={tone}>
        {value}
        <AppText variant="caption" tone="textSecondary">
          {suffixText}
        </AppText>
      </AppText>
      <AppText variant="caption" tone="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
});
