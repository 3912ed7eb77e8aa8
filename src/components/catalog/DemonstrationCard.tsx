import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BuiltInExercise } from '../../data/catalog/builtInExercises';
import { getBuiltInName, getMuscleName } from '../../data/catalog/exerciseText';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/spacing';
import { blendColors } from '../../theme/tint';
import { Badge } from '../common/Badge';
import { HeroCard } from '../common/HeroCard';
import { IconButton } from '../common/IconButton';
import { ExerciseDemonstration } from '../figure/ExerciseDemonstration';

const GRADIENT_OPACITIES = [0.22, 0.04, 0];
/** Relative to the window's height. */
const FIGURE_HEIGHT_RATIO = 0.24;
const TWO_PANE_FIGURE_HEIGHT_RATIO = 0.3;
const MIN_FIGURE_HEIGHT = 150;

interface DemonstrationCardProps {
  exercise: BuiltInExercise;
  /** The animation stops while this is false. */
  isOnScreen: boolean;
}

export function DemonstrationCard({
  exercise: { id, category, muscles },
  isOnScreen,
}: DemonstrationCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, isTwoPane } = useLayout();
  const language = useLanguage();
  const isAnimated = !useReducedMotion();
  const [isPaused, setIsPaused] = useState(false);
  const color = colors.categories[category];
  const heightRatio = isTwoPane
    ? TWO_PANE_FIGURE_HEIGHT_RATIO
    : FIGURE_HEIGHT_RATIO;

  return (
    <HeroCard
      gradient={GRADIENT_OPACITIES.map(opacity =>
        blendColors(color, colors.card, opacity),
      )}
      style={[styles.card, { borderColor: colors.border }]}
    >
      <ExerciseDemonstration
        exerciseId={id}
        category={category}
        isPlaying={isOnScreen && !isPaused}
        height={Math.max(MIN_FIGURE_HEIGHT, Math.round(height * heightRatio))}
        accessibilityLabel={t('catalog.howTo.demonstration', {
          name: getBuiltInName(id, language),
        })}
      />
      <View style={styles.footer}>
        <View style={styles.muscles}>
          {muscles.map(muscle => (
            <Badge
              key={muscle}
              label={getMuscleName(muscle, language)}
              color={color}
            />
          ))}
        </View>
        {isAnimated && (
          <IconButton
            icon={isPaused ? Play : Pause}
            iconSize={18}
            label={t(isPaused ? 'catalog.howTo.play' : 'catalog.howTo.pause')}
            onPress={() => setIsPaused(!isPaused)}
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
  },
  muscles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
