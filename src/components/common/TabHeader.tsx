import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="label" tone="accent" maxFontScale={1.3}>
          {eyebrow}
        </AppText>
        <AppText variant="title" role="heading">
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
});
