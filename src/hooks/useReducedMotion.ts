import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated';

/** Follows the system setting. Reanimated's own hook reports only its value at launch. */
export function useReducedMotion(): boolean {
  const isReducedAtLaunch = useReducedMotionAtLaunch();
  const [isReduced, setIsReduced] = useState(isReducedAtLaunch);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled !== isReducedAtLaunch) {
        setIsReduced(isEnabled);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, [isReducedAtLaunch]);

  return isReduced;
}
