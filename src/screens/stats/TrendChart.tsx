import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/stats/BarChart';
import type { ExerciseMode } from '../../domain/exercise';
import type { Trend } from '../../domain/statistics/trend';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenDaySheet } from '../day/DaySheetProvider';
import { createTrendBars } from './chartBars';

interface TrendChartProps {
  trend: Trend;
  mode: ExerciseMode;
}

export function TrendChart({ trend, mode }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openDaySheet = useOpenDaySheet();
  const bars = useMemo(
    () => createTrendBars(trend, { t, formatters, mode }),
    [formatters, mode, t, trend],
  );
  return (
    <BarChart
      label={t(`stats.trend.${mode}.${trend.unit}`)}
      bars={bars}
      defaultIndex={bars.length - 1}
      onOpenDay={
        trend.unit === 'day' ? bar => openDaySheet(bar.key) : undefined
      }
    />
  );
}
