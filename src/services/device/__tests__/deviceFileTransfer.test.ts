import { copyFile } from '@dr.pogodin/react-native-fs';
import {
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createDeviceFileTransfer } from '../deviceFileTransfer';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const listPaths = prefix =>
    [...mockFiles.keys()].filter(path => path.startsWith(prefix));
  return {
    CachesDirectoryPath: '/cache',
    exists: async path => listPaths(path).length > 0,
    mkdir: async () => undefined,
    unlink: async prefix =>
      listPaths(prefix).forEach(path => mockFiles.delete(path)),
    stat: async path => ({ size: mockFiles.get(path).length }),
    appendFile: async (path, text) => {
      mockFiles.set(path, Buffer.from(`${mockFiles.get(path) ?? ''}${text}`));
    },
    copyFile: jest.fn(async (source, path) => {
      mockFiles.set(path, mockFiles.get(source.replace('file://', '')));
    }),
    read: async (path, length, position, encoding) => {
      const bytes = mockFiles.get(path).subarray(position, position + length);
      if (bytes.length === 0) {
        throw new Error('Android rejects a read at the end of the file');
      }
      return bytes.toString(encoding === 'ascii' ? 'latin1' : encoding);
    },
  };
});

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  saveDocuments: jest.fn(),
}));

const [PICKED_URI, PICKED_PATH] = Platform.select({
  ios: [
    'file:///Mobile%20Documents/backup.jsonl',
    '/Mobile Documents/backup.jsonl',
  ],
  android: [
    'content://documents/primary%3Abackup',
    'content://documents/primary%3Abackup',
  ],
});
const EXPORT_PATH = '/cache/export/my totals.csv';

function exportPieces(pieces = ['name\n', '버피\n']) {
  return createDeviceFileTransfer().exportFile({
    fileName: 'my totals.csv',
    mimeType: 'text/csv',
    writeContent: async appendText => {
      for (const piece of pieces) {
        await appendText(piece);
      }
    },
  });
}

function pickText(
  text,
  metadata = {},
  fileTransfer = createDeviceFileTransfer(),
) {
  mockFiles.set(PICKED_PATH, Buffer.from(text));
  pick.mockResolvedValue([
    { uri: PICKED_URI, size: Buffer.byteLength(text), ...metadata },
  ]);
  return fileTransfer.pickFile();
}

async function readPieces(pickedFile) {
  const pieces = [];
  await pickedFile.readContent(async piece => void pieces.push(piece));
  return pieces;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

describe('exportFile', () => {
  let savedText;

  beforeEach(() => {
    saveDocuments.mockImplementation(async () => {
      savedText = mockFiles.get(EXPORT_PATH).toString();
      return [{ error: null }];
    });
  });

  it('opens the save dialog with an encoded file URI', async () => {
    expect(await exportPieces()).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/export/my%20totals.csv'],
      fileName: 'my totals.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it('saves only the new pieces after an interrupted export', async () => {
    mockFiles.set(EXPORT_PATH, Buffer.from('stale'));

    await exportPieces();

    expect(savedText).toBe('name\n버피\n');
  });

  it('leaves no temporary file after saving', async () => {
    await exportPieces();

    expect(mockFiles.size).toBe(0);
  });

  it('leaves no temporary file after a failure', async () => {
    saveDocuments.mockRejectedValue(new Error('ENOSPC'));

    await expect(exportPieces()).rejects.toThrow('ENOSPC');
    expect(mockFiles.size).toBe(0);
  });

  it('reports a cancel', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await exportPieces()).toBe('cancelled');
  });

  it('rejects a result that holds an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(exportPieces()).rejects.toThrow(
      'failed to save my totals.csv: No output stream',
    );
  });
});

describe('pickFile', () => {
  it('reports the size without copying the file', async () => {
    const { sizeBytes } = await pickText('버피');

    expect(sizeBytes).toBe(6);
    expect(pick).toHaveBeenCalledWith({ mode: 'open' });
    expect(copyFile).not.toHaveBeenCalled();
  });

  it('measures a file whose provider omits the size', async () => {
    expect((await pickText('버피', { size: null })).sizeBytes).toBe(6);
  });

  it('resolves to null on a cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await createDeviceFileTransfer().pickFile()).toBeNull();
  });

  it('releases the previous file on the next pick', async () => {
    const fileTransfer = createDeviceFileTransfer();
    await pickText('first', {}, fileTransfer);

    await pickText('second', {}, fileTransfer);

    expect(releaseSecureAccess.mock.calls).toEqual([[[]], [[PICKED_URI]]]);
  });
});

describe('readContent', () => {
  it.each([
    [65_532, '𠮷', [65_536, 3]],
    [65_533, '𠮷', [65_537, 3]],
    [65_535, '𠮷', [65_539, 3]],
    [65_534, '버', [65_537, 3]],
    [65_535, '버', [65_538, 3]],
    [65_535, 'é', [65_537, 3]],
    [65_536, '버', [65_536, 6]],
  ])(
    'does not split a character at offset %i: %s',
    async (offset, character, expectedSizes) => {
      const text = `${'a'.repeat(offset)}${character}피`;

      const pieces = await readPieces(await pickText(text));

      expect(pieces.map(piece => Buffer.byteLength(piece))).toEqual(
        expectedSizes,
      );
      expect(pieces.join('')).toBe(text);
    },
  );

  it.each([
    ['an empty file', ''],
    ['a byte order mark', '\uFEFF{}\r\n'],
    ['exactly one piece', 'a'.repeat(65_536)],
    ['a last character across the boundary', `${'a'.repeat(65_535)}버`],
    ['many pieces of Korean', '버피 테스트\n'.repeat(30_000)],
  ])('reads %s unchanged', async (_description, text) => {
    expect((await readPieces(await pickText(text))).join('')).toBe(text);
  });

  it('reads the same file twice', async () => {
    const pickedFile = await pickText('backup');
    await readPieces(pickedFile);

    expect(await readPieces(pickedFile)).toEqual(['backup']);
  });

  it('leaves only the original file after onText rejects', async () => {
    const pickedFile = await pickText('a'.repeat(200_000));
    const onText = jest.fn().mockRejectedValue(new Error('not a backup'));

    await expect(pickedFile.readContent(onText)).rejects.toThrow(
      'not a backup',
    );

    expect(onText).toHaveBeenCalledTimes(1);
    expect([...mockFiles.keys()]).toEqual([PICKED_PATH]);
  });
});
