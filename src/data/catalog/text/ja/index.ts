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
    chest: '胸',
    back: '背中',
    upperBack: '背中上部',
    lowerBack: '腰',
    shoulders: '肩',
    biceps: '上腕二頭筋',
    triceps: '上腕三頭筋',
    forearms: '前腕',
    abs: '腹筋',
    obliques: '腹斜筋',
    hips: '股関節',
    glutes: 'お尻',
    quads: '前もも',
    hamstrings: 'もも裏',
    innerThighs: '内もも',
    calves: 'ふくらはぎ',
    shins: 'すね',
    fullBody: '全身',
  },
  equipmentNames: {
    none: '器具なし',
    mat: 'マット',
    wall: '壁',
    chair: '椅子',
    towel: 'タオル',
    bench: 'ベンチ',
    box: 'ボックス・踏み台',
    stairs: '階段',
    band: 'トレーニングチューブ',
    pullUpBar: '懸垂バー',
    lowBar: '低い鉄棒',
    parallelBars: '平行棒',
    abWheel: '腹筋ローラー',
    jumpRope: '縄跳び',
    battleRopes: 'バトルロープ',
    dumbbells: 'ダンベル',
    barbell: 'バーベル',
    kettlebell: 'ケトルベル',
    cable: 'ケーブルマシン',
    machine: 'マシン',
    treadmill: 'ランニングマシン',
    bicycle: '自転車',
    pool: 'プール',
  },
};
