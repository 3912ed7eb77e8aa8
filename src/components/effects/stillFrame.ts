import type { TouchEffect } from '../../data/touchEffects/types';
import { getParticlePose, type ParticlePose } from './particlePose';
import { createParticles, type Particle } from './particles';

interface PosedParticle {
  particle: Particle;
  pose: ParticlePose;
}

interface StillFrame {
  posedParticles: PosedParticle[];
  /** An SVG view box around `posedParticles`. */
  viewBox: string;
}

const VIEW_BOX_PADDING = 4;

function measureExtent(
  posedParticles: PosedParticle[],
  axis: 'x' | 'y',
): [start: number, length: number] {
  const edges = posedParticles.flatMap(({ particle, pose }) => {
    const radius = (particle.size * pose.scaleY) / 2 + VIEW_BOX_PADDING;
    return [pose[axis] - radius, pose[axis] + radius];
  });
  const start = Math.min(...edges);
  return [start, Math.max(...edges) - start];
}

/** Returns the particles that are visible at the effect's `stillProgress`. */
export function createStillFrame(effect: TouchEffect): StillFrame {
  const posedParticles = createParticles(effect, 0)
    .map(particle => ({
      particle,
      pose: getParticlePose(particle, effect.stillProgress),
    }))
    .filter(({ pose }) => pose.opacity > 0);
  const [left, width] = measureExtent(posedParticles, 'x');
  const [top, height] = measureExtent(posedParticles, 'y');
  return { posedParticles, viewBox: `${left} ${top} ${width} ${height}` };
}
