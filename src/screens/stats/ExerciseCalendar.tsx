import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import type { CalendarDayState } from '../../components/day/CalendarDay';
import { CalendarLegend } from '../../components/day/CalendarLegend';
import type { DayAppearance } from '../../components/day/dayAppearance';
import { MonthCalendar } from '../../components/day/MonthCalendar';
import type { LocalDate } from '../../domain/localDate';
import {
  getExerciseDayStatus,
  type ExerciseDayStatus,
} from '../../domain/statistics/exerciseDay';
import { useServices } from '../../hooks/useServices';
import { useTrainingDays } from '../../hooks/useTrainingDays';
import { useOpenDaySheet } from '../day/DaySheetProvider';

const APPEARANCES: Record<ExerciseDayStatus, DayAppearance> = {
  done: 'filled',
  partial: 'tinted',
  missed: 'muted',
  rest: 'dashed',
  open: 'plain',
  noGoal: 'plain',
};
const LEGEND_STATUSES = ['done', 'partial', 'missed', 'rest'] as const;

interface ExerciseCalendarProps {
  exerciseId: string;
  firstDate: LocalDate;
}

export const ExerciseCalendar = memo(function ExerciseCalendarView({
  exerciseId,
  firstDate,
}: ExerciseCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const openDaySheet = useOpenDaySheet();
  const { getDay, todayDate } = useTrainingDays();

  function getDayState(localDate: LocalDate): CalendarDayState {
    const status = getExerciseDayStatus(
      getDay(localDate),
      exerciseId,
      todayDate,
    );
    return {
      appearance: APPEARANCES[status],
      statusLabel: t(`stats.dayStatus.${status}`),
    };
  }

  return (
    <>
      <Card>
        <MonthCalendar
          todayDate={todayDate}
          minDate={firstDate}
          maxDate={todayDate}
          firstWeekday={deviceLocale.getFirstWeekday()}
          getDayState={getDayState}
          onDayPress={openDaySheet}
        />
        <CalendarLegend
          entries={LEGEND_STATUSES.map(status => ({
            appearance: APPEARANCES[status],
            label: t(`stats.dayStatus.${status}`),
          }))}
        />
      </Card>
      <AppText variant="caption" tone="textSecondary" align="center">
        {t('stats.calendarHint')}
      </AppText>
    </>
  );
});
