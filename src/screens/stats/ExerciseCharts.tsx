import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/stats/BarChart';
import { ChartCard } from '../../components/stats/ChartCard';
import { ManualAmountNote } from '../../components/stats/ManualAmountNote';
import type { ExerciseMode } from '../../domain/exercise';
import type { ExerciseStats } from '../../domain/statistics/exerciseStats';
import { findPeakIndex } from '../../domain/statistics/histogram';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { formatAmount } from '../../i18n/formatAmounts';
import { createHourBars, createWeekdayBars } from './chartBars';
import { TrendChart } from './TrendChart';
import { useTrend } from './useTrend';

interface ExerciseChartsProps {
  stats: ExerciseStats;
  mode: ExerciseMode;
}

export const ExerciseCharts = memo(function ExerciseChartsView({
  stats,
  mode,
}: ExerciseChartsProps): ReactElement {
  const { t } = useTranslation();
  const barFormat = { t, formatters: useFormatters(), mode };
  const firstWeekday = useServices().deviceLocale.getFirstWeekday();
  const trend = useTrend(stats);
  const hourBars = createHourBars(stats.repsByHour, barFormat);
  const weekdayBars = createWeekdayBars(
    stats.repsByWeekday,
    firstWeekday,
    barFormat,
  );
  const peakHour = findPeakIndex(stats.repsByHour);
  const peakWeekdayIndex = findPeakIndex(weekdayBars.map(bar => bar.value));

  return (
    <>
      <ChartCard
        label={t('stats.timeOfDay')}
        headline={
          peakHour === null
            ? t('stats.noPeak')
            : t('stats.peakHour', { hour: hourBars[peakHour]?.title })
        }
      >
        <ManualAmountNote
          totalReps={stats.totalReps}
          repsByHour={stats.repsByHour}
          mode={mode}
        />
        <BarChart
          label={t('stats.timeOfDay')}
          bars={hourBars}
          defaultIndex={peakHour}
        />
      </ChartCard>
      <ChartCard
        label={t('stats.dayOfWeek')}
        headline={
          peakWeekdayIndex === null
            ? t('stats.noPeak')
            : t('stats.peakWeekday', {
                weekday: weekdayBars[peakWeekdayIndex]?.title,
              })
        }
      >
        <BarChart
          label={t('stats.dayOfWeek')}
          bars={weekdayBars}
          defaultIndex={peakWeekdayIndex}
        />
      </ChartCard>
      <ChartCard
        label={t(`stats.trend.${mode}.${trend.unit}`)}
        headline={t(`stats.currentPeriod.${trend.unit}`, {
          amount: formatAmount(t, mode, trend.periods.at(-1)?.reps ?? 0),
        })}
      >
        <TrendChart trend={trend} mode={mode} />
      </ChartCard>
    </>
  );
});
