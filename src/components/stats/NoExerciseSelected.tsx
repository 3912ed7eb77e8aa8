import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { StatsArtwork } from './StatsArtwork';

export function NoExerciseSelected(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <EmptyState
        isHero
        artwork={<StatsArtwork />}
        title={t('stats.noSelection.title')}
        message={t('stats.noSelection.message')}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
