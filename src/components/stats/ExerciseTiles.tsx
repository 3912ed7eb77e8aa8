import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExerciseMode } from '../../domain/exercise';
import type { LocalDate } from '../../domain/localDate';
import type { ExerciseStats } from '../../domain/statistics/exerciseStats';
import { useFormatters } from '../../hooks/useFormatters';
import { MISSING_VALUE } from '../../i18n/createFormatters';
import { formatPastDate } from '../../i18n/formatPastDates';
import { StatGrid } from './StatGrid';
import { StatTile } from './StatTile';

const RECORD_NAMES = ['bestSet', 'bestDay'] as const;

interface ExerciseTilesProps {
  stats: ExerciseStats;
  mode: ExerciseMode;
  todayDate: LocalDate;
}

export function ExerciseTiles({
  stats,
  mode,
  todayDate,
}: ExerciseTilesProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const unit = mode === 'timed' ? t('stats.minuteUnit') : undefined;

  function renderMissingTile(label: string): ReactElement {
    return (
      <StatTile
        key={label}
        label={label}
        value={MISSING_VALUE}
        tone="textSecondary"
        caption={t('stats.noRecord')}
      />
    );
  }

  return (
    <StatGrid>
      <StatTile
        label={t(`stats.total.${mode}`)}
        value={formatters.formatNumber(stats.totalReps)}
        suffix={unit}
        caption={t('common.sets', { count: stats.setCount })}
      />
      {stats.dailyAverage === null ? (
        renderMissingTile(t('stats.dailyAverage'))
      ) : (
        <StatTile
          label={t('stats.dailyAverage')}
          value={formatters.formatAverage(stats.dailyAverage)}
          suffix={unit}
          caption={t('stats.averagedDays', { count: stats.averagedDayCount })}
        />
      )}
      {RECORD_NAMES.map(recordName => {
        const record = stats[recordName];
        const label = t(`stats.${recordName}`);
        return record ? (
          <StatTile
            key={label}
            label={label}
            value={formatters.formatNumber(record.reps)}
            suffix={unit}
            tone="record"
            caption={formatPastDate(formatters, record.localDate, todayDate)}
          />
        ) : (
          renderMissingTile(label)
        );
      })}
    </StatGrid>
  );
}
