import type { SkippableCheck } from '../demonstration';

export type CheckName =
  | SkippableCheck
  | 'penetration'
  | 'reach'
  | 'discontinuity'
  | 'trunkLimit'
  | 'shoulderLimit'
  | 'elbowLimit'
  | 'wristLimit'
  | 'hipLimit'
  | 'kneeLimit'
  | 'ankleLimit';

/** Inclusive. */
export type Range = readonly [minimum: number, maximum: number];

export interface Measurement {
  check: CheckName;
  /** The joint or pose field that was measured. */
  subject: string;
  value: number;
  range: Range;
}
