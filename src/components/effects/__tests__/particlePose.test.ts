import { getParticlePose } from '../particlePose';
import { createParticles } from '../particles';

const BURST = {
  kind: 'burst',
  angle: [90, 90],
  distance: [80, 80],
  gravity: 0,
};

function getPose(emitterOptions, progress) {
  const emitter = {
    shape: 'dot',
    count: 1,
    colors: ['mint'],
    size: [10, 10],
    ...emitterOptions,
  };
  const [particle] = createParticles({ emitters: [emitter] }, 0);
  return getParticlePose(particle, progress);
}

it.each([
  [{ ...BURST, gravity: 40 }, 70, 10],
  [
    {
      kind: 'drift',
      angle: 180,
      distance: [100, 100],
      width: 0,
      swayAmplitude: 0,
    },
    0,
    50,
  ],
  [
    {
      kind: 'spiral',
      radius: [100, 0],
      sweepAngle: 180,
      aspectRatio: 1,
      tiltAngle: 0,
    },
    -50,
    0,
  ],
  [undefined, 0, 0],
])('moves with %j to (%d, %d) at half progress', (motion, x, y) => {
  expect(getPose({ motion }, 0.5)).toMatchObject({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

it.each([
  [0.33, -100],
  [0.66, 0],
  [0.83, -26],
])('bounces at progress %d to y = %d', (progress, expectedY) => {
  const motion = { kind: 'bounce', width: 0, height: [100, 100] };

  expect(getPose({ motion }, progress).y).toBeCloseTo(expectedY);
});

it.each([
  [0.19, 0],
  [0.2, 1],
  [0.6, 0],
])(
  'in the interval 0.2 to 0.6, has at progress %d an opacity of %d',
  (progress, expectedOpacity) => {
    expect(getPose({ interval: [0.2, 0.6] }, progress).opacity).toBe(
      expectedOpacity,
    );
  },
);

it('snaps the position to gridSize', () => {
  expect(getPose({ motion: BURST, gridSize: 24 }, 0.5).x).toBe(72);
});

it('points a forward particle along its velocity', () => {
  expect(
    getPose({ motion: BURST, orientation: 'forward' }, 0.5).rotation,
  ).toBeCloseTo(90);
});

it('interpolates the scale between keyframes', () => {
  expect(getPose({ scale: [0, 2, 1] }, 0.75).scaleY).toBe(1.5);
});
