import type { ViewProps } from 'react-native';
import { clampNumber, getWholePercentage } from '../../domain/numbers';

/** Limits `fraction` to the range from 0 to 1. NaN, as from 0 / 0, gives 0. */
export function clampFraction(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : clampNumber(fraction, 0, 1);
}

/** Without `label` the indicator is decoration, and the text beside it must state the progress. */
export function getProgressAccessibilityProps(
  label: string | undefined,
  fraction: number,
): ViewProps {
  if (label === undefined) {
    return {};
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': getWholePercentage(clampFraction(fraction)),
  };
}
