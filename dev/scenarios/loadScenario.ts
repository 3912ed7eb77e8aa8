import { MAX_KEYS_PER_CALL } from '../../src/services/KeyValueStorage';
import type { Services } from '../../src/services/Services';
import type { StorageEntries } from '../../src/storage/keys';
import { splitIntoBatches } from '../../src/storage/splitIntoBatches';
import { clearAllStorage } from '../../src/storage/storageInstances';
import { generateSampleHistory } from './generateSampleHistory';
import {
  FIVE_YEARS_DAY_COUNT,
  generateSteadyHistory,
} from './generateSteadyHistory';
import type { HistoryOptions } from './HistoryBuilder';

export const SCENARIO_NAMES = ['empty', 'sample', 'five-years'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const GENERATORS: Record<
  ScenarioName,
  (options: HistoryOptions) => StorageEntries
> = {
  empty: () => ({}),
  sample: generateSampleHistory,
  'five-years': options => generateSteadyHistory(options, FIVE_YEARS_DAY_COUNT),
};

/** Replaces everything in storage. Call it while the app is not running. */
export async function loadScenario(
  scenarioName: ScenarioName,
  { clock, storageInstances }: Pick<Services, 'clock' | 'storageInstances'>,
  seed = 1,
): Promise<void> {
  const entries = GENERATORS[scenarioName]({
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    seed,
  });
  await clearAllStorage(storageInstances, 'primary');
  for (const entryBatch of splitIntoBatches(
    Object.entries(entries),
    MAX_KEYS_PER_CALL,
  )) {
    await storageInstances.primary.setMany(Object.fromEntries(entryBatch));
  }
}
