import Moon from 'lucide-react-native/icons/moon';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { SectionLabel } from '../../components/common/SectionLabel';
import { isGoalDue, type GoalRevision } from '../../domain/goal';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { spacing } from '../../theme/spacing';
import { RestDaysSheet } from '../day/RestDaysSheet';
import { HomeQuoteBoard } from '../quotes/HomeQuoteBoard';
import { HomeCardMenu } from './HomeCardMenu';
import { HomeExerciseCard } from './HomeExerciseCard';
import { HomeHeader } from './HomeHeader';
import { MissedDaysPrompt } from './MissedDaysPrompt';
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
  const [isRestSheetVisible, setIsRestSheetVisible] = useState(false);
  const handleOpenRestDays = (): void => setIsRestSheetVisible(true);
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
        // Small batches keep each render short, because a card has an animated bar per set.
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              <HomeHeader hasActions />
            </View>
            <View style={styles.summary}>
              <TodaySummary />
              <MissedDaysPrompt onPress={handleOpenRestDays} />
              <HomeQuoteBoard />
            </View>
          </>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.item}>
            <SectionLabel label={section.title} />
          </View>
        )}
        renderItem={({ item: goal, section }) => (
          <View style={styles.item}>
            <HomeExerciseCard
              goal={goal}
              isDue={section.key === 'due'}
              isSelected={goal.exerciseId === selectedExerciseId}
              onOpen={onOpenExercise}
              onOpenMenu={handleOpenMenu}
            />
          </View>
        )}
        ListFooterComponent={
          <Button
            variant="secondaryText"
            size="medium"
            icon={Moon}
            label={t('home.restDays')}
            onPress={handleOpenRestDays}
          />
        }
        ListFooterComponentStyle={styles.item}
      />
      <RestDaysSheet
        isVisible={isRestSheetVisible}
        onClose={() => setIsRestSheetVisible(false)}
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
