import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/common/SectionLabel';
import { isGoalDue, type GoalRevision } from '../../domain/goal';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { spacing } from '../../theme/spacing';
import { HomeQuoteBoard } from '../quotes/HomeQuoteBoard';
import { HomeCardMenu } from './HomeCardMenu';
import { HomeExerciseCard } from './HomeExerciseCard';
import { HomeHeader } from './HomeHeader';
import { RestDaysButton } from './RestDaysButton';
import { TodaySummary } from './TodaySummary';

interface HomeListProps {
  goals: readonly GoalRevision[];
  selectedExerciseId: string | undefined;
  onOpenExercise: (exerciseId: string) => void;
}

export function HomeList({
  goals,
  selectedExerciseId,
  onOpenExercise,
}: HomeListProps): ReactElement {
  const { t } = useTranslation();
  const weekday = useStoreValue(
    useStores().activityStore,
    state => state.today.weekday,
  );
  const [menu, setMenu] = useState<{
    exerciseId: string;
    isVisible: boolean;
  } | null>(null);
  const handleOpenMenu = useCallback(
    (exerciseId: string) => setMenu({ exerciseId, isVisible: true }),
    [],
  );
  const sections = [
    {
      key: 'due',
      title: t('home.exercises'),
      data: goals.filter(goal => isGoalDue(goal, weekday)),
    },
    {
      key: 'notDue',
      title: t('home.notScheduled'),
      data: goals.filter(goal => !isGoalDue(goal, weekday)),
    },
  ].filter(section => section.data.length > 0);

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={goal => goal.exerciseId}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              <HomeHeader hasActions />
            </View>
            <View style={styles.summary}>
              <TodaySummary />
              <HomeQuoteBoard />
            </View>
          </>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.item}>
            <SectionLabel label={section.title} />
          </View>
        )}
        renderItem={({ item: goal }) => (
          <View style={styles.item}>
            <HomeExerciseCard
              goal={goal}
              isSelected={goal.exerciseId === selectedExerciseId}
              onOpen={onOpenExercise}
              onOpenMenu={handleOpenMenu}
            />
          </View>
        )}
        ListFooterComponent={<RestDaysButton />}
        ListFooterComponentStyle={styles.item}
      />
      {menu && (
        <HomeCardMenu
          {...menu}
          canReorder={goals.length > 1}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  // The header brings its own gutter.
  header: { marginHorizontal: -spacing.gutter },
  summary: { gap: spacing.cardGap },
  item: { marginTop: spacing.cardGap },
});
