export interface Clock {
  /** Wall time in epoch milliseconds. It can move backwards. */
  getNow(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}
