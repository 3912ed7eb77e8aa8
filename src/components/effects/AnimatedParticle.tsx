import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { SHAPE_SIZE } from '../../data/touchEffects/particleShapes';
import { getParticlePose } from './particlePose';
import type { Particle } from './particles';
import { ParticleShape } from './ParticleShape';

const VIEW_BOX = `${-SHAPE_SIZE / 2} ${-SHAPE_SIZE / 2} ${SHAPE_SIZE} ${SHAPE_SIZE}`;

interface AnimatedParticleProps {
  particle: Particle;
  progress: DerivedValue<number>;
}

export function AnimatedParticle({
  particle,
  progress,
}: AnimatedParticleProps): ReactElement {
  const { size } = particle;
  const poseStyle = useAnimatedStyle(() => {
    const pose = getParticlePose(particle, progress.get());
    return {
      opacity: pose.opacity,
      transform: [
        { translateX: pose.x - size / 2 },
        { translateY: pose.y - size / 2 },
        { rotate: `${pose.rotation.toFixed(1)}deg` },
        { scaleX: pose.scaleX },
        { scaleY: pose.scaleY },
      ],
    };
  });

  return (
    <Animated.View
      testID="touch-effect-particle"
      style={[styles.particle, poseStyle]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <ParticleShape particle={particle} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', left: 0, top: 0 },
});
