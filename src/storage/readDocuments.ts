import {
  DEFAULT_DOCUMENTS,
  DOCUMENT_NAMES,
  documentsSchema,
  listDocumentKeys,
  serializeDocument,
  type DocumentName,
  type Documents,
} from './documents';
import { getCorruptedKey } from './keys';
import type { StorageReader, StoredValues } from './queuedStorage';
import { createEmptyRepair, type Repair } from './repair';
import { parseJson } from './schemas';

type DocumentValue = Documents[DocumentName];

/** Resetting one of these loses nothing that the trainee entered. */
const DISPOSABLE_DOCUMENT_NAMES: readonly DocumentName[] = [
  'shownStamps',
  'lockoutState',
  'widgetSnapshot',
];

export async function readDocuments(
  reader: StorageReader,
  now: number,
): Promise<{ documents: Documents; repair: Repair }> {
  const storedValues = await reader.readValues(
    DOCUMENT_NAMES.flatMap(listDocumentKeys),
  );
  const repair = createEmptyRepair();
  const documentEntries = DOCUMENT_NAMES.map(documentName => [
    documentName,
    recoverDocument(documentName, storedValues, repair, now),
  ]);
  return {
    documents: Object.fromEntries(documentEntries) as Documents,
    repair,
  };
}

/** Adds to `repair` when a stored copy of the document is corrupted or missing. */
function recoverDocument(
  documentName: DocumentName,
  storedValues: StoredValues,
  repair: Repair,
  now: number,
): DocumentValue {
  const keys = listDocumentKeys(documentName);
  const texts = keys.flatMap(key => storedValues[key] ?? []);
  if (texts.length === 0) {
    return DEFAULT_DOCUMENTS[documentName];
  }

  const validCopy = findValidCopy(documentName, texts);
  const value = validCopy
    ? validCopy.value
    : getCorruptionFallback(documentName, now);
  for (const key of keys) {
    const text = storedValues[key] ?? null;
    if (text !== validCopy?.text) {
      if (text !== null) {
        repair.entries[getCorruptedKey(key, now)] = text;
      }
      Object.assign(repair.entries, serializeDocument(documentName, value));
    }
  }
  if (!validCopy && !DISPOSABLE_DOCUMENT_NAMES.includes(documentName)) {
    repair.hasDataLoss = true;
  }
  return value;
}

/** Copies are written together, so of two valid ones that differ, the shorter has lost records. */
function findValidCopy(
  documentName: DocumentName,
  texts: readonly string[],
): { text: string; value: DocumentValue } | undefined {
  for (const text of [...texts].sort(
    (first, second) => second.length - first.length,
  )) {
    const value = parseJson<DocumentValue>(
      text,
      documentsSchema.shape[documentName],
    );
    if (value !== undefined) {
      return { text, value };
    }
  }
  return undefined;
}

function getCorruptionFallback(
  documentName: DocumentName,
  now: number,
): DocumentValue {
  // Corruption must not grant further passcode attempts, so it starts the wait.
  return documentName === 'lockoutState'
    ? { failureCount: 0, waitStartedAt: now }
    : DEFAULT_DOCUMENTS[documentName];
}
