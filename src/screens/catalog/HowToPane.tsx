import { useIsFocused, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DemonstrationCard } from '../../components/catalog/DemonstrationCard';
import { InstructionList } from '../../components/catalog/InstructionList';
import { StepNumber } from '../../components/catalog/StepNumber';
import { Button } from '../../components/common/Button';
import { DetailHeader } from '../../components/common/DetailHeader';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScrollContent } from '../../components/common/ScrollContent';
import type { BuiltInExercise } from '../../data/catalog/builtInExercises';
import {
  getBuiltInName,
  getEquipmentName,
  getHowTo,
} from '../../data/catalog/exerciseText';
import { useActiveGoal } from '../../hooks/useActiveGoal';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';

interface HowToPaneProps {
  exercise: BuiltInExercise;
  /** Puts the instructions beside the demonstration. */
  hasTwoColumns?: boolean;
  /** Omit it in the Catalog's detail pane. */
  onBack?: () => void;
}

export function HowToPane({
  exercise,
  hasTwoColumns = false,
  onBack,
}: HowToPaneProps): ReactElement {
  const { id: exerciseId, category, equipment, mode } = exercise;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isAdded = useActiveGoal(exerciseId) !== undefined;
  const { steps, keyPoints } = useMemo(
    () => getHowTo(exerciseId, language),
    [exerciseId, language],
  );
  const subtitle = [
    t(`categories.${category}`),
    getEquipmentName(equipment, language),
    mode === 'timed' && t('catalog.timed'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <DetailHeader
        title={getBuiltInName(exerciseId, language)}
        subtitle={subtitle}
        onBack={onBack}
      />
      <ScrollContent contentContainerStyle={hasTwoColumns && styles.columns}>
        <View style={hasTwoColumns && styles.figureColumn}>
          <DemonstrationCard
            exercise={exercise}
            isOnScreen={isFocused && isAppActive}
          />
        </View>
        <View style={[styles.instructions, hasTwoColumns && styles.textColumn]}>
          <InstructionList
            title={t('catalog.howTo.steps')}
            instructions={steps}
            renderMarker={index => (
              <StepNumber
                stepNumber={index + 1}
                color={colors.categories[category]}
              />
            )}
          />
          <InstructionList
            title={t('catalog.howTo.keyPoints')}
            instructions={keyPoints}
            renderMarker={() => <Check color={colors.accent} size={20} />}
          />
        </View>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t(isAdded ? 'home.menu.editGoal' : 'catalog.howTo.add')}
          variant={isAdded ? 'tint' : 'primary'}
          onPress={() => navigation.navigate('GoalEdit', { exerciseId })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  figureColumn: { flex: 2 },
  textColumn: { flex: 3 },
  instructions: { gap: spacing.cardGap },
});
