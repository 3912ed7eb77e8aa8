import { calculateDayProgress, type DayProgress } from './dayProgress';
import type { ExerciseCategory } from './exercise';
import type { DayStatus, TrainingDay } from './trainingDay';
import type { WidgetEntry, WidgetState } from './widgetSnapshot';

/** The number of dates that the widget can show without a launch. */
export const WIDGET_DAY_COUNT = 35;
/** Segments make up most of a snapshot, which every launch reads and validates. */
const MAX_TOTAL_SEGMENT_COUNT = 350;

const WIDGET_STATE_BY_STATUS: Record<DayStatus, WidgetState> = {
  goal: 'allDone',
  rest: 'restDay',
  incomplete: 'inProgress',
  noGoal: 'noExercises',
};

interface WidgetInputs {
  /** Consecutive dates from today. */
  days: readonly TrainingDay[];
  exerciseOrder: readonly string[];
  getCategory: (exerciseId: string) => ExerciseCategory;
  formatPercent: (percentage: number) => string;
  formatSummary: (state: WidgetState, progress: DayProgress) => string;
}

/** Later dates have no segments once `MAX_TOTAL_SEGMENT_COUNT` is exceeded. Today always has them. */
export function listWidgetEntries({
  days,
  exerciseOrder,
  getCategory,
  formatPercent,
  formatSummary,
}: WidgetInputs): WidgetEntry[] {
  let totalSegmentCount = 0;
  return days.map((day, dayIndex) => {
    const state = WIDGET_STATE_BY_STATUS[day.status];
    const progress = calculateDayProgress(day, exerciseOrder);
    totalSegmentCount += progress.dueCount;
    const hasSegments =
      dayIndex === 0 || totalSegmentCount <= MAX_TOTAL_SEGMENT_COUNT;
    return {
      localDate: day.localDate,
      state,
      percentage: progress.percentage,
      percentageText: formatPercent(progress.percentage),
      summaryText: formatSummary(state, progress),
      segments: hasSegments
        ? progress.segments.map(({ exerciseId, fraction }) => ({
            category: getCategory(exerciseId),
            fraction,
          }))
        : [],
    };
  });
}
