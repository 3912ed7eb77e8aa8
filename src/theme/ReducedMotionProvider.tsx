import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export const ReducedMotionContext = createContext(false);

interface ReducedMotionProviderProps {
  children: ReactNode;
}

/** Follows the system setting. Reanimated's own hook reports only its value at launch. */
export function ReducedMotionProvider({
  children,
}: ReducedMotionProviderProps): ReactElement {
  const isReducedAtLaunch = useReducedMotion();
  const [isReduced, setIsReduced] = useState(isReducedAtLaunch);

  useEffect(() => {
    // Android can start the process for the widget long before the app mounts.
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

  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  );
}
