import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import type { ExportRequest, FileTransfer } from '../FileTransfer';
import { readTextFile } from './readTextFile';

/** The picker reports a cancel as a rejection. */
function convertCancelToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function runInTemporaryDirectory<Result>(
  directoryName: string,
  operation: (directoryPath: string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = `${CachesDirectoryPath}/${directoryName}`;
  // A process kill during an earlier transfer leaves the directory behind.
  if (await exists(directoryPath)) {
    await unlink(directoryPath);
  }
  await mkdir(directoryPath);
  try {
    return await operation(directoryPath);
  } finally {
    await unlink(directoryPath);
  }
}

/**
 * An Android content URI may be a stream that cannot seek, so reads use a copy.
 * The picker's `keepLocalCopy` is unsuitable: on iOS it moves the opened file.
 */
function runOnLocalCopy<Result>(
  uri: string,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  return runInTemporaryDirectory('import', async directoryPath => {
    const path = `${directoryPath}/picked-file`;
    // react-native-fs removes the `file://` prefix but does not decode the rest.
    await copyFile(
      uri.startsWith('file://') ? decodeURIComponent(uri) : uri,
      path,
    );
    return operation(path);
  });
}

function exportFile({
  fileName,
  mimeType,
  writeContent,
}: ExportRequest): Promise<'saved' | 'cancelled'> {
  return runInTemporaryDirectory('export', async directoryPath => {
    // iOS takes the suggested name from the path, and Android from `fileName`.
    const path = `${directoryPath}/${fileName}`;
    await writeContent(text => appendFile(path, text, 'utf8'));
    const savedFiles = await saveDocuments({
      sourceUris: [`file://${encodeURI(path)}`],
      fileName,
      mimeType,
      copy: true,
    }).catch(convertCancelToNull);
    if (!savedFiles) {
      return 'cancelled';
    }
    // Android reports some write failures in the result.
    const [{ error }] = savedFiles;
    if (error) {
      throw new Error(`failed to save ${fileName}: ${error}`);
    }
    return 'saved';
  });
}

export function createDeviceFileTransfer(): FileTransfer {
  // A picked file can be read more than once, so iOS's access to it stays open until the next pick.
  const openedUris: string[] = [];
  return {
    exportFile,
    pickFile: async () => {
      await releaseSecureAccess(openedUris.splice(0));
      // In the default `import` mode, iOS copies the file before its size is known.
      // There is no type filter, because providers disagree on the type of JSON Lines.
      const pickedFiles = await pick({ mode: 'open' }).catch(
        convertCancelToNull,
      );
      if (!pickedFiles) {
        return null;
      }
      const [{ uri, size }] = pickedFiles;
      openedUris.push(uri);
      return {
        // An Android provider may omit the size.
        sizeBytes: size ?? (await runOnLocalCopy(uri, stat)).size,
        readContent: onText =>
          runOnLocalCopy(uri, path => readTextFile(path, onText)),
      };
    },
  };
}
