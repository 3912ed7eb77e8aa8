import { getCountry, getLocales } from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';
import type { DeviceLocale } from '../DeviceLocale';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    // Hermes has no Intl.Locale week data. The region can differ from the language tag's.
    getFirstWeekday: () => getWeekStartByRegion(getCountry()),
  };
}
