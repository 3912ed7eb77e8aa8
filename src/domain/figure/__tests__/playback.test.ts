import { createTrack, getFramePosition, sampleTrack } from '../playback';

describe('getFramePosition', () => {
  const timeline = [
    {
      startMs: 0,
      durationMs: 400,
      startFrame: 0,
      frameCount: 8,
      easesIn: true,
      easesOut: true,
    },
    {
      startMs: 600,
      durationMs: 400,
      startFrame: 8,
      frameCount: 4,
      easesIn: false,
      easesOut: false,
    },
    {
      startMs: 1000,
      durationMs: 0,
      startFrame: 12,
      frameCount: 1,
      easesIn: true,
      easesOut: true,
    },
  ];

  it.each([
    ['starts slowly in an eased step', 100, 1.25],
    ['rests during a hold', 500, 8],
    ['is linear in a pass-through step', 700, 9],
    ['jumps at a cut', 1000, 13],
  ])('%s', (_, elapsedMs, expectedPosition) => {
    expect(getFramePosition(timeline, elapsedMs)).toBeCloseTo(expectedPosition);
  });
});

describe('sampleTrack', () => {
  const track = createTrack(
    [
      { x: 0, y: 8, angle: 0, scaleX: 1, scaleY: 1 },
      { x: 4, y: 0, angle: 40, scaleX: 0.5, scaleY: 2 },
    ],
    [true, false],
  );

  it('blends the two nearest frames', () => {
    expect(sampleTrack(track, 0.25)).toEqual({
      x: 1,
      y: 6,
      angle: 10,
      scaleX: 0.875,
      scaleY: 1.25,
    });
  });

  it('returns undefined where the nearest frame hides the layer', () => {
    expect(sampleTrack(track, 0.75)).toBeUndefined();
  });
});
