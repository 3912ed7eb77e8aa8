import { TOUCH_EFFECTS } from '../../../data/touchEffects';
import { TOUCH_EFFECT_IDS } from '../../../domain/unlockableIds';
import { getParticlePose } from '../particlePose';
import { createParticles } from '../particles';

it('defines exactly one effect per id', () => {
  expect(Object.keys(TOUCH_EFFECTS).sort()).toEqual(
    [...TOUCH_EFFECT_IDS].sort(),
  );
});

it('gives each of the 19 effects a different set of shapes', () => {
  const shapeSets = Object.values(TOUCH_EFFECTS).map(({ emitters }) =>
    [...new Set(emitters.map(({ shape }) => shape))].sort().join(),
  );

  expect(new Set(shapeSets).size).toBe(19);
});

it('varies the layout with the seed', () => {
  expect(createParticles(TOUCH_EFFECTS.confetti, 1)).not.toEqual(
    createParticles(TOUCH_EFFECTS.confetti, 0),
  );
});

describe.each(TOUCH_EFFECT_IDS)('%s', effectId => {
  const particles = createParticles(TOUCH_EFFECTS[effectId], 0);
  const getPoses = progress =>
    particles.map(particle => getParticlePose(particle, progress));
  const getMaxOpacity = progress =>
    Math.max(...getPoses(progress).map(({ opacity }) => opacity));

  it('has at most 16 particles', () => {
    expect(particles.length).toBeLessThanOrEqual(16);
  });

  it('is visible in its first frame', () => {
    expect(getMaxOpacity(0)).toBeGreaterThan(0);
  });

  it('is invisible in its last frame', () => {
    expect(getMaxOpacity(1)).toBe(0);
  });

  it('has only finite pose values', () => {
    const poses = Array.from({ length: 61 }, (_, frame) =>
      getPoses(frame / 60),
    ).flat();

    expect(
      poses.flatMap(Object.values).filter(value => !Number.isFinite(value)),
    ).toEqual([]);
  });
});
