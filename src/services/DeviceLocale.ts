import type { Weekday } from '../domain/localDate';

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** The first weekday of the device's region. */
  getFirstWeekday(): Weekday;
}
