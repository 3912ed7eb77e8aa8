import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';
import { getHitSlop, sizes, spacing } from '../../theme/spacing';
import { Card } from '../common/Card';

interface QuoteBoardProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

export function QuoteBoard({
  label,
  onPress,
  children,
}: QuoteBoardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      aria-label={label}
      hitSlop={getHitSlop(sizes.control)}
      onPress={onPress}
      style={styles.board}
    >
      <Quote color={colors.accent} size={16} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  board: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
});
