import { findDayExercise, type DaySummary } from '../domain/daySummary';
import type { LocalDate } from '../domain/localDate';
import { getSummaryKey, parseChunkKey, type ChunkKeysByDate } from './keys';
import type { StorageReader } from './queuedStorage';
import { daySummarySchema, parseJson } from './schemas';

/**
 * Reads no event. The result omits a date whose summary is missing, invalid or
 * lacks an exercise that has events; `readDay` rebuilds those.
 */
export async function readSummaries(
  reader: StorageReader,
  localDates: readonly LocalDate[],
  chunkKeysByDate: ChunkKeysByDate,
): Promise<Map<LocalDate, DaySummary>> {
  const storedValues = await reader.readValues(localDates.map(getSummaryKey));
  const summaries = new Map<LocalDate, DaySummary>();
  for (const localDate of localDates) {
    const summary = parseJson(
      storedValues[getSummaryKey(localDate)],
      daySummarySchema,
    );
    const chunkKeys = chunkKeysByDate.get(localDate) ?? [];
    if (
      summary &&
      chunkKeys.every(chunkKey =>
        findDayExercise(summary, parseChunkKey(chunkKey).exerciseId),
      )
    ) {
      summaries.set(localDate, summary);
    }
  }
  return summaries;
}
