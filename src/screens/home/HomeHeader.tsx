import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { Skeleton } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { calculateLifetimeTotals } from '../../domain/history';
import { useFormatters } from '../../hooks/useFormatters';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/radii';

interface HomeHeaderProps {
  hasActions: boolean;
}

export function HomeHeader({ hasActions }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWeekdayMonthDay } = useFormatters();
  const navigation = useNavigation();
  const { activityStore } = useStores();
  const todayDate = useStoreValue(
    activityStore,
    state => state.today.localDate,
  );
  const streak = useStoreValue(
    activityStore,
    ({ history, today }) =>
      history && calculateLifetimeTotals(history, today).currentStreak,
  );

  const actions = (
    <>
      {streak === null ? (
        <Skeleton width={96} height={36} borderRadius={radii.pill} />
      ) : (
        <Chip
          icon={Flame}
          label={t('common.days', { count: streak })}
          aria-label={t('home.streak', { count: streak })}
          color={streak > 0 ? colors.streak : colors.textSecondary}
          onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}
        />
      )}
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('home.addExercise')}
        onPress={() => navigation.navigate('Catalog')}
      />
    </>
  );
  return (
    <TabHeader
      eyebrow={formatWeekdayMonthDay(todayDate)}
      title={t('common.today')}
      actions={hasActions && actions}
    />
  );
}
