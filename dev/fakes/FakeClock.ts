import type { Clock } from '../../src/services/Clock';

/** A clock that moves only on demand. It is independent of Jest's timers. */
export class FakeClock implements Clock {
  private now: number;
  private timeZone: string;

  constructor(now: number, timeZone: string) {
    this.now = now;
    this.timeZone = timeZone;
  }

  getNow(): number {
    return this.now;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setNow(now: number): void {
    this.now = now;
  }

  /** A negative `durationMs` sets the clock back. */
  advanceClock(durationMs: number): void {
    this.setNow(this.getNow() + durationMs);
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
  }
}
