import { createSearchIndex, searchExercises } from '../exerciseSearch';

function searchNames(names, query) {
  const searchIndex = createSearchIndex(names.map(name => ({ name })));
  return searchExercises(searchIndex, query).map(({ name }) => name);
}

describe('matching', () => {
  it.each([
    ['pushups', 'Push-ups'],
    ['PUSH UPS', 'Push-ups'],
    ['push–ups', 'Push-ups'],
    ['ｐｕｓｈ\u3000ｕｐｓ', 'Push-ups'],
    ['dead lift', 'Deadlifts'],
    ['bicep curl', 'Biceps curls'],
    ['squat jump', 'Jump squats'],
    ['childs pose', 'Child’s pose'],
    ["child's", 'Child’s pose'],
    ['developpe', 'Développé couché'],
    ['de\u0301veloppe\u0301', 'Développé couché'],
    ['coeur', 'Ouverture du cœur'],
    ['CŒUR', 'Ouverture du coeur'],
    ['nino', 'Postura del niño'],
    ['すくわっと', 'スクワット'],
    ['ｽｸﾜｯﾄ', 'スクワット'],
    ['ﾍﾞﾝﾁ', 'ベンチプレス'],
    ['ぷらんく', 'プランク'],
    ['モモ', 'もも上げ'],
    ['腕立て', '膝つき腕立て伏せ'],
    ['ろーるあっぷ', 'ロール・アップ'],
    ['(a+', 'Drill (A+)'],
    ['💪', 'Arms 💪'],
  ])('"%s" finds %s', (query, name) => {
    expect(searchNames([name, 'Yoga'], query)).toEqual([name]);
  });

  it.each([
    ['pullups', 'Push-ups'],
    ['planks', 'Plank'],
    ['side squat', 'Jump squats'],
    ['.*', 'Plank'],
    ['ふらんく', 'プランク'],
    ['ぶらんく', 'プランク'],
    ['でっと', 'デッドリフト'],
    ['💪', 'Legs 👟'],
  ])('"%s" does not find %s', (query, name) => {
    expect(searchNames([name], query)).toEqual([]);
  });

  it('finds an entry by its English name', () => {
    const entry = { id: 'push-ups', name: 'Pompes', englishName: 'Push-ups' };

    expect(searchExercises(createSearchIndex([entry]), 'push')).toEqual([
      entry,
    ]);
  });

  it('lists an entry once when both names match', () => {
    const entry = { name: 'Squats', englishName: 'Squats' };

    expect(searchExercises(createSearchIndex([entry]), 'squ')).toEqual([entry]);
  });

  it.each(['', '  ', '-'])('returns every entry for %j', query => {
    expect(searchNames(['Squats', 'Dips'], query)).toEqual(['Squats', 'Dips']);
  });
});

describe('Korean input', () => {
  it.each(['ㅅ', '스', '슼', '스ㅋ', '스쿠', '스쿼', '스퀕', '스쿼트'])(
    'finds 스쿼트 at the composition state %s',
    query => {
      expect(searchNames(['런지', '스쿼트'], query)).toEqual(['스쿼트']);
    },
  );

  it.each([
    ['initial consonants', 'ㅅㅋㅌ', '스쿼트'],
    ['initial consonants across a space', 'ㅈㅍㅅㅋ', '점프 스쿼트'],
    ['initial consonants merged into a cluster', 'ㄺㅍㄽ', '레그 프레스'],
    ['syllables mixed with initial consonants', '슼ㅌ', '스쿼트'],
    ['initial consonants after a Latin letter', 'vㅇ', 'V업'],
    ['a final cluster that spans two syllables', '팕', '팔굽혀펴기'],
    ['conjoining jamo', '런지'.normalize('NFD'), '런지'],
  ])('accepts %s', (_, query, name) => {
    expect(searchNames([name, '버피'], query)).toEqual([name]);
  });

  it('does not treat a final consonant of the name as an initial', () => {
    expect(searchNames(['런지'], 'ㄴㅈ')).toEqual([]);
  });

  it('does not match a syllable with another vowel', () => {
    expect(searchNames(['스쿼트'], '사쿼트')).toEqual([]);
  });
});

describe('ranking', () => {
  it('lists Push-ups before Knee push-ups for "pushups"', () => {
    expect(searchNames(['Knee push-ups', 'Push-ups'], 'pushups')).toEqual([
      'Push-ups',
      'Knee push-ups',
    ]);
  });

  it('orders by whole name, name start, word start, then substring', () => {
    expect(
      searchNames(['Throws', 'Band rows', 'Rowing', 'Row'], 'row'),
    ).toEqual(['Row', 'Rowing', 'Band rows', 'Throws']);
  });

  it('lists adjacent words before separate words', () => {
    expect(
      searchNames(['Leg side raises', 'Side leg raises'], 'leg raises'),
    ).toEqual(['Side leg raises', 'Leg side raises']);
  });

  it('ranks the initial consonants of a whole name first', () => {
    expect(searchNames(['플랭크 잭', '플랭크'], 'ㅍㄹㅋ')).toEqual([
      '플랭크',
      '플랭크 잭',
    ]);
  });

  it('keeps the original order of equal matches', () => {
    expect(searchNames(['Sumo squats', 'Jump squats'], 'squats')).toEqual([
      'Sumo squats',
      'Jump squats',
    ]);
  });

  it('lists a local match before an equal English match', () => {
    const englishMatch = { name: 'Tractions', englishName: 'Pull-ups' };
    const localMatch = { name: 'Pull-over', englishName: 'Dumbbell pullovers' };
    const searchIndex = createSearchIndex([englishMatch, localMatch]);

    expect(searchExercises(searchIndex, 'pull')).toEqual([
      localMatch,
      englishMatch,
    ]);
  });
});

describe('aliases', () => {
  function searchEntries(entries, query) {
    return searchExercises(createSearchIndex(entries), query).map(
      ({ name }) => name,
    );
  }

  it.each([
    ['PRESSUPS', 'Press-ups'],
    ['ㅍㄱㅎ', '팔굽혀펴기'],
    ['ウデタテ', 'うでたてふせ'],
  ])('matches "%s" to the normalized alias %s', (query, alias) => {
    expect(
      searchEntries([{ name: 'Pompes', aliases: [alias] }], query),
    ).toEqual(['Pompes']);
  });

  it('lists a whole alias before separate words of an English name', () => {
    const entries = [
      { name: 'Élévations latérales', aliases: ['Side raises'] },
      { name: 'Abductions de hanche', englishName: 'Side-lying leg raises' },
    ];

    expect(searchEntries(entries, 'side raises')).toEqual([
      'Élévations latérales',
      'Abductions de hanche',
    ]);
  });

  it('ranks each entry once, by its best alias', () => {
    const entries = [
      { name: 'Knee push-ups', aliases: ['Knee press-ups'] },
      { name: 'Push-ups', aliases: ['Full press-ups', 'Press-ups'] },
    ];

    expect(searchEntries(entries, 'press-ups')).toEqual([
      'Push-ups',
      'Knee push-ups',
    ]);
  });

  it('does not match query words across two aliases', () => {
    const entries = [
      { name: 'Bench dips', aliases: ['Triceps dips', 'Chair dips'] },
    ];

    expect(searchEntries(entries, 'triceps chair')).toEqual([]);
  });
});
