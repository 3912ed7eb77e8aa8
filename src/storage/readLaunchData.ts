import { getGoalsInForce } from '../domain/goal';
import type { LocalDate } from '../domain/localDate';
import type { DayLog } from './dayLog';
import type { Documents } from './documents';
import {
  groupChunkKeysByDate,
  isNewerFormatKey,
  type ChunkKeysByDate,
} from './keys';
import type { StorageReader } from './queuedStorage';
import { readDay } from './readDay';
import { readDocuments } from './readDocuments';
import type { Repair } from './repair';

export interface LaunchData {
  documents: Documents;
  todayLog: DayLog;
  chunkKeysByDate: ChunkKeysByDate;
  repairs: Repair[];
}

export class NewerFormatError extends Error {}

/** Reads what Home needs before it can count, and no value of another date. */
export async function readLaunchData(
  reader: StorageReader,
  todayDate: LocalDate,
  now: number,
): Promise<LaunchData> {
  const keys = await reader.readAllKeys();
  const newerKey = keys.find(isNewerFormatKey);
  if (newerKey) {
    throw new NewerFormatError(
      `Storage key "${newerKey}" belongs to a newer format version`,
    );
  }
  const chunkKeysByDate = groupChunkKeysByDate(keys);
  const { documents, repair } = await readDocuments(reader, now);
  const today = await readDay(reader, {
    localDate: todayDate,
    chunkKeys: chunkKeysByDate.get(todayDate) ?? [],
    goals: getGoalsInForce(documents.goalRevisions, todayDate),
    now,
  });
  return {
    documents,
    todayLog: today.dayLog,
    chunkKeysByDate,
    repairs: [repair, today.repair],
  };
}
