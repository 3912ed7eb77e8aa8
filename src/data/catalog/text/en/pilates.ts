import type { CategoryText } from '../catalogText';

export const PILATES_TEXT: CategoryText<'pilates'> = {
  names: {
    hundred: 'The hundred',
    'roll-up': 'Roll-up',
    'single-leg-circles': 'Single-leg circles',
    'rolling-like-a-ball': 'Rolling like a ball',
    'single-leg-stretch': 'Single-leg stretch',
    'double-leg-stretch': 'Double-leg stretch',
    'pelvic-curl': 'Pelvic curl',
    'toe-taps': 'Toe taps',
    scissors: 'Scissors',
    teaser: 'Teaser',
    'spine-stretch-forward': 'Spine stretch forward',
    swan: 'Swan',
    'pilates-swimming': 'Pilates swimming',
    'side-kicks': 'Side-lying kicks',
    saw: 'Saw',
    mermaid: 'Mermaid',
    'spine-twist': 'Spine twist',
    'single-leg-kick': 'Single-leg kick',
    'double-leg-kick': 'Double-leg kick',
    'standing-roll-down': 'Standing roll-down',
    'leg-pull-front': 'Leg pull front',
    'roll-over': 'Roll-over',
  },
};
