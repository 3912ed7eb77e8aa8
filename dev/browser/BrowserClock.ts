import { FakeClock } from '../fakes/FakeClock';

export interface BrowserClockState {
  offsetMs: number;
  /** `null` while the clock runs. */
  frozenNow: number | null;
  /** `null` follows the browser. */
  timeZone: string | null;
}

const BROWSER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The system clock plus an offset. While frozen, it moves only on demand. */
export class BrowserClock extends FakeClock {
  private offsetMs = 0;
  private isFrozen = false;

  constructor() {
    super(Date.now(), BROWSER_TIME_ZONE);
  }

  override getNow(): number {
    return this.isFrozen ? super.getNow() : Date.now() + this.offsetMs;
  }

  override setNow(now: number): void {
    super.setNow(now);
    this.offsetMs = now - Date.now();
  }

  setFrozen(isFrozen: boolean): void {
    this.setNow(this.getNow());
    this.isFrozen = isFrozen;
  }

  getState(): BrowserClockState {
    const timeZone = this.getTimeZone();
    return {
      offsetMs: this.offsetMs,
      frozenNow: this.isFrozen ? this.getNow() : null,
      timeZone: timeZone === BROWSER_TIME_ZONE ? null : timeZone,
    };
  }

  restoreState({ offsetMs, frozenNow, timeZone }: BrowserClockState): void {
    this.isFrozen = frozenNow !== null;
    this.setNow(frozenNow ?? Date.now() + offsetMs);
    this.setTimeZone(timeZone ?? BROWSER_TIME_ZONE);
  }
}
