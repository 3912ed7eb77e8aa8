import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/localDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme/spacing';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { getDayStyle, type DayAppearance } from './dayAppearance';

export const DAY_TILE_INSET = 3;
const TILE_RADIUS = 12;

export interface CalendarDayState {
  appearance: DayAppearance;
  /** What `appearance` means, for screen readers. */
  statusLabel?: string;
  hasRestIcon?: boolean;
  isSelected?: boolean;
}

interface CalendarDayProps extends CalendarDayState {
  localDate: LocalDate;
  isToday: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  localDate,
  appearance,
  statusLabel,
  hasRestIcon = false,
  isSelected,
  isToday,
  isDisabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWeekdayMonthDay } = useFormatters();
  const { tileStyle, contentColor } = getDayStyle(appearance, colors);
  const labelParts = [
    formatWeekdayMonthDay(localDate),
    isToday && t('common.today'),
    statusLabel,
  ];
  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.day}
    >
      {isToday && (
        <View style={[styles.todayRing, { borderColor: colors.text }]} />
      )}
      <View style={[styles.tile, tileStyle]}>
        <AppText
          variant="caption"
          fontSize={14}
          weight="bold"
          isFigure
          maxFontScale={1.3}
          color={contentColor}
        >
          {Number(localDate.slice(-2))}
        </AppText>
        {hasRestIcon && (
          <Moon color={contentColor} fill={contentColor} size={10} />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, height: sizes.touchTarget },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: DAY_TILE_INSET,
    borderRadius: TILE_RADIUS,
  },
  todayRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: TILE_RADIUS + DAY_TILE_INSET,
    borderWidth: 1.5,
  },
});
