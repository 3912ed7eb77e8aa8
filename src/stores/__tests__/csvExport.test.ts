import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { DAY_MS } from '../../domain/localDate';
import { FROZEN_BACKUP } from '../../storage/__tests__/fixtures/frozenBackup';
import { restoreBackupText } from '../../test-utils/backupFiles';
import {
  countReps,
  launchStores,
  saveGoal,
  type TestApp,
} from '../../test-utils/launchStores';

async function exportCsvLines(app: TestApp) {
  await app.backupStore.getState().exportCsv();
  return app.services.fileTransfer.exportedFiles[0].text.split('\r\n');
}

async function launchWithFrozenBackup(languageTag = 'en-US') {
  const services = createFakeServices({ languageTags: [languageTag] });
  return restoreBackupText(await launchStores(services), FROZEN_BACKUP);
}

it('writes each date’s totals against that date’s goal', async () => {
  expect(await exportCsvLines(await launchWithFrozenBackup())).toEqual([
    '\uFEFFDate,Exercise,Category,Total,Unit,Sets,Daily goal,Goal met,Best set,Best combo',
    '2027-02-26,Push-ups,Upper body,103,reps,5,100,Yes,26,26',
    '2027-02-26,"Squat, ""deep""",Lower body,10,reps,2,10,Yes,10,0',
    '2027-02-28,Push-ups,Upper body,4,reps,0,20,No,4,0',
    '2027-02-28,버피,Cardio,23,reps,2,20,Yes,0,0',
    '2027-02-28,Running,Running,2,minutes,0,5,No,2,0',
    '',
  ]);
});

it.each([
  [
    'headers',
    0,
    '\uFEFF날짜,운동,카테고리,합계,단위,세트,하루 목표,목표 달성,최고 세트,최고 콤보',
  ],
  ['built-in names', 1, '2027-02-26,푸시업,상체,103,회,5,100,예,26,26'],
])('translates the %s', async (_description, lineIndex, expectedLine) => {
  const lines = await exportCsvLines(await launchWithFrozenBackup('ko-KR'));

  expect(lines[lineIndex]).toBe(expectedLine);
});

it.each([
  ['fr-FR', '\uFEFFDate;Exercice;'],
  ['es-ES', '\uFEFFFecha;Ejercicio;'],
  ['es-MX', '\uFEFFFecha,Ejercicio,'],
  ['ja-JP', '\uFEFF日付,種目,'],
])(
  'uses the delimiter that a spreadsheet in %s expects',
  async (languageTag, expectedPrefix) => {
    const [header] = await exportCsvLines(
      await launchWithFrozenBackup(languageTag),
    );
    expect(header).toContain(expectedPrefix);
  },
);

it.each(['=1+1', '+5 kg', '-1', '@home', '\t=1', '＝1+1', '=1\n+1'])(
  'keeps the name %j as text',
  async name => {
    const app = await launchStores();
    const exerciseId = app.exerciseStore
      .getState()
      .createCustomExercise({ name, category: 'core', mode: 'reps' });
    saveGoal(app, exerciseId);
    countReps(app, exerciseId, 1);
    expect((await exportCsvLines(app))[1]).toBe(
      `2027-03-01,"'${name}",Core,1,reps,0,20,No,1,1`,
    );
  },
);

it('omits an exercise whose reps were all removed', async () => {
  const app = await launchStores();
  countReps(app, 'squats', 1);
  countReps(app, 'push-ups', 1);
  app.counterStore.getState().removeRep('push-ups');
  expect((await exportCsvLines(app)).slice(1)).toEqual([
    '2027-03-01,Squats,Lower body,1,reps,0,,No,1,1',
    '',
  ]);
});

it('writes every row of a history that spans several pieces', async () => {
  const app = await launchStores();
  countReps(app, 'squats', 65, DAY_MS);
  expect((await exportCsvLines(app)).slice(1, -1)).toHaveLength(65);
});
