// Each list is in unlock order; its first id starts unlocked. Ids are stored.

export const PLATE_THEME_IDS = [
  'mint',
  'iron',
  'competition',
  'chrome',
  'wood',
  'donut',
  'marble',
  'watermelon',
  'neon',
  'ice',
  'lava',
  'galaxy',
  'gold',
] as const;
export type PlateThemeId = (typeof PLATE_THEME_IDS)[number];

export const REP_SOUND_IDS = [
  'woodblock',
  'bubble',
  'bell',
  'drum',
  'coin',
  'clap',
  'marimba',
  'shaker',
  'guitar',
  'cowbell',
  'typewriter',
  'laser',
  'snare',
  'bird',
  'spring',
  'glass',
  'duck',
  'brass',
] as const;
export type RepSoundId = (typeof REP_SOUND_IDS)[number];

export const TOUCH_EFFECT_IDS = [
  'ripple',
  'sparks',
  'confetti',
  'hearts',
  'bubbles',
  'stars',
  'lightning',
  'petals',
  'splash',
  'notes',
  'snow',
  'flames',
  'pixels',
  'leaves',
  'orbit',
  'coins',
  'vortex',
  'rainbow',
  'fireworks',
] as const;
export type TouchEffectId = (typeof TOUCH_EFFECT_IDS)[number];
