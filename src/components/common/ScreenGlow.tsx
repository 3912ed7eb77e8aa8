import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const RADIUS = 340;
const CENTER_X_FRACTION = 0.2;
const CENTER_Y = 45;

export function ScreenGlow(): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  const centerX = width * CENTER_X_FRACTION;
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={centerX + RADIUS} height={CENTER_Y + RADIUS}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.glow} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={centerX}
          cy={CENTER_Y}
          r={RADIUS}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
