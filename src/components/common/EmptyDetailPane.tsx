import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

interface EmptyDetailPaneProps {
  artwork: ReactNode;
  title: string;
  message: string;
}

/** The `detail` of `TwoPane` while its list has no selection. */
export function EmptyDetailPane(props: EmptyDetailPaneProps): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <EmptyState isHero {...props} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
