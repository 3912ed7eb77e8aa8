import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/stats/BarChart';
import { ManualAmountNote } from '../../components/stats/ManualAmountNote';
import { getLocalTime } from '../../domain/localTime';
import { findPeakIndex } from '../../domain/statistics/histogram';
import type { OverallStats } from '../../domain/statistics/overallStats';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useOpenDaySheet } from '../day/DaySheetProvider';
import { createHourBars } from './chartBars';

interface TodayChartProps {
  /** For the `today` range. */
  stats: OverallStats;
}

export function TodayChart({
  stats: { mode, repsByHour, totalReps, startDate },
}: TodayChartProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clock } = useServices();
  const openDaySheet = useOpenDaySheet();
  const bars = useMemo(
    () => createHourBars(repsByHour, { t, formatters, mode }),
    [formatters, mode, repsByHour, t],
  );
  return (
    <>
      <ManualAmountNote
        totalReps={totalReps}
        repsByHour={repsByHour}
        mode={mode}
      />
      <BarChart
        label={t(`stats.trend.${mode}.hour`)}
        bars={bars}
        defaultIndex={
          findPeakIndex(repsByHour) ??
          getLocalTime(clock.getNow(), clock.getTimeZone()).hour
        }
        onOpenDay={() => openDaySheet(startDate)}
      />
    </>
  );
}
