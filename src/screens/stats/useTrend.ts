import { useMemo } from 'react';
import {
  calculateTrend,
  type DailyReps,
  type Trend,
} from '../../domain/statistics/trend';
import { useServices } from '../../hooks/useServices';

export function useTrend(dailyReps: DailyReps): Trend {
  const firstWeekday = useServices().deviceLocale.getFirstWeekday();
  return useMemo(
    () => calculateTrend(dailyReps, firstWeekday),
    [dailyReps, firstWeekday],
  );
}
