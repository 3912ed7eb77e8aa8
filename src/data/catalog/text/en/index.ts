import type { CatalogText } from '../catalogText';
import { CARDIO_TEXT } from './cardio';
import { CORE_TEXT } from './core';
import { LOWER_BODY_TEXT } from './lowerBody';
import { PILATES_TEXT } from './pilates';
import { RUNNING_TEXT } from './running';
import { UPPER_BODY_TEXT } from './upperBody';
import { WEIGHTS_TEXT } from './weights';
import { YOGA_TEXT } from './yoga';

export const CATALOG_TEXT: CatalogText = {
  categories: {
    upperBody: UPPER_BODY_TEXT,
    lowerBody: LOWER_BODY_TEXT,
    core: CORE_TEXT,
    cardio: CARDIO_TEXT,
    pilates: PILATES_TEXT,
    yoga: YOGA_TEXT,
    weights: WEIGHTS_TEXT,
    running: RUNNING_TEXT,
  },
  muscleNames: {
    chest: 'Chest',
    back: 'Back',
    upperBack: 'Upper back',
    lowerBack: 'Lower back',
    shoulders: 'Shoulders',
    biceps: 'Biceps',
    triceps: 'Triceps',
    forearms: 'Forearms',
    abs: 'Abs',
    obliques: 'Obliques',
    hips: 'Hips',
    glutes: 'Glutes',
    quads: 'Quads',
    hamstrings: 'Hamstrings',
    innerThighs: 'Inner thighs',
    calves: 'Calves',
    shins: 'Shins',
    fullBody: 'Full body',
  },
  equipmentNames: {
    none: 'No equipment',
    mat: 'Mat',
    wall: 'Wall',
    chair: 'Chair',
    towel: 'Towel',
    bench: 'Bench',
    box: 'Box or step',
    stairs: 'Stairs',
    band: 'Resistance band',
    pullUpBar: 'Pull-up bar',
    lowBar: 'Low bar',
    parallelBars: 'Parallel bars',
    abWheel: 'Ab wheel',
    jumpRope: 'Jump rope',
    battleRopes: 'Battle ropes',
    dumbbells: 'Dumbbells',
    barbell: 'Barbell',
    kettlebell: 'Kettlebell',
    cable: 'Cable machine',
    machine: 'Machine',
    treadmill: 'Treadmill',
    bicycle: 'Bicycle',
    pool: 'Pool',
  },
};
