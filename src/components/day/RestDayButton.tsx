import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../domain/localDate';
import { canMarkRestDay, REST_DAY_LOOKBACK_DAYS } from '../../domain/restDay';
import type { TrainingDay } from '../../domain/trainingDay';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface RestDayButtonProps {
  day: TrainingDay;
  todayDate: LocalDate;
  onChange: (isRest: boolean) => void;
}

/** For a date that is too old to change, it explains the limit where the trainee would miss the button. */
export function RestDayButton({
  day: { localDate, status, isMarkedRest },
  todayDate,
  onChange,
}: RestDayButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'rest' && !isMarkedRest) {
    return null;
  }
  if (canMarkRestDay(localDate, todayDate)) {
    return (
      <Button
        label={t(isMarkedRest ? 'day.unmarkRest' : 'day.markRest')}
        icon={isMarkedRest ? Sun : Moon}
        variant="secondary"
        onPress={() => onChange(!isMarkedRest)}
      />
    );
  }
  return status === 'goal' ? null : (
    <AppText variant="caption" tone="textSecondary" align="center">
      {t('day.restLimit', { dayCount: REST_DAY_LOOKBACK_DAYS })}
    </AppText>
  );
}
