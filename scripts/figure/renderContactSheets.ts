import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import {
  BUILT_IN_EXERCISES,
  type BuiltInExercise,
} from '../../src/data/catalog/builtInExercises';
import { DEMONSTRATION_ENTRIES } from '../../src/data/demonstrations/findDemonstration';
import { checkDemonstration } from '../../src/domain/figure/checks/checkDemonstration';
import { solveKeyframes } from '../../src/domain/figure/solver/transitions';
import { splitIntoBatches } from '../../src/storage/splitIntoBatches';
import { darkColors, lightColors } from '../../src/theme/colors';
import { formatContactSheet, type SheetRow } from './contactSheet';

const OUTPUT_DIRECTORY = 'output/poses';
const ROWS_PER_SHEET = 6;

function selectExercises(selector: string): BuiltInExercise[] {
  const exercises = BUILT_IN_EXERCISES.filter(({ id, category }) =>
    [id, category, 'all'].includes(selector),
  );
  if (exercises.length === 0) {
    throw new RangeError(
      `selector must be a category, an exercise id or "all", received "${selector}"`,
    );
  }
  return exercises;
}

function printJoints({ exercise, demonstration }: SheetRow): void {
  solveKeyframes(demonstration).forEach(({ torso, joints }, index) => {
    const positions = Object.entries(joints).map(
      ([name, { position }]) =>
        `${name} [${position.map(value => Number(value.toFixed(1))).join(', ')}]`,
    );
    console.log(
      `${exercise.id} keyframe ${index}: torso ${torso.toFixed(1)}, ${positions.join(', ')}`,
    );
  });
}

function listFailures({ exercise, demonstration }: SheetRow): string[] {
  try {
    return checkDemonstration(demonstration).map(
      ({ message }) => `FAIL ${exercise.id}: ${message}`,
    );
  } catch (error) {
    throw new Error(`Cannot solve "${exercise.id}"`, { cause: error });
  }
}

async function writeSheets(
  rows: readonly SheetRow[],
  name: string,
  theme: string,
): Promise<string[]> {
  if (theme !== 'dark' && theme !== 'light') {
    throw new RangeError(`theme must be dark or light, received "${theme}"`);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  return Promise.all(
    splitIntoBatches(rows, ROWS_PER_SHEET).map(async (sheetRows, index) => {
      const svg = formatContactSheet(
        sheetRows,
        theme === 'dark' ? darkColors : lightColors,
      );
      const path = `${OUTPUT_DIRECTORY}/${name}-${theme}-${index + 1}.png`;
      await sharp(Buffer.from(svg)).toFile(path);
      return path;
    }),
  );
}

async function renderContactSheets(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string', default: 'dark' },
      joints: { type: 'boolean', default: false },
    },
  });
  const [name = 'all', ...otherSelectors] = positionals;
  const exercises = [name, ...otherSelectors].flatMap(selectExercises);
  const rows = exercises.flatMap(exercise => {
    const entry = DEMONSTRATION_ENTRIES[exercise.id];
    return 'keyframes' in entry ? { exercise, demonstration: entry } : [];
  });

  const failures = rows.flatMap(listFailures);
  if (values.joints) {
    rows.forEach(printJoints);
  }
  const paths = await writeSheets(rows, name, values.theme);
  const skippedCheckRowCount = rows.filter(
    row => row.demonstration.skippedChecks,
  ).length;
  console.log(
    [
      ...paths,
      ...failures,
      `Animated: ${rows.length}, shared: ${exercises.length - rows.length}, with skipped checks: ${skippedCheckRowCount}, check failures: ${failures.length}`,
    ].join('\n'),
  );
  process.exitCode = failures.length > 0 ? 1 : 0;
}

void renderContactSheets();
