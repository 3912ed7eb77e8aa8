import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NamedExercise } from '../../data/resolveExercise';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { formatAmount } from '../../i18n/formatAmounts';
import { sizes, spacing } from '../../theme/spacing';
import { CategoryIcon } from '../artwork/CategoryIcon';
import { AppText } from '../common/AppText';

/** With less room for the name, the amount wraps below it. */
const MIN_NAME_WIDTH = 96;

interface ExerciseAmountProps {
  exercise: NamedExercise;
  reps: number;
  caption?: string;
  dailyTarget?: number | null;
  isCompleted?: boolean;
}

/** The content of a row: an exercise's icon and name, and its reps or minutes. */
export function ExerciseAmount({
  exercise,
  reps,
  caption,
  dailyTarget,
  isCompleted = false,
}: ExerciseAmountProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { isLargeText } = useLayout();

  function formatSuffix(): string {
    if (exercise.mode === 'timed') {
      return dailyTarget
        ? ` / ${formatAmount(t, 'timed', dailyTarget)}`
        : ` ${t('stats.minuteUnit')}`;
    }
    return dailyTarget ? ` / ${formatNumber(dailyTarget)}` : '';
  }

  return (
    <View style={styles.row}>
      <CategoryIcon category={exercise.category} size={sizes.control} />
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <View style={!isLargeText && styles.inlineName}>
          <AppText variant="name" maxFontScale={1.5} numberOfLines={3}>
            {exercise.name}
          </AppText>
          {caption ? (
            <AppText variant="caption" tone="textSecondary" maxFontScale={1.5}>
              {caption}
            </AppText>
          ) : null}
        </View>
        <View style={styles.amount}>
          {isCompleted && (
            <Check color={colors.accent} size={16} strokeWidth={3} />
          )}
          <AppText
            variant="heading"
            weight="extraBold"
            isFigure
            style={styles.figure}
          >
            {formatNumber(reps)}
            <AppText
              variant="caption"
              tone="textSecondary"
              maxFontScale={1.5}
              isFigure
            >
              {formatSuffix()}
            </AppText>
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  inlineName: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figure: { flexShrink: 1 },
});
