import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';

const LIST_CONTENT_WIDTH = 400;
export const LIST_PANE_SIZE = {
  width: LIST_CONTENT_WIDTH + 2 * spacing.gutter,
  maxWidth: '48%',
} as const;

interface TwoPaneProps {
  list: ReactNode;
  /** Rendered only when the window has room for two panes. */
  detail: ReactNode;
}

/** Goes inside `Screen`. The list stays mounted when the pane count changes. */
export function TwoPane({ list, detail }: TwoPaneProps): ReactElement {
  const { isTwoPane } = useLayout();
  return (
    <View style={[styles.panes, isTwoPane && styles.inset]}>
      <View style={isTwoPane ? LIST_PANE_SIZE : styles.pane}>{list}</View>
      {isTwoPane && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  inset: { paddingHorizontal: spacing.sm },
  pane: { flex: 1 },
});
