import { FROZEN_BACKUP } from '../../storage/__tests__/fixtures/frozenBackup';
import {
  getBackupFailure,
  pickBackupText,
  restoreBackupText,
} from '../../test-utils/backupFiles';
import { launchStores, listToastMessages } from '../../test-utils/launchStores';

// Line 1 is the header, 2 to 7 are chunks, 8 to 16 are documents and 17 is the end record.
const LINES = FROZEN_BACKUP.trimEnd().split('\n');
const LINE_NUMBERS = LINES.map((_, index) => index + 1);

function selectLines(lineNumbers: number[]) {
  return lineNumbers.map(lineNumber => `${LINES[lineNumber - 1]}\n`).join('');
}

async function getRestoreFailure(text: string) {
  const app = await launchStores();
  app.services.storage.resetLog();
  await restoreBackupText(app, text);
  expect(app.services.storage.writeCount).toBe(0);
  return getBackupFailure(app);
}

async function getRestoredEntries(text: string, pieceLength = 65_536) {
  const app = await launchStores();
  app.services.fileTransfer.pieceLength = pieceLength;
  await restoreBackupText(app, text);
  expect(listToastMessages(app)).toEqual(['Backup restored']);
  return app.services.storage.data.secondary;
}

describe('an accepted file', () => {
  it('is described without a write', async () => {
    const app = await launchStores();
    app.services.storage.resetLog();
    await pickBackupText(app, FROZEN_BACKUP);
    expect(app.backupStore.getState().status).toMatchObject({
      type: 'confirming',
      backup: {
        contents: {
          createdAt: Date.parse('2027-02-28T08:08:29Z'),
          overview: {
            dateRange: { startDate: '2027-02-26', endDate: '2027-02-28' },
            activeDayCount: 2,
            totalReps: 142,
            exerciseCount: 4,
          },
        },
      },
    });
    expect(app.services.storage.writeCount).toBe(0);
  });

  it.each([
    ['a byte order mark', `\uFEFF${FROZEN_BACKUP}`],
    ['CRLF', FROZEN_BACKUP.replaceAll('\n', '\r\n')],
    ['blank lines', `\n${FROZEN_BACKUP.replaceAll('\n', '\n\n \t\n')}`],
    ['no final line break', FROZEN_BACKUP.trimEnd()],
    [
      'lock settings',
      FROZEN_BACKUP.replace('"sound":', '"lockOn":true,"sound":'),
    ],
  ])('restores identically with %s', async (_, text) => {
    expect(await getRestoredEntries(text)).toEqual(
      await getRestoredEntries(FROZEN_BACKUP),
    );
  });

  it.each([1, 7, 1_000])(
    'restores identically in pieces of %i characters',
    async pieceLength => {
      expect(
        await getRestoredEntries(
          FROZEN_BACKUP.replaceAll('\n', '\r\n'),
          pieceLength,
        ),
      ).toEqual(await getRestoredEntries(FROZEN_BACKUP));
    },
  );
});

describe('a refused file', () => {
  it.each([
    ['no content', 'empty', ''],
    ['only white space', 'empty', '\uFEFF\r\n \n'],
    ['CSV', 'foreignFormat', 'Date,Exercise\r\n2027-03-01,Squats\r\n'],
    ['another format name', 'foreignFormat', '{"format":"other","version":1}'],
    ['JSON null', 'foreignFormat', 'null\n'],
    [
      'version 2',
      'newerVersion',
      '{"format":"tallybell-backup","version":2}\n[]',
    ],
  ])('with %s is reported as %s', async (_, reason, text) => {
    expect(await getRestoreFailure(text)).toEqual({ reason });
  });

  it.each(LINE_NUMBERS.slice(0, -1))(
    'is truncated if it stops at the end of line %i',
    async lineNumber => {
      expect(
        await getRestoreFailure(selectLines(LINE_NUMBERS.slice(0, lineNumber))),
      ).toEqual({ reason: 'truncated', lineNumber });
    },
  );

  it.each([1, 2, 9, 17])(
    'is truncated if it stops inside line %i',
    async lineNumber => {
      const text = selectLines(LINE_NUMBERS.slice(0, lineNumber)).slice(0, -2);
      expect(await getRestoreFailure(text)).toEqual({
        reason: 'truncated',
        lineNumber,
      });
    },
  );

  it.each(LINE_NUMBERS.slice(1, -1))(
    'has a missing line if line %i is deleted',
    async deletedNumber => {
      const text = selectLines(
        LINE_NUMBERS.filter(lineNumber => lineNumber !== deletedNumber),
      );
      expect(await getRestoreFailure(text)).toMatchObject({
        reason: 'missingLine',
      });
    },
  );

  it.each(LINE_NUMBERS)('names the copy of line %i', async lineNumber => {
    const text = selectLines([
      ...LINE_NUMBERS.slice(0, lineNumber),
      ...LINE_NUMBERS.slice(lineNumber - 1),
    ]);
    expect(await getRestoreFailure(text)).toEqual({
      reason: 'duplicateLine',
      lineNumber: lineNumber + 1,
    });
  });

  it('names a chunk that follows a later date', async () => {
    expect(await getRestoreFailure(selectLines([1, 2, 3, 5, 4]))).toEqual({
      reason: 'unorderedLine',
      lineNumber: 5,
    });
  });

  it('names the end record if an event is deleted', async () => {
    const text = FROZEN_BACKUP.replace(/\{"delta":1,[^}]+\},/, '');
    expect(await getRestoreFailure(text)).toEqual({
      reason: 'countMismatch',
      lineNumber: 17,
    });
  });

  it.each([
    ['"events":[', '"events":[[', 2],
    ['"events":[{"delta":5', '"events":[null,{"delta":5', 4],
    ['"delta":1,', '"delta":2,', 2],
    ['"hour":8', '"hour":24', 2],
    ['"source":"tap"', '"source":"voice"', 2],
    ['"2027-02-26"', '"2027-02-30"', 2],
    ['"2027-02-26"', '"0027-02-26"', 2],
    ['"push-ups"', '"push/ups"', 2],
    ['"delta":23', '"delta":2.5', 6],
    ['"delta":23', '"delta":0', 6],
    [
      '{"delta":23',
      '{"delta":9999,"at":0,"hour":0,"source":"manual"},{"delta":23',
      6,
    ],
    ['"repsPerSet":20', '"repsPerSet":301', 8],
    ['"name":"restDays"', '"name":"lockoutState"', 11],
    ['"paused"', '"running"', 15],
    ['"creditedMinutes":2', '"creditedMinutes":1', 15],
  ])(
    'names the line where %s became %s',
    async (original, replacement, lineNumber) => {
      expect(
        await getRestoreFailure(FROZEN_BACKUP.replace(original, replacement)),
      ).toEqual({ reason: 'invalidLine', lineNumber });
    },
  );

  it.each([
    ['line breaks', 'a,b\n'.repeat(100_000)],
    ['no line break', 'x'.repeat(400_000)],
  ])('is read for one piece if it is foreign and has %s', async (_, text) => {
    const app = await launchStores();
    await pickBackupText(app, text);
    expect(getBackupFailure(app)).toEqual({ reason: 'foreignFormat' });
    expect(app.services.fileTransfer.readPieceCount).toBe(1);
  });

  it('is not read if it is over 200 MB', async () => {
    const app = await launchStores();
    app.services.fileTransfer.fileToPick = {
      text: FROZEN_BACKUP,
      sizeBytes: 200_000_001,
    };
    await app.backupStore.getState().pickBackup();
    expect(getBackupFailure(app)).toEqual({ reason: 'tooLarge' });
    expect(app.services.fileTransfer.readPieceCount).toBe(0);
  });
});

describe('the picker', () => {
  it('shows nothing when it is cancelled', async () => {
    const app = await launchStores();
    await app.backupStore.getState().pickBackup();
    expect(app.backupStore.getState().status).toEqual({ type: 'idle' });
    expect(listToastMessages(app)).toEqual([]);
  });

  it('reports its failure', async () => {
    const app = await launchStores();
    app.services.fileTransfer.shouldFail = true;
    await app.backupStore.getState().pickBackup();
    expect(getBackupFailure(app)).toEqual({ reason: 'readFailed' });
  });
});
