import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModalProps } from '../../components/common/AppModal';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import type { CalendarDayState } from '../../components/day/CalendarDay';
import { MonthCalendar } from '../../components/day/MonthCalendar';
import { addDays, listDates, type LocalDate } from '../../domain/localDate';
import { REST_DAY_LOOKBACK_DAYS } from '../../domain/restDay';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { spacing } from '../../theme/spacing';
import { applyDatePress, type DateSelection } from './dateSelection';

/** Today is selected until the trainee presses a date. */
export function RestDaysSheet({
  isVisible,
  onClose,
}: Omit<ModalProps, 'onClosed'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { deviceLocale } = useServices();
  const { activityStore, toastStore } = useStores();
  const todayDate = useStoreValue(
    activityStore,
    state => state.today.localDate,
  );
  const restDates = useStoreValue(activityStore, state => state.restDates);
  const [selection, setSelection] = useState<DateSelection | null>(null);
  const startDate = selection?.startDate ?? todayDate;
  const endDate = selection?.endDate ?? todayDate;
  const selectedDates = listDates(startDate, endDate);
  const markedCount = selectedDates.filter(date => restDates.has(date)).length;
  const unmarkedCount = selectedDates.length - markedCount;

  function getDayState(localDate: LocalDate): CalendarDayState {
    const isMarked = restDates.has(localDate);
    const isSelected = localDate >= startDate && localDate <= endDate;
    const selectedAppearance =
      localDate === startDate || localDate === endDate ? 'filled' : 'tinted';
    const unselectedAppearance = isMarked ? 'dashed' : 'plain';
    return {
      appearance: isSelected ? selectedAppearance : unselectedAppearance,
      statusLabel: isMarked ? t('common.restDay') : undefined,
      hasRestIcon: isMarked,
      isSelected,
    };
  }

  function saveSelection(isRest: boolean): void {
    const { setRestDates } = activityStore.getState();
    const changedDates = setRestDates(selectedDates, isRest);
    handleClose();
    toastStore.getState().showToast(
      t(isRest ? 'day.restDays.marked' : 'day.restDays.unmarked', {
        count: changedDates.length,
      }),
      {
        label: t('common.undo'),
        onPress: () => setRestDates(changedDates, !isRest),
      },
    );
  }

  function handleClose(): void {
    setSelection(null);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={handleClose}
      title={t('day.restDays.title')}
      accessory={
        <Badge
          label={
            selection ? formatDateRange(startDate, endDate) : t('common.today')
          }
        />
      }
      footer={
        <View style={styles.buttons}>
          {markedCount > 0 && (
            <Button
              label={t('day.restDays.unmark', { count: markedCount })}
              variant="secondary"
              onPress={() => saveSelection(false)}
              style={styles.button}
            />
          )}
          {unmarkedCount > 0 && (
            <Button
              label={
                selection
                  ? t('day.restDays.mark', { count: unmarkedCount })
                  : t('day.restDays.markToday')
              }
              icon={Moon}
              onPress={() => saveSelection(true)}
              style={styles.button}
            />
          )}
        </View>
      }
    >
      <AppText variant="caption" tone="textSecondary" maxFontScale={1.4}>
        {t('day.restDays.hint')}
      </AppText>
      <MonthCalendar
        todayDate={todayDate}
        minDate={addDays(todayDate, -REST_DAY_LOOKBACK_DAYS)}
        firstWeekday={deviceLocale.getFirstWeekday()}
        hasFixedHeight
        getDayState={getDayState}
        onDayPress={localDate =>
          setSelection(applyDatePress(selection, localDate))
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
