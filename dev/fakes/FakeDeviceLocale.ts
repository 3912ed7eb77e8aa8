import type { Weekday } from '../../src/domain/localDate';
import type { DeviceLocale } from '../../src/services/DeviceLocale';

export class FakeDeviceLocale implements DeviceLocale {
  languageTags: string[];
  firstWeekday: Weekday;

  constructor(languageTags: string[], firstWeekday: Weekday) {
    this.languageTags = languageTags;
    this.firstWeekday = firstWeekday;
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  getFirstWeekday(): Weekday {
    return this.firstWeekday;
  }
}
