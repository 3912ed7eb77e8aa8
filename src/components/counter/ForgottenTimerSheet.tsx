import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';

interface ForgottenTimerSheetProps {
  exerciseName: string;
  uncreditedMinutes: number;
  suggestedMinutes: number;
  onKeep: (minuteCount: number) => void;
}

/** Only an answer closes it, since any default would either lose or invent minutes. */
export function ForgottenTimerSheet({
  exerciseName,
  uncreditedMinutes,
  suggestedMinutes,
  onKeep,
}: ForgottenTimerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [minuteCount, setMinuteCount] = useState(suggestedMinutes);
  const duration = t('timer.forgotten.duration', {
    hours: Math.floor(uncreditedMinutes / 60),
    minutes: uncreditedMinutes % 60,
  });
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
            label={t('timer.forgotten.keepAll', { duration })}
            variant="secondary"
            size="medium"
            onPress={() => onKeep(uncreditedMinutes)}
          />
        </>
      }
    >
      <AppText maxFontScale={1.4} tone="textSecondary">
        {t('timer.forgotten.message', {
          name: exerciseName,
          duration,
        })}
      </AppText>
      <Stepper
        label={t('timer.forgotten.minutes')}
        value={minuteCount}
        min={0}
        max={uncreditedMinutes}
        onChange={setMinuteCount}
      />
      <AppText maxFontScale={1.4} variant="caption" tone="textSecondary">
        {t(
          minuteCount < uncreditedMinutes
            ? 'timer.forgotten.willStop'
            : 'timer.forgotten.willContinue',
        )}
      </AppText>
    </Sheet>
  );
}
