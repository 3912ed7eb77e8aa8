import type { TorsoRow } from '../artwork/bodyStyles';
import { createFractions } from '../geometry/arrays';
import { getConvexHull } from '../geometry/convexHull';
import type { Outline, OutlinePoint } from '../geometry/outlines';
import { getDirection } from '../geometry/vectors';
import { SPINE_LENGTH } from '../solver/anatomy';

const UNIT_CIRCLE = createFractions(28)
  .slice(1)
  .map(fraction => getDirection(fraction * 360));

/**
 * The convex hull of a torso segment's cross-sections, with `startFraction` of the
 * spine at the origin. The spine runs along +x and points `tilt` degrees toward
 * the viewer. The body's front is +y at `azimuth` 0, and the near side at 90.
 */
export function createTorsoSilhouette(
  rows: readonly TorsoRow[],
  startFraction: number,
  tilt: number,
  azimuth: number,
): Outline {
  const [tiltCosine, tiltSine] = getDirection(tilt);
  const [azimuthCosine, azimuthSine] = getDirection(azimuth);
  const points = rows.flatMap(([fraction, front, back, side]) =>
    UNIT_CIRCLE.map(([cosine, sine]): OutlinePoint => {
      const length = (fraction - startFraction) * SPINE_LENGTH;
      const forward = cosine * (cosine > 0 ? front : back);
      const sideways = sine * side;
      const depth = forward * azimuthSine + sideways * azimuthCosine;
      return [
        length * tiltCosine - depth * tiltSine,
        forward * azimuthCosine - sideways * azimuthSine,
      ];
    }),
  );
  return getConvexHull(points).map(([x, y]) => [x, y, true]);
}
