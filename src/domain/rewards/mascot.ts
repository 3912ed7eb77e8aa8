export const MASCOT_STAGES = [
  { stage: 1, threshold: 0 },
  { stage: 2, threshold: 7 },
  { stage: 3, threshold: 30 },
  { stage: 4, threshold: 90 },
  { stage: 5, threshold: 180 },
] as const;
export type MascotStage = (typeof MASCOT_STAGES)[number]['stage'];

interface MascotProgress {
  stage: MascotStage;
  /** `null` at the last stage. */
  next: { stage: MascotStage; remainingCheckIns: number } | null;
  /** From 0 at this stage's threshold towards 1 at the next. It is 1 at the last stage. */
  fraction: number;
}

export function calculateMascotProgress(checkInCount: number): MascotProgress {
  const reachedStages = MASCOT_STAGES.filter(
    ({ threshold }) => threshold <= checkInCount,
  );
  const { stage, threshold } = reachedStages.at(-1) ?? MASCOT_STAGES[0];
  const next = MASCOT_STAGES[reachedStages.length];
  if (!next) {
    return { stage, next: null, fraction: 1 };
  }
  return {
    stage,
    next: {
      stage: next.stage,
      remainingCheckIns: next.threshold - checkInCount,
    },
    fraction: (checkInCount - threshold) / (next.threshold - threshold),
  };
}
