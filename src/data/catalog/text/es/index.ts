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
    chest: 'Pecho',
    back: 'Espalda',
    upperBack: 'Espalda alta',
    lowerBack: 'Lumbares',
    shoulders: 'Hombros',
    biceps: 'Bíceps',
    triceps: 'Tríceps',
    forearms: 'Antebrazos',
    abs: 'Abdominales',
    obliques: 'Oblicuos',
    hips: 'Cadera',
    glutes: 'Glúteos',
    quads: 'Cuádriceps',
    hamstrings: 'Isquiotibiales',
    innerThighs: 'Aductores',
    calves: 'Pantorrillas',
    shins: 'Tibiales',
    fullBody: 'Cuerpo completo',
  },
  equipmentNames: {
    none: 'Sin equipo',
    mat: 'Colchoneta',
    wall: 'Pared',
    chair: 'Silla',
    towel: 'Toalla',
    bench: 'Banco',
    box: 'Cajón o step',
    stairs: 'Escaleras',
    band: 'Banda elástica',
    pullUpBar: 'Barra de dominadas',
    lowBar: 'Barra baja',
    parallelBars: 'Barras paralelas',
    abWheel: 'Rueda abdominal',
    jumpRope: 'Cuerda de saltar',
    battleRopes: 'Cuerdas de batalla',
    dumbbells: 'Mancuernas',
    barbell: 'Barra',
    kettlebell: 'Pesa rusa',
    cable: 'Polea',
    machine: 'Máquina',
    treadmill: 'Cinta de correr',
    bicycle: 'Bicicleta',
    pool: 'Piscina',
  },
};
