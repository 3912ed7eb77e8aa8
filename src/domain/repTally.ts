import { COMBO_TIMEOUT_MS } from './combo';
import type { RepEvent } from './repEvent';

const SEQUENCE_TIMEOUT_MS = { tap: 20_000, addFive: 30_000, timer: 80_000 };

/** Consecutive reps that share an hour and a sequence. Manual reps have neither. */
export interface RepGroup {
  reps: number;
  hour: number | null;
  sequenceIndex: number | null;
}

/** The result of one exercise's events on one date, applied in stored order. */
export interface RepTally {
  reps: number;
  eventCount: number;
  /** 0 unless the last event is a tap. */
  combo: number;
  bestCombo: number;
  sequenceIndex: number;
  /** When the last `tap`, `addFive` or `timer` event happened. */
  lastSequenceEventAt: number;
  /** The reps that no negative event has cancelled, oldest first. */
  repGroups: readonly RepGroup[];
}

export const EMPTY_REP_TALLY: RepTally = {
  reps: 0,
  eventCount: 0,
  combo: 0,
  bestCombo: 0,
  sequenceIndex: -1,
  lastSequenceEventAt: -Infinity,
  repGroups: [],
};

/** The one reducer behind counting, repair and restore. */
export function applyRepEvent(tally: RepTally, event: RepEvent): RepTally {
  const { delta, at, hour, source } = event;
  const nextTally = {
    ...tally,
    reps: Math.max(0, tally.reps + delta),
    eventCount: tally.eventCount + 1,
    combo: 0,
  };
  if (source === 'remove' || source === 'manual') {
    nextTally.repGroups =
      delta < 0
        ? cancelReps(tally.repGroups, -delta)
        : appendReps(tally.repGroups, {
            reps: delta,
            hour: null,
            sequenceIndex: null,
          });
    return nextTally;
  }

  const gapMs = at - tally.lastSequenceEventAt;
  if (source === 'tap') {
    nextTally.combo = isWithinTimeout(gapMs, COMBO_TIMEOUT_MS)
      ? tally.combo + 1
      : 1;
    nextTally.bestCombo = Math.max(tally.bestCombo, nextTally.combo);
  }
  if (!isWithinTimeout(gapMs, SEQUENCE_TIMEOUT_MS[source])) {
    nextTally.sequenceIndex += 1;
  }
  nextTally.lastSequenceEventAt = at;
  nextTally.repGroups = appendReps(tally.repGroups, {
    reps: delta,
    hour,
    sequenceIndex: nextTally.sequenceIndex,
  });
  return nextTally;
}

/** A negative `gapMs` means that the clock was set back, and is never within the timeout. */
function isWithinTimeout(gapMs: number, timeoutMs: number): boolean {
  return gapMs >= 0 && gapMs <= timeoutMs;
}

function appendReps(
  repGroups: readonly RepGroup[],
  addedGroup: RepGroup,
): RepGroup[] {
  const lastGroup = repGroups.at(-1);
  if (
    lastGroup?.hour === addedGroup.hour &&
    lastGroup.sequenceIndex === addedGroup.sequenceIndex
  ) {
    return repGroups
      .slice(0, -1)
      .concat({ ...lastGroup, reps: lastGroup.reps + addedGroup.reps });
  }
  return repGroups.concat(addedGroup);
}

function cancelReps(
  repGroups: readonly RepGroup[],
  cancelledReps: number,
): RepGroup[] {
  const remainingGroups = [...repGroups];
  let repsToCancel = cancelledReps;
  while (repsToCancel > 0) {
    const lastGroup = remainingGroups.pop();
    if (!lastGroup) {
      break;
    }
    if (lastGroup.reps > repsToCancel) {
      remainingGroups.push({
        ...lastGroup,
        reps: lastGroup.reps - repsToCancel,
      });
    }
    repsToCancel -= lastGroup.reps;
  }
  return remainingGroups;
}
