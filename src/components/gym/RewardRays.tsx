import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const RAY_COUNT = 12;
const RADIUS = 50;

function formatRimPoint(rayPosition: number): string {
  const angle = (2 * Math.PI * rayPosition) / RAY_COUNT;
  return [Math.cos(angle), Math.sin(angle)]
    .map(value => (RADIUS * (1 + value)).toFixed(2))
    .join(' ');
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M${RADIUS} ${RADIUS}L${formatRimPoint(index - 0.25)}L${formatRimPoint(index + 0.25)}Z`,
).join('');

/** A glow with rays, centred behind the other children of its parent. */
export function RewardRays(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${2 * RADIUS} ${2 * RADIUS}`}
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={RADIUS}
            cy={RADIUS}
            r={RADIUS}
          >
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={fill} />
        <Path d={RAYS_PATH} fill={fill} />
      </Svg>
    </View>
  );
}
