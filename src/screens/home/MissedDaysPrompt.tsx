import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { canRestDaysRestoreStreak } from '../../domain/restDay';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

interface MissedDaysPromptProps {
  onPress: () => void;
}

/** Explains a streak that has just ended, until today's goal starts a new one. */
export function MissedDaysPrompt({
  onPress,
}: MissedDaysPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const isVisible = useStoreValue(
    useStores().activityStore,
    ({ history, today }) =>
      history !== null &&
      today.status !== 'goal' &&
      canRestDaysRestoreStreak(history.pastDays),
  );
  if (!isVisible) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Flame}
        label={t('home.missedDays.title')}
        description={t('home.missedDays.message')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
