import type { ReactElement } from 'react';
import { DAY_MS } from '../../../src/domain/localDate';
import {
  getLocalTime,
  getTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from '../../../src/domain/localTime';
import type { BrowserClock } from '../../browser/BrowserClock';
import { Section } from '../controls/Section';
import { Toggle } from '../controls/Toggle';
import { formatDateTime } from '../formatClockTime';
import type { ServicesProps } from '../useAppServices';

type ClockChange = (clock: BrowserClock) => void;

function setTimeOfDay(clock: BrowserClock, hour: number, minute: number): void {
  const timeZone = clock.getTimeZone();
  const { localDate } = getLocalTime(clock.getNow(), timeZone);
  clock.setNow(
    getTimestamp({ localDate, hour }, timeZone) + minute * MINUTE_MS,
  );
}

const CLOCK_CHANGES: Record<string, ClockChange> = {
  '+1 min': clock => clock.advanceClock(MINUTE_MS),
  '+1 hour': clock => clock.advanceClock(HOUR_MS),
  '+1 day': clock => clock.advanceClock(DAY_MS),
  '20:59': clock => setTimeOfDay(clock, 20, 59),
  Now: clock => clock.setNow(Date.now()),
  '−1 hour': clock => clock.advanceClock(-HOUR_MS),
  '−1 day': clock => clock.advanceClock(-DAY_MS),
  '23:59': clock => setTimeOfDay(clock, 23, 59),
};

const TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/New_York',
  'UTC',
  'Europe/Paris',
  'Asia/Kolkata',
  'Asia/Seoul',
  'Pacific/Auckland',
];

export function ClockSection({
  services,
  onChange,
}: ServicesProps): ReactElement {
  const currentTimeZone = services.clock.getTimeZone();

  function handleClockChange(changeClock: ClockChange): void {
    onChange(({ appLifecycle, clock }) => {
      changeClock(clock);
      // A phone's clock is set outside the app, so a resume follows every change.
      if (appLifecycle.getState() === 'active') {
        appLifecycle.setState('inactive');
        appLifecycle.setState('active');
      }
    });
  }

  return (
    <Section title="Clock">
      <p className="clock-value">
        {formatDateTime(services.clock.getNow(), services.clock)}
      </p>
      <div className="buttons clock-buttons">
        {Object.entries(CLOCK_CHANGES).map(([label, changeClock]) => (
          <button
            key={label}
            type="button"
            onClick={() => handleClockChange(changeClock)}
          >
            {label}
          </button>
        ))}
      </div>
      <label className="field">
        <span>Time zone</span>
        <select
          value={currentTimeZone}
          onChange={({ target }) =>
            handleClockChange(clock => clock.setTimeZone(target.value))
          }
        >
          {[...new Set([...TIME_ZONES, currentTimeZone])].map(timeZone => (
            <option key={timeZone}>{timeZone}</option>
          ))}
        </select>
      </label>
      <Toggle
        label="Frozen"
        isEnabled={services.clock.getState().frozenNow !== null}
        onChange={isFrozen =>
          handleClockChange(clock => clock.setFrozen(isFrozen))
        }
      />
    </Section>
  );
}
