import { disassemble } from 'es-hangul';
import { splitIntoFoldedWords } from './splitIntoFoldedWords';

export interface SearchEntry {
  /** The name in the current language, or a custom name. */
  name: string;
  /** Absent for a custom exercise. */
  englishName?: string;
  /** Other names to match. */
  aliases?: readonly string[];
}

interface IndexedName {
  /** One element per character; a Hangul syllable is spelled as its jamo. */
  characters: string[];
  wordStartIndexes: number[];
}

type SearchIndex<Entry extends SearchEntry> = readonly {
  entry: Entry;
  localName: IndexedName;
  englishName: IndexedName;
  aliases: readonly IndexedName[];
}[];

/** Lower ranks are listed first. */
const MATCH_RANK = {
  wholeName: 0,
  nameStart: 1,
  wordStart: 2,
  substring: 3,
  separateWords: 4,
  none: Infinity,
};

/** Lists an English match after local matches of the same rank. */
const ENGLISH_RANK_PENALTY = 0.5;
/** Lists an alias match after name matches of the same rank. */
const ALIAS_RANK_PENALTY = 0.75;

function indexName(name: string): IndexedName {
  const characters: string[] = [];
  const wordStartIndexes: number[] = [];
  for (const word of splitIntoFoldedWords(name)) {
    wordStartIndexes.push(characters.length);
    characters.push(...Array.from(word, disassemble));
  }
  return { characters, wordStartIndexes };
}

/**
 * Returns how many `characters` from `startIndex` match `query`, or 0.
 * A Hangul syllable matches all of its jamo or only its initial consonant, and
 * `query` may end partway through one. Comparing jamo also lets a final
 * consonant start the next syllable: 슼 is what the field holds while typing 스쿼.
 */
function getMatchLength(
  characters: readonly string[],
  startIndex: number,
  query: string,
): number {
  let remainder = query;
  for (let index = startIndex; index < characters.length; index++) {
    const character = characters[index];
    if (!character || character[0] !== remainder[0]) {
      return 0;
    }
    if (character.startsWith(remainder)) {
      return index - startIndex + 1;
    }
    remainder = remainder.slice(
      remainder.startsWith(character) ? character.length : 1,
    );
  }
  return 0;
}

function hasMatch(characters: readonly string[], query: string): boolean {
  return characters.some(
    (_, index) => getMatchLength(characters, index, query) > 0,
  );
}

function rankName(
  { characters, wordStartIndexes }: IndexedName,
  queryWords: readonly string[],
): number {
  if (!queryWords.every(word => hasMatch(characters, word))) {
    return MATCH_RANK.none;
  }
  const query = queryWords.join('');
  const prefixLength = getMatchLength(characters, 0, query);
  if (prefixLength === characters.length) {
    return MATCH_RANK.wholeName;
  }
  if (prefixLength > 0) {
    return MATCH_RANK.nameStart;
  }
  if (
    wordStartIndexes.some(index => getMatchLength(characters, index, query) > 0)
  ) {
    return MATCH_RANK.wordStart;
  }
  return hasMatch(characters, query)
    ? MATCH_RANK.substring
    : MATCH_RANK.separateWords;
}

/** Normalizes every name and alias. Call it when the language or `entries` change, not per keystroke. */
export function createSearchIndex<Entry extends SearchEntry>(
  entries: readonly Entry[],
): SearchIndex<Entry> {
  return entries.map(entry => ({
    entry,
    localName: indexName(entry.name),
    englishName: indexName(entry.englishName ?? ''),
    aliases: (entry.aliases ?? []).map(indexName),
  }));
}

/**
 * Returns the entries that match `query`, best first and otherwise in their
 * original order. A blank `query` returns all of them.
 */
export function searchExercises<Entry extends SearchEntry>(
  searchIndex: SearchIndex<Entry>,
  query: string,
): Entry[] {
  const queryWords = splitIntoFoldedWords(query).map(disassemble);
  if (queryWords.length === 0) {
    return searchIndex.map(({ entry }) => entry);
  }
  return searchIndex
    .map(({ entry, localName, englishName, aliases }) => ({
      entry,
      rank: Math.min(
        rankName(localName, queryWords),
        rankName(englishName, queryWords) + ENGLISH_RANK_PENALTY,
        ...aliases.map(
          alias => rankName(alias, queryWords) + ALIAS_RANK_PENALTY,
        ),
      ),
    }))
    .filter(({ rank }) => rank !== MATCH_RANK.none)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}
