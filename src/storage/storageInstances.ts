import {
  MAX_KEYS_PER_CALL,
  STORAGE_NAMES,
  type StorageInstances,
  type StorageName,
} from '../services/KeyValueStorage';
import { DOCUMENT_NAMES, listDocumentKeys } from './documents';
import { ACTIVE_STORAGE_KEY } from './keys';
import { splitIntoBatches } from './splitIntoBatches';

const DOCUMENT_KEYS = DOCUMENT_NAMES.flatMap(listDocumentKeys);

interface ActiveStorage {
  storageName: StorageName;
  /** False when `activeStorageName` is missing or corrupted, and the name was inferred. */
  isNameStored: boolean;
  /** True when neither instance has a key. */
  isFreshInstall: boolean;
}

/** Only reads. Rejects if a read fails. */
export async function findActiveStorage(
  instances: StorageInstances,
): Promise<ActiveStorage> {
  const storedValues = await instances.primary.getMany([ACTIVE_STORAGE_KEY]);
  const storedName = STORAGE_NAMES.find(
    name => name === storedValues[ACTIVE_STORAGE_KEY],
  );
  if (storedName) {
    return {
      storageName: storedName,
      isNameStored: true,
      isFreshInstall: false,
    };
  }

  // A restore writes documents last and `eraseStorage` removes them first, so
  // an instance that has documents is complete.
  const primaryKeys = await instances.primary.getAllKeys();
  const secondaryKeys = await instances.secondary.getAllKeys();
  const hasDocuments = (keys: string[]): boolean =>
    DOCUMENT_KEYS.some(key => keys.includes(key));
  return {
    storageName:
      hasDocuments(secondaryKeys) && !hasDocuments(primaryKeys)
        ? 'secondary'
        : 'primary',
    isNameStored: false,
    isFreshInstall: primaryKeys.length === 0 && secondaryKeys.length === 0,
  };
}

export function getOtherStorageName(storageName: StorageName): StorageName {
  return storageName === 'primary' ? 'secondary' : 'primary';
}

/** One write, so that switching instances is atomic. */
export function activateStorage(
  instances: StorageInstances,
  storageName: StorageName,
): Promise<void> {
  return instances.primary.setMany({ [ACTIVE_STORAGE_KEY]: storageName });
}

/** Removes an inactive instance's data and keeps `activeStorageName`. */
export async function eraseStorage(
  instances: StorageInstances,
  storageName: StorageName,
): Promise<void> {
  const storage = instances[storageName];
  await storage.removeMany(DOCUMENT_KEYS);
  const dataKeys = (await storage.getAllKeys()).filter(
    key => key !== ACTIVE_STORAGE_KEY,
  );
  for (const keyBatch of splitIntoBatches(dataKeys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(keyBatch);
  }
}

/** Clears the active instance last, so that an interruption cannot activate the other one's data. */
export async function clearAllStorage(
  instances: StorageInstances,
  activeStorageName: StorageName,
): Promise<void> {
  await instances[getOtherStorageName(activeStorageName)].clear();
  await instances[activeStorageName].clear();
}
