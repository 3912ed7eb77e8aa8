import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayStatus } from '../../domain/trainingDay';
import { useTheme } from '../../hooks/useTheme';
import { Badge } from '../common/Badge';

interface DayStatusBadgeProps {
  status: DayStatus;
  isToday: boolean;
}

export function DayStatusBadge({
  status,
  isToday,
}: DayStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const labelKey = status === 'incomplete' && isToday ? 'open' : status;
  return (
    <Badge
      label={t(`day.status.${labelKey}`)}
      color={status === 'goal' ? colors.accent : colors.textSecondary}
    />
  );
}
