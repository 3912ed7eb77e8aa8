import { MAX_DAILY_REPS } from './repEvent';

interface ParsedTotal {
  /** 0 if `error` is `notInteger`. */
  total: number;
  error: 'notInteger' | 'aboveLimit' | null;
}

export function parseDailyTotal(text: string): ParsedTotal {
  // NFKC converts the full-width digits of Japanese keyboards.
  const digits = text.normalize('NFKC').trim();
  if (!/^\d+$/.test(digits)) {
    return { total: 0, error: 'notInteger' };
  }
  const total = Number(digits);
  return { total, error: total > MAX_DAILY_REPS ? 'aboveLimit' : null };
}
