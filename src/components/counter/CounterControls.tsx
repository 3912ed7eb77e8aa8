import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';

interface CounterControlsProps {
  card: ReactNode;
  areButtonsEnabled: boolean;
  /** The buttons: below the card, or beside it on a phone in landscape. */
  children: ReactNode;
}

export function CounterControls({
  card,
  areButtonsEnabled,
  children,
}: CounterControlsProps): ReactElement {
  const { isLandscape, isTwoPane } = useLayout();
  const isBeside = isLandscape && !isTwoPane;
  return (
    <View style={[styles.container, isBeside && styles.row]}>
      {card}
      <View
        style={[
          isBeside ? styles.buttonColumn : styles.row,
          styles.buttons,
          !areButtonsEnabled && styles.inert,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row' },
  buttonColumn: { width: 148 },
  buttons: { gap: spacing.cardGap },
  inert: { pointerEvents: 'box-only' },
});
