import type { TFunction } from 'i18next';
import type { QuoteId } from '../../data/quotes';

/** Korean and Japanese quotes contain line breaks, because automatic wrapping can split their words. */
export function formatCardQuote(t: TFunction, quoteId: QuoteId): string {
  return t(`quotes.lines.${quoteId}`);
}

export function formatSingleLineQuote(t: TFunction, quoteId: QuoteId): string {
  return formatCardQuote(t, quoteId).replaceAll('\n', '');
}
