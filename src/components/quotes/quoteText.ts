import type { TFunction } from 'i18next';
import type { QuoteId } from '../../data/quotes';

/** Such a word would end a line alone, as in "Start with one. The". */
const SHORT_FIRST_WORD = /(\. [A-ZÀ][a-z]{0,2}) /g;

/** Korean and Japanese quotes contain line breaks, because automatic wrapping can split their words. */
export function formatCardQuote(t: TFunction, quoteId: QuoteId): string {
  return t(`quotes.lines.${quoteId}`).replace(SHORT_FIRST_WORD, '$1\u00A0');
}

export function formatSingleLineQuote(t: TFunction, quoteId: QuoteId): string {
  return formatCardQuote(t, quoteId).replaceAll('\n', '');
}
