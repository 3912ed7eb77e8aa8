import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { HeaderActions } from './HeaderActions';

interface TabHeaderProps {
  /** The small line above the title. */
  eyebrow: string;
  title: string;
  /** They wrap below the title when the row is too narrow. */
  actions?: ReactNode;
}

export function TabHeader({
  eyebrow,
  title,
  actions,
}: TabHeaderProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="label"
          tone="accent"
          maxFontScale={1.3}
          style={isNarrow && styles.narrowEyebrow}
        >
          {eyebrow}
        </AppText>
        <AppText
          variant="title"
          role="heading"
          fontSize={isNarrow ? 23 : undefined}
        >
          {title}
        </AppText>
      </View>
      <HeaderActions>{actions}</HeaderActions>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  titles: { flexShrink: 1 },
  narrowEyebrow: { letterSpacing: 0.5 },
});
