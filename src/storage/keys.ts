import { isLocalDate, type LocalDate } from '../domain/localDate';

const FORMAT_VERSION = 1;

/** Stored in the primary instance, outside any format version. */
export const ACTIVE_STORAGE_KEY = 'activeStorageName';

const KEY_PREFIX = `v${FORMAT_VERSION}/`;
const CHUNK_PREFIX = `${KEY_PREFIX}repEvents/`;
const SUMMARY_PREFIX = `${KEY_PREFIX}daySummaries/`;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Serialized values by key, written in one transaction. */
export type StorageEntries = Record<string, string>;

/** The event chunk keys of every date that has a chunk or a summary. */
export type ChunkKeysByDate = ReadonlyMap<LocalDate, readonly string[]>;

export function getDocumentKey(documentName: string): string {
  return `${KEY_PREFIX}${documentName}`;
}

export function getReplicaKey(documentName: string): string {
  return `${KEY_PREFIX}replicas/${documentName}`;
}

export function getSummaryKey(localDate: LocalDate): string {
  return `${SUMMARY_PREFIX}${localDate}`;
}

export function getChunkKey(
  localDate: LocalDate,
  exerciseId: string,
  chunkIndex: number,
): string {
  return `${CHUNK_PREFIX}${localDate}/${exerciseId}/${chunkIndex}`;
}

export function parseChunkKey(chunkKey: string): {
  exerciseId: string;
  chunkIndex: number;
} {
  const separatorIndex = chunkKey.lastIndexOf('/');
  return {
    exerciseId: chunkKey.slice(
      CHUNK_PREFIX.length + DATE_LENGTH + 1,
      separatorIndex,
    ),
    chunkIndex: Number(chunkKey.slice(separatorIndex + 1)),
  };
}

/** Where the raw value of `key` is kept when it is found corrupted at `now`. */
export function getCorruptedKey(key: string, now: number): string {
  return `${KEY_PREFIX}corrupted/${key.slice(KEY_PREFIX.length)}/${now}`;
}

export function isNewerFormatKey(key: string): boolean {
  return (
    !key.startsWith(KEY_PREFIX) &&
    Number(/^v(\d+)\//.exec(key)?.[1]) > FORMAT_VERSION
  );
}

export function groupChunkKeysByDate(keys: readonly string[]): ChunkKeysByDate {
  const chunkKeysByDate = new Map<LocalDate, string[]>();
  for (const key of keys) {
    const prefix = key.startsWith(CHUNK_PREFIX) ? CHUNK_PREFIX : SUMMARY_PREFIX;
    const localDate = key.slice(
      prefix.length,
      prefix.length + DATE_LENGTH,
    ) as LocalDate;
    if (
      !chunkKeysByDate.has(localDate) &&
      key.startsWith(prefix) &&
      isLocalDate(localDate)
    ) {
      chunkKeysByDate.set(localDate, []);
    }
    if (prefix === CHUNK_PREFIX) {
      chunkKeysByDate.get(localDate)?.push(key);
    }
  }
  return chunkKeysByDate;
}
