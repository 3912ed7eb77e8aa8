import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getComboTier } from '../../domain/combo';
import { getWeekday, WEEKDAYS } from '../../domain/localDate';
import type { OverallStats } from '../../domain/statistics/overallStats';
import type { TrainingDay } from '../../domain/trainingDay';
import { useFormatters } from '../../hooks/useFormatters';
import { MISSING_VALUE } from '../../i18n/createFormatters';
import { StatGrid } from './StatGrid';
import { StatTile } from './StatTile';

interface OverallTilesProps {
  stats: OverallStats;
  today: TrainingDay;
}

export function OverallTiles({
  stats,
  today,
}: OverallTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatMonthDay, formatWeekday } = useFormatters();
  const { dayCount, dueDayCount, restDayCount } = stats;
  // A single rep is not a combo.
  const bestCombo = stats.bestCombo?.combo === 1 ? null : stats.bestCombo;
  const hasDueDays = dueDayCount > 0;

  function describeBestCombo(): string {
    if (!bestCombo) {
      return t('stats.noRecord');
    }
    const { combo, localDate } = bestCombo;
    const tier = getComboTier(combo);
    const pastDateText =
      dayCount <= WEEKDAYS.length
        ? formatWeekday(getWeekday(localDate), 'long')
        : formatMonthDay(localDate);
    const dateText =
      localDate === today.localDate ? t('common.today') : pastDateText;
    return tier ? `${t(`common.comboTiers.${tier}`)} · ${dateText}` : dateText;
  }

  return (
    <StatGrid>
      <StatTile
        label={t('stats.sets')}
        value={formatNumber(stats.setCount)}
        caption={t('common.exercises', { count: stats.exerciseTotals.length })}
      />
      <StatTile
        label={t('stats.goalDays')}
        value={hasDueDays ? formatNumber(stats.goalDayCount) : MISSING_VALUE}
        suffix={hasDueDays ? `/ ${formatNumber(dueDayCount)}` : undefined}
        tone={hasDueDays ? 'accent' : 'textSecondary'}
        caption={
          dayCount > 1 && restDayCount > 0
            ? t('stats.restDays', { count: restDayCount })
            : t(`stats.todayStatus.${today.status}`)
        }
      />
      <StatTile
        label={t('stats.streak')}
        value={t('common.days', { count: stats.currentStreak })}
        tone={stats.currentStreak > 0 ? 'streak' : 'textSecondary'}
        isFigure={false}
        caption={t('stats.longestStreak', { dayCount: stats.longestStreak })}
      />
      <StatTile
        label={t('stats.bestCombo')}
        value={bestCombo ? `×${formatNumber(bestCombo.combo)}` : MISSING_VALUE}
        tone={bestCombo ? 'record' : 'textSecondary'}
        caption={describeBestCombo()}
      />
    </StatGrid>
  );
}
