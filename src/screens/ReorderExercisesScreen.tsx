import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailHeader } from '../components/common/DetailHeader';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { ReorderRow } from '../components/home/ReorderRow';
import { useActiveGoals } from '../hooks/useActiveGoals';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useExerciseResolver } from '../hooks/useExerciseResolver';
import { useLayout } from '../hooks/useLayout';
import { useStores } from '../hooks/useStores';
import type { RootScreenProps } from '../navigation/routes';

function moveExercise(
  exerciseIds: readonly string[],
  exerciseId: string,
  targetIndex: number,
): string[] {
  const otherIds = exerciseIds.filter(id => id !== exerciseId);
  return [
    ...otherIds.slice(0, targetIndex),
    exerciseId,
    ...otherIds.slice(targetIndex),
  ];
}

export function ReorderExercisesScreen({
  navigation,
}: RootScreenProps<'ReorderExercises'>): ReactElement {
  const { t } = useTranslation();
  const { exerciseStore } = useStores();
  const resolveExercise = useExerciseResolver();
  const rowHeight = useLayout().isLargeText ? 112 : 74;
  const exerciseIds = useActiveGoals().map(goal => goal.exerciseId);
  const [drag, setDrag] = useState<{
    exerciseId: string;
    targetIndex: number;
  } | null>(null);
  const [announcement, setAnnouncement] = useState<string>();
  const displayedIds = drag
    ? moveExercise(exerciseIds, drag.exerciseId, drag.targetIndex)
    : exerciseIds;
  useAnnouncement(announcement);

  function handleMove(exerciseId: string, targetIndex: number): void {
    exerciseStore
      .getState()
      .setExerciseOrder(moveExercise(exerciseIds, exerciseId, targetIndex));
    setDrag(null);
    setAnnouncement(
      t('home.reorder.moved', {
        name: resolveExercise(exerciseId).name,
        position: targetIndex + 1,
        total: exerciseIds.length,
      }),
    );
  }

  return (
    <Screen hasReadableWidth hasEdgeToEdgeScroll>
      <DetailHeader
        title={t('home.reorder.title')}
        subtitle={t('home.reorder.hint')}
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <View style={{ height: exerciseIds.length * rowHeight }}>
          {exerciseIds.map((exerciseId, index) => (
            <ReorderRow
              key={exerciseId}
              exercise={resolveExercise(exerciseId)}
              index={index}
              displayedIndex={displayedIds.indexOf(exerciseId)}
              lastIndex={exerciseIds.length - 1}
              rowHeight={rowHeight}
              isDragging={drag?.exerciseId === exerciseId}
              onDrag={targetIndex => setDrag({ exerciseId, targetIndex })}
              onMove={targetIndex => handleMove(exerciseId, targetIndex)}
            />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}
