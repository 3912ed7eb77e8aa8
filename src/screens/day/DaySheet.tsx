import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Sheet } from '../../components/common/Sheet';
import { DayStatusBadge } from '../../components/day/DayStatusBadge';
import { ExerciseResultRow } from '../../components/day/ExerciseResultRow';
import { RestDayButton } from '../../components/day/RestDayButton';
import { SheetNotice } from '../../components/day/SheetNotice';
import type { LocalDate } from '../../domain/localDate';
import { listExerciseResults } from '../../domain/statistics/exerciseDay';
import { useExerciseResolver } from '../../hooks/useExerciseResolver';
import { useFormatters } from '../../hooks/useFormatters';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTrainingDays } from '../../hooks/useTrainingDays';
import { formatDayTitle } from '../../i18n/formatPastDates';
import { CorrectTotalForm } from './CorrectTotalForm';

type DayChange = 'corrected' | 'marked' | 'unmarked';

interface DaySheetProps {
  localDate: LocalDate;
  /** The sheet has left the screen, and must be unmounted. */
  onClosed: () => void;
}

/** Opens when it mounts. A correction replaces its content, since iOS shows one modal at a time. */
export function DaySheet({ localDate, onClosed }: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const resolveExercise = useExerciseResolver();
  const { activityStore, exerciseStore } = useStores();
  const exerciseOrder = useStoreValue(
    exerciseStore,
    state => state.exerciseOrder,
  );
  const { getDay, todayDate } = useTrainingDays();
  const day = getDay(localDate);
  const [isVisible, setIsVisible] = useState(true);
  const [editedExerciseId, setEditedExerciseId] = useState<string | null>(null);
  const [typedText, setTypedText] = useState<string>();
  const [lastChange, setLastChange] = useState<DayChange | null>(null);
  const modalProps = {
    isVisible,
    onClose: () => setIsVisible(false),
    onClosed,
  };

  function handleCorrect(exerciseId: string): void {
    setEditedExerciseId(exerciseId);
    setTypedText(undefined);
  }

  function handleSaved(): void {
    setEditedExerciseId(null);
    setLastChange('corrected');
  }

  function handleRestChange(isRest: boolean): void {
    activityStore.getState().setRestDates([localDate], isRest);
    setLastChange(isRest ? 'marked' : 'unmarked');
  }

  function handleRestUndo(): void {
    activityStore.getState().setRestDates([localDate], !day.isMarkedRest);
    setLastChange(null);
  }

  if (editedExerciseId !== null) {
    return (
      <Sheet {...modalProps} title={t('day.correction.title')}>
        <CorrectTotalForm
          exerciseId={editedExerciseId}
          localDate={localDate}
          typedText={typedText}
          onChangeText={setTypedText}
          onSaved={handleSaved}
          onCancel={() => setEditedExerciseId(null)}
        />
      </Sheet>
    );
  }

  const results = listExerciseResults(day, exerciseOrder);
  return (
    <Sheet
      {...modalProps}
      title={formatDayTitle(formatters, localDate, todayDate)}
      accessory={
        <DayStatusBadge status={day.status} isToday={localDate === todayDate} />
      }
      footer={
        lastChange && (
          <SheetNotice
            message={t(`day.changes.${lastChange}`)}
            onUndo={lastChange === 'corrected' ? undefined : handleRestUndo}
          />
        )
      }
    >
      {results.map(result => (
        <ExerciseResultRow
          key={result.exerciseId}
          exercise={resolveExercise(result.exerciseId)}
          result={result}
          onCorrect={() => handleCorrect(result.exerciseId)}
        />
      ))}
      {results.length === 0 && (
        <AppText tone="textSecondary">{t('day.noExercises')}</AppText>
      )}
      <RestDayButton
        day={day}
        todayDate={todayDate}
        onChange={handleRestChange}
      />
    </Sheet>
  );
}
