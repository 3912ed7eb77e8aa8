import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MINUTE_MS } from '../../domain/localTime';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';

interface ForgottenTimerSheetProps {
  exerciseName: string;
  uncreditedMinutes: number;
  onKeep: (minuteCount: number) => void;
}

/** Only an answer closes it, since any default would either lose or invent minutes. */
export function ForgottenTimerSheet({
  exerciseName,
  uncreditedMinutes,
  onKeep,
}: ForgottenTimerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [minuteCount, setMinuteCount] = useState(uncreditedMinutes);
  return (
    <Sheet
      isVisible
      title={t('timer.forgotten.title')}
      onClose={() => Keyboard.dismiss()}
      footer={
        <>
          <Button
            label={t('timer.forgotten.keep', { minutes: minuteCount })}
            onPress={() => onKeep(minuteCount)}
          />
          <Button
            label={t('timer.forgotten.discard')}
            variant="danger"
            size="medium"
            onPress={() => onKeep(0)}
          />
        </>
      }
    >
      <AppText tone="textSecondary">
        {t('timer.forgotten.message', {
          name: exerciseName,
          duration: formatDuration(uncreditedMinutes * MINUTE_MS),
        })}
      </AppText>
      <Stepper
        label={t('timer.forgotten.minutes')}
        value={minuteCount}
        min={0}
        max={uncreditedMinutes}
        onChange={setMinuteCount}
      />
      <AppText variant="caption" tone="textSecondary">
        {t(
          minuteCount < uncreditedMinutes
            ? 'timer.forgotten.willStop'
            : 'timer.forgotten.willContinue',
        )}
      </AppText>
    </Sheet>
  );
}
