import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { ChipRadioGroup } from '../../components/common/ChipRadioGroup';
import { WEEKDAYS, type Weekday } from '../../domain/localDate';
import { useActiveGoals } from '../../hooks/useActiveGoals';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { formatWeekdayList } from '../../i18n/formatWeekdayList';

interface ScheduleShortcutsProps {
  scheduledWeekdays: readonly Weekday[];
  onChange: (scheduledWeekdays: readonly Weekday[]) => void;
}

/** The training days of the exercises on the list, so that a split is entered once. */
export function ScheduleShortcuts({
  scheduledWeekdays,
  onChange,
}: ScheduleShortcutsProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const firstWeekday = useServices().deviceLocale.getFirstWeekday();
  const formatSchedule = (weekdays: readonly Weekday[]): string =>
    formatWeekdayList(formatters, weekdays, firstWeekday);
  const schedulesByLabel = new Map(
    useActiveGoals()
      .filter(goal => goal.scheduledWeekdays.length < WEEKDAYS.length)
      .map(goal => [
        formatSchedule(goal.scheduledWeekdays),
        goal.scheduledWeekdays,
      ]),
  );
  if (schedulesByLabel.size === 0) {
    return null;
  }
  return (
    <ChipRadioGroup label={t('goal.trainingDays.label')}>
      {Array.from(schedulesByLabel, ([label, weekdays]) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={label === formatSchedule(scheduledWeekdays)}
          onPress={() => onChange(weekdays)}
        />
      ))}
    </ChipRadioGroup>
  );
}
