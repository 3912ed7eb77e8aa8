import { memo, type ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';
import { TOUCH_EFFECTS } from '../../data/touchEffects';
import { SHAPE_SIZE } from '../../data/touchEffects/particleShapes';
import type { TouchEffectId } from '../../domain/unlockableIds';
import type { ParticlePose } from './particlePose';
import { ParticleShape } from './ParticleShape';
import { createStillFrame } from './stillFrame';

interface TouchEffectThumbnailProps {
  effectId: TouchEffectId;
  size: number;
}

function formatTransform(pose: ParticlePose, particleSize: number): string {
  const { x, y, rotation, scaleX, scaleY } = pose;
  const sizeRatio = particleSize / SHAPE_SIZE;
  return `translate(${x} ${y}) rotate(${rotation}) scale(${scaleX * sizeRatio} ${scaleY * sizeRatio})`;
}

function TouchEffectThumbnailView({
  effectId,
  size,
}: TouchEffectThumbnailProps): ReactElement {
  const { posedParticles, viewBox } = createStillFrame(TOUCH_EFFECTS[effectId]);

  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      {posedParticles.map(({ particle, pose }, index) => (
        <G
          key={index}
          opacity={pose.opacity}
          transform={formatTransform(pose, particle.size)}
        >
          <ParticleShape particle={particle} />
        </G>
      ))}
    </Svg>
  );
}

/** A decorative still of the effect in mid-animation, fitted to a square. */
export const TouchEffectThumbnail = memo(TouchEffectThumbnailView);
