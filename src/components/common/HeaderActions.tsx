import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';

interface HeaderActionsProps {
  children: ReactNode;
}

export function HeaderActions({
  children,
}: HeaderActionsProps): ReactElement | null {
  return children ? <View style={styles.actions}>{children}</View> : null;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
  },
});
