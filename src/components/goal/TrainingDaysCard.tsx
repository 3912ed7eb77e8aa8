import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listWeekdays, WEEKDAYS, type Weekday } from '../../domain/localDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WeekdayToggle } from './WeekdayToggle';

interface TrainingDaysCardProps {
  scheduledWeekdays: readonly Weekday[];
  firstWeekday: Weekday;
  /** Called with at least one weekday, in ascending order. */
  onChange: (scheduledWeekdays: Weekday[]) => void;
}

export function TrainingDaysCard({
  scheduledWeekdays,
  firstWeekday,
  onChange,
}: TrainingDaysCardProps): ReactElement {
  const { t } = useTranslation();
  // The error belongs to one value of `scheduledWeekdays`, which the parent can also replace.
  const [weekdaysWithError, setWeekdaysWithError] =
    useState<readonly Weekday[]>();
  const errorMessage = weekdaysWithError
    ? t('goal.trainingDays.minimum')
    : undefined;
  const dayCount = scheduledWeekdays.length;
  useAnnouncement(errorMessage);

  if (weekdaysWithError && weekdaysWithError !== scheduledWeekdays) {
    setWeekdaysWithError(undefined);
  }

  function handleToggle(weekday: Weekday): void {
    const nextWeekdays = scheduledWeekdays.includes(weekday)
      ? scheduledWeekdays.filter(scheduled => scheduled !== weekday)
      : [...scheduledWeekdays, weekday].sort((left, right) => left - right);
    setWeekdaysWithError(
      nextWeekdays.length === 0 ? scheduledWeekdays : undefined,
    );
    if (nextWeekdays.length > 0) {
      onChange(nextWeekdays);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="name" style={styles.label}>
          {t('goal.trainingDays.label')}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {dayCount === WEEKDAYS.length
            ? t('goal.trainingDays.everyDay')
            : t('goal.trainingDays.perWeek', { dayCount })}
        </AppText>
      </View>
      <View
        role="group"
        aria-label={t('goal.trainingDays.label')}
        style={styles.weekdays}
      >
        {listWeekdays(firstWeekday).map(weekday => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isSelected={scheduledWeekdays.includes(weekday)}
            onToggle={() => handleToggle(weekday)}
          />
        ))}
      </View>
      {errorMessage ? (
        <AppText variant="caption" tone="danger" role="alert">
          {errorMessage}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  // Extends into the card's padding, which makes each target 48 dp wide on a 390 dp window.
  weekdays: { flexDirection: 'row', marginHorizontal: -6 },
});
