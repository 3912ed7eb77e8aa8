import { useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { FigureAnimation } from '../../domain/figure/animation';
import { getFramePosition } from '../../domain/figure/playback';

/** Loops on the UI thread while `isPlaying`, and resumes where it paused. */
export function useFramePosition(
  { timeline, durationMs }: FigureAnimation,
  isPlaying: boolean,
): SharedValue<number> {
  const elapsedMs = useSharedValue(0);
  const framePosition = useSharedValue(0);
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const timeMs =
      (elapsedMs.get() + (timeSincePreviousFrame ?? 0)) % durationMs;
    elapsedMs.set(timeMs);
    framePosition.set(getFramePosition(timeline, timeMs));
  }, false);

  useEffect(() => {
    frameCallback.setActive(isPlaying);
  }, [frameCallback, isPlaying]);

  return framePosition;
}
