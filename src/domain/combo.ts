export const COMBO_TIMEOUT_MS = 1_500;

const COMBO_TIER_THRESHOLDS = [
  { tier: 'legend', threshold: 100 },
  { tier: 'fever', threshold: 50 },
  { tier: 'great', threshold: 25 },
  { tier: 'nice', threshold: 10 },
] as const;

export type ComboTier = (typeof COMBO_TIER_THRESHOLDS)[number]['tier'];

export function getComboTier(combo: number): ComboTier | null {
  return (
    COMBO_TIER_THRESHOLDS.find(({ threshold }) => combo >= threshold)?.tier ??
    null
  );
}
