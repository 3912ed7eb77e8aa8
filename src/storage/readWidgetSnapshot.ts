import type { WidgetSnapshot } from '../domain/widgetSnapshot';
import type { StorageInstances } from '../services/KeyValueStorage';
import { documentsSchema } from './documents';
import { getDocumentKey } from './keys';
import { parseJson } from './schemas';
import { findActiveStorage } from './storageInstances';

/**
 * For the Android widget task, which runs without the stores and never writes.
 * Resolves to `null` when no valid snapshot is stored, and rejects if a read fails.
 */
export async function readWidgetSnapshot(
  instances: StorageInstances,
): Promise<WidgetSnapshot | null> {
  const { storageName } = await findActiveStorage(instances);
  const key = getDocumentKey('widgetSnapshot');
  const storedValues = await instances[storageName].getMany([key]);
  return (
    parseJson(storedValues[key], documentsSchema.shape.widgetSnapshot) ?? null
  );
}
