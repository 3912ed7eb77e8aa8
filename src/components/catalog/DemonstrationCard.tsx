import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BuiltInExercise } from '../../data/catalog/builtInExercises';
import { getMuscleName } from '../../data/catalog/exerciseText';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { blendColors } from '../../theme/tint';
import { CategoryIcon } from '../artwork/CategoryIcon';
import { Badge } from '../common/Badge';
import { HeroCard } from '../common/HeroCard';

const GRADIENT_OPACITIES = [0.22, 0.06, 0];

interface DemonstrationCardProps {
  exercise: BuiltInExercise;
}

export function DemonstrationCard({
  exercise,
}: DemonstrationCardProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  const color = colors.categories[exercise.category];
  return (
    <HeroCard
      gradient={GRADIENT_OPACITIES.map(opacity =>
        blendColors(color, colors.card, opacity),
      )}
      style={[styles.card, { borderColor: colors.border }]}
    >
      <CategoryIcon category={exercise.category} size={96} />
      <View style={styles.muscles}>
        {exercise.muscles.map(muscle => (
          <Badge
            key={muscle}
            label={getMuscleName(muscle, language)}
            color={color}
          />
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
  muscles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
