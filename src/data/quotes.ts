import { DAY_MS, type LocalDate } from '../domain/localDate';

/** The keys of `quotes.lines` in the translations, in the board's order. */
export const QUOTE_IDS = [
  'smallSets',
  'startWithOne',
  'floorIsOpen',
  'moodFollows',
  'slowRep',
  'tiredDays',
  'oldRecord',
  'fiveMinutes',
  'nobodyWatching',
  'restIsTraining',
  'nextRep',
  'gravity',
  'missedDay',
  'formFirst',
  'bodyRemembers',
  'shoelaces',
  'ordinaryDays',
  'breathe',
  'ownPace',
  'keptPromise',
  'wobble',
  'matSized',
  'giftForTomorrow',
  'downAndUp',
  'thousand',
  'habitCarries',
  'noPerfectTime',
  'lighterWeight',
  'quietProgress',
  'kettle',
  'beginAgain',
  'heartbeat',
  'leaveOne',
  'weather',
  'onlyRival',
  'stairs',
  'lowBar',
  'stretch',
  'zeroToOne',
  'seeYouTomorrow',
] as const;
export type QuoteId = (typeof QUOTE_IDS)[number];

/** `quoteIndex` wraps around. */
export function getQuoteId(quoteIndex: number): QuoteId {
  return QUOTE_IDS[quoteIndex % QUOTE_IDS.length] ?? QUOTE_IDS[0];
}

/** The board starts one quote further on each date. */
export function getDailyQuoteIndex(localDate: LocalDate): number {
  return (Date.parse(localDate) / DAY_MS) % QUOTE_IDS.length;
}
