import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import type { MenuItem } from '../../components/common/MenuSheet';
import type { NamedExercise } from '../../data/resolveExercise';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { CountGestureSheet } from './CountGestureSheet';
import { ExerciseMenu } from './ExerciseMenu';
import { formatRestTimerSetting, RestTimerSheet } from './RestTimerSheet';

interface CounterMenuProps {
  exercise: NamedExercise;
}

export function CounterMenu({ exercise }: CounterMenuProps): ReactElement {
  const { t } = useTranslation();
  const { countGesture, restTimerSeconds } = useStoreValue(
    useStores().settingsStore,
    state => state.settings,
  );
  const [visibleSheet, setVisibleSheet] = useState<
    'menu' | 'countGesture' | 'restTimer' | null
  >(null);
  const handleClose = (): void => setVisibleSheet(null);

  const countGestureItem: MenuItem = {
    label: t('counter.countWith'),
    value: t(`counter.gestures.${countGesture}.name`),
    icon: Pointer,
    onPress: () => setVisibleSheet('countGesture'),
  };
  const restTimerItem: MenuItem = {
    label: t('counter.restTimer'),
    value: formatRestTimerSetting(t, restTimerSeconds),
    icon: Hourglass,
    onPress: () => setVisibleSheet('restTimer'),
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        onPress={() => setVisibleSheet('menu')}
      />
      <ExerciseMenu
        exercise={exercise}
        extraItems={
          exercise.mode === 'reps'
            ? [countGestureItem, restTimerItem]
            : [restTimerItem]
        }
        isVisible={visibleSheet === 'menu'}
        onClose={handleClose}
      />
      <CountGestureSheet
        isVisible={visibleSheet === 'countGesture'}
        onClose={handleClose}
      />
      <RestTimerSheet
        isVisible={visibleSheet === 'restTimer'}
        onClose={handleClose}
      />
    </>
  );
}
