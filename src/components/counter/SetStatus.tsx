import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExerciseMode } from '../../domain/exercise';
import type { SetProgress } from '../../domain/setProgress';
import { AppText } from '../common/AppText';

interface SetStatusProps {
  progress: SetProgress;
  setCount: number;
  mode: ExerciseMode;
  fontSize: number;
  maxFontScale: number;
}

export function SetStatus({
  progress,
  setCount,
  mode,
  ...sizeProps
}: SetStatusProps): ReactElement {
  const { t } = useTranslation();
  if (progress.isCompleted) {
    return (
      <AppText variant="heading" align="center" {...sizeProps}>
        {t('counter.allSetsDone', { count: setCount })}
      </AppText>
    );
  }
  return (
    <AppText variant="heading" align="center" {...sizeProps}>
      {t('counter.currentSet', {
        current: progress.currentSet,
        total: setCount,
      })}
      <AppText
        variant="heading"
        weight="semiBold"
        tone="heroTextSecondary"
        {...sizeProps}
      >
        {' · '}
        {t(`counter.remaining.${mode}`, {
          amount: progress.remainingRepsInSet,
        })}
      </AppText>
    </AppText>
  );
}
