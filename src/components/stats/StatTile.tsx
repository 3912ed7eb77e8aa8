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
  /** False when `value` contains a word. */
  isFigure?: boolean;
}

/** Goes inside `StatGrid`. */
export function StatTile({
  label,
  value,
  suffix,
  caption,
  tone,
  isFigure = true,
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
      <AppText variant="label" tone="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="value" tone={tone} isFigure={isFigure}>
        {value}
        <AppText variant="caption" tone="textSecondary" isFigure>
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
  // Tracked capitals are wide, and a wrapped label would misalign the row's figures.
  label: { marginRight: -spacing.cardGap },
  fullWidth: { flexBasis: '100%' },
});
