import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { springs } from '../../theme/motion';

const INITIAL_SCALE = 0.6;

interface ScaleInProps {
  children: ReactNode;
}

/** Springs to full size on mount. */
export function ScaleIn({ children }: ScaleInProps): ReactElement {
  const scale = useSharedValue(useReducedMotion() ? 1 : INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(() => scale.set(withSpring(1, springs.bounce)), [scale]);
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
