import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getMonthEnd,
  getMonthStart,
  listWeekdays,
  type LocalDate,
  type Weekday,
} from '../../domain/localDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/formatPastDates';
import { sizes, spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import {
  CalendarDay,
  DAY_TILE_INSET,
  type CalendarDayState,
} from './CalendarDay';
import { listMonthWeeks } from './listMonthWeeks';

const MAX_WEEK_COUNT = 6;

interface MonthCalendarProps {
  /** Its month shows first. */
  todayDate: LocalDate;
  /** Dates outside these inclusive bounds are disabled. */
  minDate: LocalDate;
  maxDate?: LocalDate;
  firstWeekday: Weekday;
  /** Reserves six weeks, so that the month buttons of a bottom sheet do not move. */
  hasFixedHeight?: boolean;
  getDayState: (localDate: LocalDate) => CalendarDayState;
  onDayPress: (localDate: LocalDate) => void;
}

export function MonthCalendar({
  todayDate,
  minDate,
  maxDate,
  firstWeekday,
  hasFixedHeight = false,
  getDayState,
  onDayPress,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthYear, formatWeekday } = useFormatters();
  const [monthOffset, setMonthOffset] = useState(0);
  const [announcement, setAnnouncement] = useState<string>();
  const monthStart = getMonthStart(todayDate, monthOffset);
  useAnnouncement(announcement);

  function showMonth(nextOffset: number): void {
    setMonthOffset(nextOffset);
    setAnnouncement(formatMonthYear(getMonthStart(todayDate, nextOffset)));
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText
          variant="name"
          role="heading"

          maxFontScale={1.4}
          style={styles.fill}
        >
          {capitalizeText(formatMonthYear(monthStart))}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={t('day.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => showMonth(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('day.nextMonth')}
          isDisabled={
            maxDate !== undefined && getMonthEnd(monthStart) >= maxDate
          }
          onPress={() => showMonth(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(firstWeekday).map(weekday => (
          <AppText
            key={weekday}
            variant="micro"
            tone="textSecondary"
            align="center"
            maxFontScale={1.2}
            style={styles.fill}
          >
            {formatWeekday(weekday, 'short')}
          </AppText>
        ))}
      </View>
      <View style={hasFixedHeight && styles.fixedHeight}>
        {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((localDate, columnIndex) =>
              localDate ? (
                <CalendarDay
                  key={columnIndex}
                  {...getDayState(localDate)}
                  localDate={localDate}
                  isToday={localDate === todayDate}
                  isDisabled={
                    localDate < minDate ||
                    (maxDate !== undefined && localDate > maxDate)
                  }
                  onPress={() => onDayPress(localDate)}
                />
              ) : (
                <View key={columnIndex} style={styles.fill} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Extends into the card's padding, which makes each day 48 dp wide on a 390 dp window.
  week: { flexDirection: 'row', marginHorizontal: -2 * DAY_TILE_INSET },
  weekdays: { marginTop: spacing.md, marginBottom: spacing.xs },
  fixedHeight: { height: MAX_WEEK_COUNT * sizes.touchTarget },
  fill: { flex: 1 },
});
