import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Keeps a screen's main buttons visible below its `ScrollContent` and above the keyboard. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
