import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';

interface SectionLabelProps {
  label: string;
  /** Shown at the end of the row, such as a count. */
  detail?: string;
}

export function SectionLabel({
  label,
  detail,
}: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant="label"
        tone="textSecondary"
        role="heading"
        style={styles.label}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" tone="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: 6,
    paddingHorizontal: 2,
  },
  label: { flexShrink: 1 },
});
