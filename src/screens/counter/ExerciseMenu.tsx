import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../components/common/MenuSheet';
import type { NamedExercise } from '../../data/resolveExercise';
import { useStores } from '../../hooks/useStores';
import { CorrectTotalSheet } from '../day/CorrectTotalSheet';

interface ExerciseMenuProps {
  exercise: NamedExercise;
  extraItems: readonly MenuItem[];
  isVisible: boolean;
  onClose: () => void;
}

/** The menu items that the Counter and a Home card share, followed by `extraItems`. */
export function ExerciseMenu({
  exercise,
  extraItems,
  isVisible,
  onClose,
}: ExerciseMenuProps): ReactElement {
  const { id: exerciseId } = exercise;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activityStore } = useStores();
  // The date is fixed when the sheet opens, so that midnight cannot redirect a typed total.
  const [correction, setCorrection] = useState({
    isVisible: false,
    localDate: activityStore.getState().today.localDate,
  });

  const items: MenuItem[] = [
    {
      label: t('home.menu.editGoal'),
      icon: Target,
      onPress: () => navigation.navigate('GoalEdit', { exerciseId }),
    },
    {
      label: t('home.menu.correctTotal'),
      icon: Pencil,
      onPress: () =>
        setCorrection({
          isVisible: true,
          localDate: activityStore.getState().today.localDate,
        }),
    },
  ];
  if (!exercise.isCustom) {
    items.push({
      label: t('home.menu.howTo'),
      icon: BookOpen,
      onPress: () => navigation.navigate('HowTo', { exerciseId }),
    });
  }

  return (
    <>
      <MenuSheet
        title={exercise.name}
        items={[...items, ...extraItems]}
        isVisible={isVisible}
        onClose={onClose}
      />
      <CorrectTotalSheet
        {...correction}
        exerciseId={exerciseId}
        onClose={() => setCorrection({ ...correction, isVisible: false })}
      />
    </>
  );
}
