import { listWeekdays, type Weekday } from '../domain/localDate';
import type { Formatters } from './createFormatters';

/** "Mon · Wed · Fri", in the order of the region's week. */
export function formatWeekdayList(
  { formatWeekday }: Formatters,
  weekdays: readonly Weekday[],
  firstWeekday: Weekday,
): string {
  return listWeekdays(firstWeekday)
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, 'short'))
    .join(' · ');
}
