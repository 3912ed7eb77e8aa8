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
    chest: 'Pectoraux',
    back: 'Dos',
    upperBack: 'Haut du dos',
    lowerBack: 'Lombaires',
    shoulders: 'Épaules',
    biceps: 'Biceps',
    triceps: 'Triceps',
    forearms: 'Avant-bras',
    abs: 'Abdos',
    obliques: 'Obliques',
    hips: 'Hanches',
    glutes: 'Fessiers',
    quads: 'Quadriceps',
    hamstrings: 'Ischio-jambiers',
    innerThighs: 'Adducteurs',
    calves: 'Mollets',
    shins: 'Jambiers antérieurs',
    fullBody: 'Corps entier',
  },
  equipmentNames: {
    none: 'Sans matériel',
    mat: 'Tapis',
    wall: 'Mur',
    chair: 'Chaise',
    towel: 'Serviette',
    bench: 'Banc',
    box: 'Box ou step',
    stairs: 'Escalier',
    band: 'Élastique',
    pullUpBar: 'Barre de traction',
    lowBar: 'Barre basse',
    parallelBars: 'Barres parallèles',
    abWheel: 'Roue abdominale',
    jumpRope: 'Corde à sauter',
    battleRopes: 'Corde ondulatoire',
    dumbbells: 'Haltères',
    barbell: 'Barre',
    kettlebell: 'Kettlebell',
    cable: 'Poulie',
    machine: 'Machine',
    treadmill: 'Tapis de course',
    bicycle: 'Vélo',
    pool: 'Piscine',
  },
};
