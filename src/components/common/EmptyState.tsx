import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Button } from './Button';
import { HeroCard } from './HeroCard';

interface EmptyStateProps {
  artwork: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  /** A small line under the action. */
  footnote?: string;
  /** Draws the state on a hero card. */
  isHero?: boolean;
}

/** Fills its parent's free space. Put it in a `ScrollContent`, so that large text can scroll. */
export function EmptyState({
  artwork,
  title,
  message,
  action,
  footnote,
  isHero = false,
}: EmptyStateProps): ReactElement {
  const { isCompact, isCompactLandscape } = useLayout();
  const Container = isHero ? HeroCard : View;
  const secondaryTone = isHero ? 'heroTextSecondary' : 'textSecondary';
  return (
    <Container
      style={[
        styles.container,
        isCompact && styles.compact,
        isCompactLandscape && styles.row,
      ]}
    >
      {artwork ? <View aria-hidden>{artwork}</View> : null}
      <View style={styles.column}>
        <AppText
          variant={isHero ? 'value' : 'heading'}
          role="heading"
          maxFontScale={1.3}
          align="center"
        >
          {title}
        </AppText>

        <AppText
          weight="medium"
          maxFontScale={1.6}
          tone={secondaryTone}
          align="center"
        >
          {message}
        </AppText>

        {action && (
          <Button
            {...action}
            style={isCompact ? styles.compactAction : styles.action}
          />
        )}
        {footnote ? (
          <AppText
            variant="caption"
            maxFontScale={1.6}
            tone={secondaryTone}
            align="center"
          >
            {footnote}
          </AppText>
        ) : null}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.counterCard,
  },
  compact: { padding: spacing.md },
  row: {
    flexDirection: 'row',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  column: { flexShrink: 1, gap: spacing.sm, width: '100%', maxWidth: 360 },
  action: { marginTop: spacing.xl, marginBottom: 6 },
  compactAction: { marginTop: spacing.sm },
});
