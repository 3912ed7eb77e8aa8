import type { LocalDate } from '../../domain/localDate';

/** Both dates are inclusive. */
export interface DateSelection {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** A press extends a single date to a range, and otherwise starts again from `pressedDate`. */
export function applyDatePress(
  selection: DateSelection | null,
  pressedDate: LocalDate,
): DateSelection {
  if (!selection || selection.startDate !== selection.endDate) {
    return { startDate: pressedDate, endDate: pressedDate };
  }
  return pressedDate < selection.startDate
    ? { ...selection, startDate: pressedDate }
    : { ...selection, endDate: pressedDate };
}
