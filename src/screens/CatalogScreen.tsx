import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MascotArtwork } from '../components/artwork/MascotArtwork';
import { EmptyDetailPane } from '../components/common/EmptyDetailPane';
import { Screen } from '../components/common/Screen';
import { TwoPane } from '../components/common/TwoPane';
import { findBuiltInExercise } from '../data/catalog/builtInExercises';
import { useLayout } from '../hooks/useLayout';
import type { RootScreenProps } from '../navigation/routes';
import { useListSelection } from '../navigation/useListSelection';
import { CatalogPane } from './catalog/CatalogPane';
import { HowToPane } from './catalog/HowToPane';

export function CatalogScreen({
  navigation,
}: RootScreenProps<'Catalog'>): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const { selectedExerciseId, openDetail } = useListSelection();
  const selectedExercise =
    selectedExerciseId && findBuiltInExercise(selectedExerciseId);

  const handleOpenExercise = useCallback(
    (exerciseId: string) => {
      Keyboard.dismiss();
      if (findBuiltInExercise(exerciseId)) {
        openDetail(exerciseId);
      } else {
        navigation.navigate('GoalEdit', { exerciseId });
      }
    },
    [navigation, openDetail],
  );

  return (
    <Screen hasReadableWidth={!isTwoPane} hasEdgeToEdgeScroll={!isTwoPane}>
      <TwoPane
        list={
          <CatalogPane
            selectedExerciseId={selectedExerciseId}
            onOpenExercise={handleOpenExercise}
            onBack={() => navigation.goBack()}
          />
        }
        detail={
          selectedExercise ? (
            <HowToPane key={selectedExercise.id} exercise={selectedExercise} />
          ) : (
            <EmptyDetailPane
              artwork={<MascotArtwork stage={3} size={180} />}
              title={t('catalog.noSelection.title')}
              message={t('catalog.noSelection.message')}
            />
          )
        }
      />
    </Screen>
  );
}
