import type { History } from '../history';
import type { TrainingDay } from '../trainingDay';

const RANGE_DAY_COUNTS = {
  today: 1,
  last7Days: 7,
  last30Days: 30,
  lastYear: 365,
};

/** Every range ends today. */
export type StatsRange = keyof typeof RANGE_DAY_COUNTS | 'allTime';

/** Consecutive dates through today. Records dated later are not part of it. */
export interface Timeline {
  history: History;
  today: TrainingDay;
}

export function countRangeDays(
  range: StatsRange,
  allTimeDayCount: number,
): number {
  return range === 'allTime' ? allTimeDayCount : RANGE_DAY_COUNTS[range];
}

/** The last `dayCount` dates through today, or fewer if the history is shorter. */
export function sliceRecentDays(
  { history: { pastDays }, today }: Timeline,
  dayCount: number,
): TrainingDay[] {
  const startIndex = Math.max(0, pastDays.length + 1 - dayCount);
  return pastDays.slice(startIndex).concat(today);
}
