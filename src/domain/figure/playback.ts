import type { Transform } from './drawing/sprite';

export interface TimelineStep {
  startMs: number;
  durationMs: number;
  startFrame: number;
  frameCount: number;
  easesIn: boolean;
  easesOut: boolean;
}

/**
 * A layer's transform and visibility in every frame. A typed array reaches the
 * UI runtime in one copy, where objects would be serialized value by value.
 */
export type Track = Float32Array;

const VALUES_PER_FRAME = 6;

export function createTrack(
  transforms: readonly Transform[],
  visibility: readonly boolean[],
): Track {
  const track = new Float32Array(transforms.length * VALUES_PER_FRAME);
  transforms.forEach(({ x, y, angle, scaleX, scaleY }, frameIndex) => {
    track.set(
      [x, y, angle, scaleX, scaleY, Number(visibility[frameIndex])],
      frameIndex * VALUES_PER_FRAME,
    );
  });
  return track;
}

/** The fractional frame index at `elapsedMs` into the loop. */
export function getFramePosition(
  timeline: readonly TimelineStep[],
  elapsedMs: number,
): number {
  'worklet';
  const step = timeline.findLast(({ startMs }) => startMs <= elapsedMs);
  if (!step) {
    return 0;
  }
  const stepMs = elapsedMs - step.startMs;
  const time = stepMs < step.durationMs ? stepMs / step.durationMs : 1;
  // A cubic Hermite curve whose end velocities are 0 when eased and 1 otherwise.
  const startTerm = step.easesIn ? 0 : 1 - time;
  const endTerm = step.easesOut ? 0 : time;
  const progress =
    time * time * (3 - 2 * time) + time * (1 - time) * (startTerm - endTerm);
  return step.startFrame + progress * step.frameCount;
}

/** The transform between the two nearest frames, or undefined while the layer is hidden. */
export function sampleTrack(
  track: Track,
  framePosition: number,
): Transform | undefined {
  'worklet';
  const readValue = (frameIndex: number, offset: number): number =>
    track[frameIndex * VALUES_PER_FRAME + offset] ?? 0;
  const blendValue = (offset: number): number => {
    const from = readValue(Math.floor(framePosition), offset);
    const to = readValue(Math.ceil(framePosition), offset);
    return from + (to - from) * (framePosition % 1);
  };
  const isVisible = readValue(Math.round(framePosition), 5) === 1;
  return isVisible
    ? {
        x: blendValue(0),
        y: blendValue(1),
        angle: blendValue(2),
        scaleX: blendValue(3),
        scaleY: blendValue(4),
      }
    : undefined;
}
