import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { HighTotalConfirmation } from '../../components/day/HighTotalConfirmation';
import { TotalField } from '../../components/day/TotalField';
import { needsCorrectionConfirmation } from '../../domain/correction';
import { getReps } from '../../domain/daySummary';
import { getDailyTarget } from '../../domain/goal';
import type { LocalDate } from '../../domain/localDate';
import { parseDailyTotal } from '../../domain/parseDailyTotal';
import { MAX_DAILY_REPS } from '../../domain/repEvent';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useFormatters } from '../../hooks/useFormatters';
import { useStores } from '../../hooks/useStores';
import { useTrainingDays } from '../../hooks/useTrainingDays';
import { formatAmount } from '../../i18n/formatAmounts';
import { formatDayTitle } from '../../i18n/formatPastDates';
import { spacing } from '../../theme/spacing';

type SubmitStatus = 'idle' | 'invalid' | 'saving' | 'failed';

interface CorrectTotalFormProps {
  exerciseId: string;
  localDate: LocalDate;
  /** `undefined` until the first edit. The parent keeps it, because the lock unmounts a sheet's content. */
  typedText: string | undefined;
  onChangeText: (text: string) => void;
  onSaved: () => void;
  onCancel: () => void;
}

/** The content of a sheet. */
export function CorrectTotalForm({
  exerciseId,
  localDate,
  typedText,
  onChangeText,
  onSaved,
  onCancel,
}: CorrectTotalFormProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { counterStore } = useStores();
  const { name, mode } = useExerciseResolver()(exerciseId);
  const { getDay, todayDate } = useTrainingDays();
  const day = getDay(localDate);

  const [status, setStatus] = useState<SubmitStatus>('idle');
  const [isConfirming, setIsConfirming] = useState(false);
  const reps = getReps(day.summary, exerciseId);
  const goal = day.goals.get(exerciseId);
  // An unedited field follows a running timer, so that saving it removes no minute.
  const text = typedText ?? String(reps);
  const { total, error } = parseDailyTotal(text);

  function getErrorMessage(): string | undefined {
    if (error === 'aboveLimit' || (error && status === 'invalid')) {
      return t(`day.correction.${error}`, { limit: MAX_DAILY_REPS });
    }
    return status === 'failed' ? t('day.correction.failed') : undefined;
  }

  function saveTotal(): void {
    setStatus('saving');
    counterStore
      .getState()
      .correctTotal(exerciseId, localDate, total)
      .then(onSaved, () => {
        setStatus('failed');
        setIsConfirming(false);
      });
  }

  function handleChangeText(nextText: string): void {
    onChangeText(nextText);
    setStatus('idle');
  }

  function handleSubmit(): void {
    if (error) {
      setStatus('invalid');
    } else if (total === reps) {
      onCancel();
    } else if (needsCorrectionConfirmation(day, exerciseId, total)) {
      setIsConfirming(true);
    } else {
      saveTotal();
    }
  }

  return (
    <>
      <AppText weight="medium" tone="textSecondary" maxFontScale={1.4}>
        {name} · {formatDayTitle(formatters, localDate, todayDate)}
      </AppText>
      {isConfirming ? (
        <HighTotalConfirmation
          amount={formatAmount(t, mode, total)}
          isSaving={status === 'saving'}
          onConfirm={saveTotal}
          onEdit={() => setIsConfirming(false)}
        />
      ) : (
        <>
          <TotalField
            label={t(`day.correction.total.${mode}`)}
            text={text}
            total={total}
            hint={
              goal &&
              t('day.goal', {
                amount: formatAmount(t, mode, getDailyTarget(goal)),
              })
            }
            errorMessage={getErrorMessage()}
            onChangeText={handleChangeText}
            onSubmit={handleSubmit}
          />
          <View style={styles.buttons}>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              label={t('common.save')}
              isDisabled={status === 'saving'}
              onPress={handleSubmit}
              style={styles.button}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
