import { EARNABLE_REWARDS } from '../../src/data/earnableRewards';
import { countCollectedExercises } from '../../src/domain/goal';
import { buildHistory } from '../../src/domain/history';
import {
  addDays,
  countDaysBetween,
  type LocalDate,
} from '../../src/domain/localDate';
import { getLocalTime, getTimestamp } from '../../src/domain/localTime';
import type { Reward, RewardUnlock } from '../../src/domain/rewards/reward';
import {
  createRewardMetrics,
  isRuleMet,
} from '../../src/domain/rewards/rewardRule';
import type { TrainingRecords } from '../../src/domain/trainingDay';

const UNLOCK_HOUR = 22;

/** The rewards that a history has earned by `now`, each celebrated on the first date that met its rule. */
export function listPastUnlocks(
  records: TrainingRecords,
  checkInDates: readonly LocalDate[],
  { now, timeZone }: { now: number; timeZone: string },
): RewardUnlock[] {
  function filterEarnedRewards(
    rewards: readonly Reward[],
    endDate: LocalDate,
  ): Reward[] {
    const metrics = createRewardMetrics(
      buildHistory(records, addDays(endDate, 1)).pastTotals,
      checkInDates.filter(localDate => localDate <= endDate).length,
      countCollectedExercises(
        records.goalRevisions.filter(goal => goal.effectiveDate <= endDate),
      ),
    );
    return rewards.filter(({ rule }) => isRuleMet(rule, metrics));
  }

  /** Bisects the inclusive range in which `rewards` were earned. No metric of a generated history falls. */
  function findUnlocks(
    rewards: Reward[],
    startDate: LocalDate,
    endDate: LocalDate,
  ): RewardUnlock[] {
    if (rewards.length === 0 || startDate >= endDate) {
      return rewards.map(({ id }) => ({
        rewardId: id,
        unlockedAt: Math.min(
          now,
          getTimestamp({ localDate: endDate, hour: UNLOCK_HOUR }, timeZone),
        ),
        localDate: endDate,
        isCelebrated: true,
      }));
    }
    const middleDate = addDays(
      startDate,
      Math.floor(countDaysBetween(startDate, endDate) / 2),
    );
    const earlyRewards = filterEarnedRewards(rewards, middleDate);
    const lateRewards = rewards.filter(
      reward => !earlyRewards.includes(reward),
    );
    return [
      ...findUnlocks(earlyRewards, startDate, middleDate),
      ...findUnlocks(lateRewards, addDays(middleDate, 1), endDate),
    ];
  }

  const todayDate = getLocalTime(now, timeZone).localDate;
  return findUnlocks(
    filterEarnedRewards(EARNABLE_REWARDS, todayDate),
    records.goalRevisions[0]?.effectiveDate ?? todayDate,
    todayDate,
  );
}
