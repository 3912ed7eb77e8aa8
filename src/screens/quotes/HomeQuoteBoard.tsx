import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuoteBoard } from '../../components/quotes/QuoteBoard';
import { QuoteLine } from '../../components/quotes/QuoteLine';
import { QuoteMarquee } from '../../components/quotes/QuoteMarquee';
import { formatSingleLineQuote } from '../../components/quotes/quoteText';
import { getDailyQuoteIndex } from '../../data/quotes';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useQuoteScroll } from './useQuoteScroll';

export function HomeQuoteBoard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAppActive = useIsAppActive();
  const isMotionReduced = useReducedMotion();
  const todayDate = useStoreValue(
    useStores().activityStore,
    state => state.today.localDate,
  );
  const scroll = useQuoteScroll(
    getDailyQuoteIndex(todayDate),
    isAppActive && !isMotionReduced,
  );
  const quote = formatSingleLineQuote(t, scroll.firstQuoteId);

  function handlePress(): void {
    navigation.navigate('QuoteShare', {
      quoteId: isMotionReduced
        ? scroll.firstQuoteId
        : scroll.getVisibleQuoteId(),
    });
  }

  return (
    <QuoteBoard label={t('quotes.boardLabel', { quote })} onPress={handlePress}>
      {isMotionReduced ? (
        <QuoteLine text={quote} />
      ) : (
        <QuoteMarquee
          quoteIds={scroll.mountedQuoteIds}
          leadingWidth={scroll.leadingWidth}
          scrollOffset={scroll.scrollOffset}
          onQuoteLayout={scroll.setQuoteWidth}
        />
      )}
    </QuoteBoard>
  );
}
