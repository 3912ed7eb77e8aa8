import type { ExerciseCategory } from '../../exercise';
import { getCyclicElement } from '../geometry/arrays';
import { BROAD_BODY, SLENDER_BODY, type BodyStyle } from './bodyStyles';
import {
  BOB_HAIR,
  BUN_HAIR,
  CURLY_HAIR,
  SHORT_HAIR,
  type HairStyle,
} from './headOutlines';
import { COMPLEXIONS, type Complexion } from './palette';

export interface Appearance {
  body: BodyStyle;
  hair: HairStyle;
  hasVisibleEars: boolean;
  complexion: Complexion;
  topColor: string;
  isBarefoot: boolean;
}

// The length is coprime to that of COMPLEXIONS, so every pairing occurs.
const CHARACTERS = [
  { body: BROAD_BODY, hair: SHORT_HAIR, hasVisibleEars: true },
  { body: SLENDER_BODY, hair: BUN_HAIR, hasVisibleEars: true },
  { body: BROAD_BODY, hair: CURLY_HAIR, hasVisibleEars: true },
  { body: SLENDER_BODY, hair: BOB_HAIR, hasVisibleEars: false },
  { body: BROAD_BODY, hair: SHORT_HAIR, hasVisibleEars: true },
  { body: SLENDER_BODY, hair: CURLY_HAIR, hasVisibleEars: true },
  { body: SLENDER_BODY, hair: BUN_HAIR, hasVisibleEars: true },
];

/** Neighbours in the catalog differ in hair and skin tone. `topColor` is `#RRGGBB`. */
export function getAppearance(
  catalogIndex: number,
  category: ExerciseCategory,
  topColor: string,
): Appearance {
  return {
    ...getCyclicElement(CHARACTERS, catalogIndex),
    complexion: getCyclicElement(COMPLEXIONS, catalogIndex),
    topColor,
    isBarefoot: category === 'yoga' || category === 'pilates',
  };
}
