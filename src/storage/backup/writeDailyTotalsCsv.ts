import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { NamedExercise } from '../../data/resolveExercise';
import type { DayExercise } from '../../domain/daySummary';
import { countSets, getDailyTarget, isGoalCompleted } from '../../domain/goal';
import type { TrainingDay } from '../../domain/trainingDay';
import { splitIntoBatches } from '../splitIntoBatches';
import type { ExportCallbacks } from './transferCallbacks';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/** Spreadsheets in Japanese and Korean also start a formula at the full-width signs. */
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
const DAYS_PER_PIECE = 30;

const COLUMN_NAMES = [
  'date',
  'exercise',
  'category',
  'total',
  'unit',
  'sets',
  'dailyGoal',
  'goalMet',
  'bestSet',
  'bestCombo',
] as const;

type CsvCell = string | number | null;
type CsvRow = Record<(typeof COLUMN_NAMES)[number], CsvCell>;
type ExerciseCells = Pick<CsvRow, 'exercise' | 'category' | 'unit'>;

interface CsvOptions {
  t: TFunction;
  /** The device's BCP 47 tag, which can differ from the app's language. */
  localeTag: string | undefined;
  getExercise: (exerciseId: string) => NamedExercise;
}

/** Writes one row per date and exercise that has reps. */
export async function writeDailyTotalsCsv(
  days: readonly TrainingDay[],
  options: CsvOptions,
  { appendText, onProgress }: ExportCallbacks,
): Promise<void> {
  const delimiter = getDelimiter(options.localeTag);
  const formatRow = createRowFormatter(options);
  const headers = COLUMN_NAMES.map(name => options.t(`backup.columns.${name}`));
  await appendText(BYTE_ORDER_MARK + serializeRows([headers], delimiter));

  const dayBatches = splitIntoBatches(
    days.filter(day => day.totalReps > 0),
    DAYS_PER_PIECE,
  );
  for (const [batchIndex, dayBatch] of dayBatches.entries()) {
    onProgress(batchIndex / dayBatches.length);
    const rows = dayBatch.flatMap(day =>
      day.summary
        .filter(({ reps }) => reps > 0)
        .map(dayExercise => formatRow(day, dayExercise)),
    );
    await appendText(serializeRows(rows, delimiter));
  }
  onProgress(1);
}

/** Where the decimal separator is a comma, Excel splits columns only at semicolons. */
function getDelimiter(localeTag: string | undefined): string {
  return new Intl.NumberFormat(localeTag).format(0.5).includes(',') ? ';' : ',';
}

function serializeRows(rows: CsvCell[][], delimiter: string): string {
  const text = Papa.unparse(rows, {
    delimiter,
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
  });
  return text + NEWLINE;
}

/** Translates each text once, because a translation costs more than the rest of a row. */
function createRowFormatter({
  t,
  getExercise,
}: CsvOptions): (day: TrainingDay, dayExercise: DayExercise) => CsvCell[] {
  const cellsByExerciseId = new Map<string, ExerciseCells>();
  const yesText = t('backup.cells.yes');
  const noText = t('backup.cells.no');

  function getExerciseCells(exerciseId: string): ExerciseCells {
    let cells = cellsByExerciseId.get(exerciseId);
    if (!cells) {
      const { name, category, mode } = getExercise(exerciseId);
      cells = {
        exercise: name,
        category: t(`categories.${category}`),
        unit: t(`backup.cells.${mode}`),
      };
      cellsByExerciseId.set(exerciseId, cells);
    }
    return cells;
  }

  return ({ localDate, goals }, { exerciseId, reps, bestSet, bestCombo }) => {
    const goal = goals.get(exerciseId);
    const row: CsvRow = {
      ...getExerciseCells(exerciseId),
      date: localDate,
      total: reps,
      sets: countSets(reps, goal),
      dailyGoal: goal ? getDailyTarget(goal) : null,
      goalMet: isGoalCompleted(reps, goal) ? yesText : noText,
      bestSet,
      bestCombo,
    };
    return COLUMN_NAMES.map(name => row[name]);
  };
}
