import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useRemoveExercise } from '../../hooks/useRemoveExercise';
import { ExerciseMenu } from '../counter/ExerciseMenu';

interface HomeCardMenuProps {
  exerciseId: string;
  canReorder: boolean;
  isVisible: boolean;
  onClose: () => void;
}

export function HomeCardMenu({
  exerciseId,
  canReorder,
  ...menuProps
}: HomeCardMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exercise = useExerciseResolver()(exerciseId);
  const removeExercise = useRemoveExercise();
  return (
    <ExerciseMenu
      {...menuProps}
      exercise={exercise}
      extraItems={[
        {
          label: t('home.menu.stats'),
          icon: ChartColumn,
          onPress: () => navigation.navigate('ExerciseStats', { exerciseId }),
        },
        {
          label: t('home.reorder.title'),
          icon: ArrowUpDown,
          isDisabled: !canReorder,
          onPress: () => navigation.navigate('ReorderExercises'),
        },
        {
          label: t('home.menu.remove'),
          icon: CircleMinus,
          isDestructive: true,
          onPress: () => removeExercise(exercise),
        },
      ]}
    />
  );
}
