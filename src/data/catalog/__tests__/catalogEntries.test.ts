import {
  createSearchIndex,
  searchExercises,
} from '../../../domain/exerciseSearch';
import { listCatalogEntries } from '../catalogEntries';

const CUSTOM_EXERCISES = [
  {
    id: 'custom-1',
    name: 'Wall sit',
    category: 'lowerBody',
    mode: 'timed',
    createdAt: 1,
  },
  {
    id: 'custom-2',
    name: 'Tyre flips',
    category: 'weights',
    mode: 'reps',
    createdAt: 2,
  },
];

it('lists custom exercises newest first, before the built-in ones', () => {
  const names = listCatalogEntries(CUSTOM_EXERCISES, 'en').map(
    ({ name }) => name,
  );

  expect(names.slice(0, 3)).toEqual(['Tyre flips', 'Wall sit', 'Push-ups']);
});

it('names the muscles in the requested language', () => {
  expect(listCatalogEntries([], 'fr')[0].muscleNames).toEqual([
    'Pectoraux',
    'Triceps',
  ]);
});

it.each([
  ['en', 'pushups', 'Push-ups'],
  ['en', 'PUSH UPS', 'Push-ups'],
  ['en', 'wallsit', 'Wall sit'],
  ['fr', 'developpe', 'Développé couché'],
  ['fr', 'pushups', 'Pompes'],
  ['ja', 'すくわっと', 'スクワット'],
  ['ja', 'ｽｸﾜｯﾄ', 'スクワット'],
  ['ja', 'PUSH UPS', '腕立て伏せ'],
  ['ko', 'ㅅㅋㅌ', '스쿼트'],
  ['ko', '스쿼ㅌ', '스쿼트'],
  ['ko', 'squats', '스쿼트'],
  ['es', 'dominadas', 'Dominadas'],
  ['es', 'pushups', 'Flexiones'],
])('in %s, the first match for "%s" is %s', (language, query, expectedName) => {
  const searchIndex = createSearchIndex(
    listCatalogEntries(CUSTOM_EXERCISES, language),
  );

  expect(searchExercises(searchIndex, query)[0]?.name).toBe(expectedName);
});

it.each([
  ['en', 'press-ups', 'push-ups'],
  ['en', 'star jumps', 'jumping-jacks'],
  ['en', 'RDL', 'romanian-deadlifts'],
  ['en', 'balasana', 'childs-pose'],
  ['en', 'warrior 2', 'warrior-2'],
  ['ko', '팔굽혀펴기', 'push-ups'],
  ['ko', '푸쉬업', 'push-ups'],
  ['ko', '턱걸이', 'pull-ups'],
  ['ko', '싯업', 'sit-ups'],
  ['ko', '점핑잭', 'jumping-jacks'],
  ['ko', 'RDL', 'romanian-deadlifts'],
  ['ja', 'うでたてふせ', 'push-ups'],
  ['ja', 'けんすい', 'pull-ups'],
  ['ja', 'プルアップ', 'pull-ups'],
  ['ja', 'なわとび', 'jump-rope'],
  ['fr', 'abdos', 'crunches'],
  ['fr', 'gainage dorsal', 'reverse-plank'],
  ['fr', 'developpe militaire', 'shoulder-press'],
  ['fr', 'adho mukha', 'downward-dog'],
  ['es', 'lagartijas', 'push-ups'],
  ['es', 'desplantes', 'lunges'],
  ['es', 'caminadora', 'treadmill-running'],
])('in %s, the alias "%s" finds %s first', (language, query, expectedId) => {
  const searchIndex = createSearchIndex(listCatalogEntries([], language));

  expect(searchExercises(searchIndex, query)[0]?.id).toBe(expectedId);
});

it('finds an exercise by an alias that other names contain', () => {
  const searchIndex = createSearchIndex(listCatalogEntries([], 'ja'));

  expect(
    searchExercises(searchIndex, 'プッシュアップ').map(({ id }) => id),
  ).toContain('push-ups');
});
