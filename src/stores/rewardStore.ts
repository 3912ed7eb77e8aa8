import { createStore, type StoreApi } from 'zustand/vanilla';
import { EARNABLE_REWARDS } from '../data/earnableRewards';
import { countCollectedExercises } from '../domain/goal';
import { calculateLifetimeTotals } from '../domain/history';
import type { LocalDate } from '../domain/localDate';
import { getLocalTime } from '../domain/localTime';
import {
  isRewardUnlocked,
  type Reward,
  type RewardUnlock,
  type RewardUnlocks,
  type Unlockable,
} from '../domain/rewards/reward';
import {
  createRewardMetrics,
  isRuleMet,
  type RewardMetrics,
} from '../domain/rewards/rewardRule';
import { serializeDocument } from '../storage/documents';
import type { CoreStores } from './createCoreStores';
import type { StoreContext } from './storeContext';
import { subscribeToValue } from './subscribeToValue';

interface UnlockIndex {
  unlocks: RewardUnlocks;
  lockedRewards: readonly Reward[];
  uncelebratedRewards: readonly Reward[];
}

interface RewardState extends UnlockIndex {
  checkInDates: ReadonlySet<LocalDate>;
  /** `null` until the history has loaded. */
  metrics: RewardMetrics | null;
  /** The latest rewards unlocked in the open Counter, until their notice ends. */
  noticeRewards: readonly Reward[] | null;
  /** True while the Counter that the celebration waits for is open. */
  isCelebrationDeferred: boolean;
  /** Does nothing if the current date already has a check-in. */
  recordCheckIn: () => void;
  /** Does nothing if `unlockable` is locked. */
  selectUnlockable: (unlockable: Unlockable) => void;
  dismissNotice: () => void;
  dismissCelebration: () => void;
}

export type RewardStore = StoreApi<RewardState>;

function indexUnlocks(unlockList: readonly RewardUnlock[]): UnlockIndex {
  const unlocks = new Map(unlockList.map(unlock => [unlock.rewardId, unlock]));
  return {
    unlocks,
    lockedRewards: EARNABLE_REWARDS.filter(({ id }) => !unlocks.has(id)),
    uncelebratedRewards: EARNABLE_REWARDS.filter(
      ({ id }) => unlocks.get(id)?.isCelebrated === false,
    ),
  };
}

export function createRewardStore(
  { services: { clock }, storage, initialDocuments }: StoreContext,
  {
    activityStore,
    counterSessionStore,
    feedbackPlayer,
    settingsStore,
  }: CoreStores,
): RewardStore {
  const checkIns = [...initialDocuments.checkIns];
  let collectionSize = countCollectedExercises(initialDocuments.goalRevisions);
  /** The Counter of the last unlock, or else the first one opened since. */
  let deferringExerciseId: string | null = null;

  const store = createStore<RewardState>((set, get) => ({
    ...indexUnlocks(initialDocuments.rewards),
    checkInDates: new Set(checkIns.map(checkIn => checkIn.localDate)),
    metrics: null,
    noticeRewards: null,
    isCelebrationDeferred: false,

    recordCheckIn: () => {
      const at = clock.getNow();
      const { localDate } = getLocalTime(at, clock.getTimeZone());
      if (get().checkInDates.has(localDate)) {
        return;
      }
      checkIns.push({ localDate, at });
      storage.enqueueWrite(serializeDocument('checkIns', checkIns));
      feedbackPlayer.playFeedback('set');
      set({ checkInDates: new Set(get().checkInDates).add(localDate) });
      evaluateRewards();
    },

    selectUnlockable: unlockable => {
      if (isRewardUnlocked(unlockable, get().unlocks)) {
        settingsStore
          .getState()
          .updateSettings({ [`${unlockable.kind}Id`]: unlockable.itemId });
      }
    },

    dismissNotice: () => set({ noticeRewards: null }),

    dismissCelebration: () =>
      saveUnlocks(
        [...get().unlocks.values()].map(unlock => ({
          ...unlock,
          isCelebrated: true,
        })),
      ),
  }));

  function saveUnlocks(unlockList: RewardUnlock[]): void {
    storage.enqueueWrite(serializeDocument('rewards', unlockList));
    store.setState(indexUnlocks(unlockList));
  }

  /** Runs on every rep, so it reads nothing that grows with the history. */
  function evaluateRewards(): void {
    const { history, today } = activityStore.getState();
    if (!history) {
      return;
    }
    const { checkInDates, lockedRewards } = store.getState();
    const metrics = createRewardMetrics(
      calculateLifetimeTotals(history, today),
      checkInDates.size,
      collectionSize,
    );
    store.setState({ metrics });
    const earnedRewards = lockedRewards.filter(({ rule }) =>
      isRuleMet(rule, metrics),
    );
    if (earnedRewards.length > 0) {
      unlockRewards(earnedRewards, today.localDate);
    }
  }

  function unlockRewards(rewards: Reward[], localDate: LocalDate): void {
    const unlockedAt = clock.getNow();
    deferringExerciseId = counterSessionStore.getState().openExerciseId;
    if (deferringExerciseId !== null) {
      store.setState({ noticeRewards: rewards, isCelebrationDeferred: true });
    }
    saveUnlocks([
      ...store.getState().unlocks.values(),
      ...rewards.map(({ id }) => ({
        rewardId: id,
        unlockedAt,
        localDate,
        isCelebrated: false,
      })),
    ]);
  }

  activityStore.subscribe(({ goalRevisions }, previousState) => {
    if (goalRevisions !== previousState.goalRevisions) {
      collectionSize = countCollectedExercises(goalRevisions);
    }
    evaluateRewards();
  });
  subscribeToValue(
    counterSessionStore,
    state => state.openExerciseId,
    openExerciseId => {
      deferringExerciseId ??= openExerciseId;
      store.setState({
        noticeRewards: null,
        isCelebrationDeferred:
          openExerciseId !== null && openExerciseId === deferringExerciseId,
      });
    },
  );
  return store;
}
