import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useManualGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { CountGesture } from '../../domain/settings';
import type { TouchPoint } from './counterLayout';

export const DOUBLE_TAP_TIMEOUT_MS = 400;
const MAX_TAP_DURATION_MS = 1_000;
const MIN_SWIPE_DISTANCE = 40;

export interface CountGestureOptions {
  /** `null` ignores touches. */
  gesture: CountGesture | null;
  label: string;
  valueText: string;
  /** A screen reader's action has no point. */
  onCount: (point?: TouchPoint) => void;
  onSingleTouch: (point?: TouchPoint) => void;
  onRemove: () => void;
}

interface CountGestureAreaProps extends CountGestureOptions {
  children: ReactNode;
}

/** Its gestures also receive its children's touches, so buttons must be its siblings. */
export function CountGestureArea({
  gesture,
  label,
  valueText,
  onCount,
  onSingleTouch,
  onRemove,
  children,
}: CountGestureAreaProps): ReactElement {
  const { t } = useTranslation();

  // `maxDistance` stays unset: phones measure it from the first tap, which would lose taps that land apart.
  const doubleTap = useTapGesture({
    enabled: gesture === 'doubleTap',
    runOnJS: true,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_TIMEOUT_MS,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: ({ x, y }) => onCount({ x, y }),
  });

  // The pan activates in every direction, so that two upward swipes are not a double-tap.
  // Its translation can restart at activation, so the swipe is measured from the first contact.
  const swipeStart = useSharedValue<TouchPoint>({ x: 0, y: 0 });
  const swipe = usePanGesture({
    enabled: gesture === 'doubleTap',
    runOnJS: true,
    minDistance: MIN_SWIPE_DISTANCE,
    onBegin: ({ x, y }) => swipeStart.set({ x, y }),
    onDeactivate: ({ x, y, canceled }) => {
      const distanceDown = y - swipeStart.get().y;
      if (
        !canceled &&
        distanceDown >=
          Math.max(MIN_SWIPE_DISTANCE, Math.abs(x - swipeStart.get().x))
      ) {
        onRemove();
      }
    },
  });

  const singleTouch = useManualGesture({
    enabled: gesture === 'singleTouch',
    runOnJS: true,
    onTouchesDown: ({ changedTouches }) => onSingleTouch(changedTouches[0]),
  });
  const gestures = useCompetingGestures(doubleTap, swipe, singleTouch);

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'decrement') {
      onRemove();
    } else {
      onCount();
    }
  }

  return (
    <GestureDetector gesture={gestures}>
      <View
        testID="counter-card"
        collapsable={false}
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[
          { name: 'activate', label: t('counter.addOne') },
          { name: 'increment', label: t('counter.addOne') },
          { name: 'decrement', label: t('counter.removeOne') },
        ]}
        // VoiceOver's double-tap sends this event instead of `activate`.
        onAccessibilityTap={() => onCount()}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.area}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
