import { getTimeZone } from 'react-native-localize';
import type { AppLifecycle } from '../AppLifecycle';
import type { Clock } from '../Clock';

/**
 * Hermes keeps the zone of `Date` and `Intl` until the process restarts, so the
 * zone is read natively on every resume. Create the clock before anything else
 * subscribes to `appLifecycle`: listeners run in subscription order.
 */
export function createDeviceClock(appLifecycle: AppLifecycle): Clock {
  let timeZone = getTimeZone();
  appLifecycle.subscribe(state => {
    if (state === 'active') {
      timeZone = getTimeZone();
    }
  });
  return {
    getNow: () => Date.now(),
    getTimeZone: () => timeZone,
  };
}
