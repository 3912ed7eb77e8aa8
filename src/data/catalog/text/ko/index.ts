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
    chest: '가슴',
    back: '등',
    upperBack: '등 상부',
    lowerBack: '허리',
    shoulders: '어깨',
    biceps: '이두근',
    triceps: '삼두근',
    forearms: '전완근',
    abs: '복근',
    obliques: '옆구리',
    hips: '고관절',
    glutes: '엉덩이',
    quads: '허벅지 앞쪽',
    hamstrings: '햄스트링',
    innerThighs: '허벅지 안쪽',
    calves: '종아리',
    shins: '정강이',
    fullBody: '전신',
  },
  equipmentNames: {
    none: '맨몸',
    mat: '매트',
    wall: '벽',
    chair: '의자',
    towel: '수건',
    bench: '벤치',
    box: '박스 또는 발판',
    stairs: '계단',
    band: '저항 밴드',
    pullUpBar: '철봉',
    lowBar: '낮은 철봉',
    parallelBars: '평행봉',
    abWheel: 'AB 롤러',
    jumpRope: '줄넘기',
    battleRopes: '배틀 로프',
    dumbbells: '덤벨',
    barbell: '바벨',
    kettlebell: '케틀벨',
    cable: '케이블 머신',
    machine: '머신',
    treadmill: '러닝머신',
    bicycle: '자전거',
    pool: '수영장',
  },
};
