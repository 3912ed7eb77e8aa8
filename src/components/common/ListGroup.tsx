import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { Card } from './Card';
import { DividedList } from './DividedList';
import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  /** A section label above the card. */
  label?: string;
  /** Rows. A divider separates direct children. */
  children: ReactNode;
}

export function ListGroup({ label, children }: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {label ? <SectionLabel label={label} /> : null}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.cardGap },
  card: { paddingVertical: 0 },
});
