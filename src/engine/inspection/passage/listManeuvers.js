import {minBy} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {Vector3} from 'three';
import {measureSpan} from './refineAttitude';

const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
// Neighbours are 10° and about 14° apart, within the radius of refineAttitude.
const HALF_CIRCLE_COUNT = 18;
const HEMISPHERE_COUNT = 100;

/** Evenly spread unit vectors with a positive Z. */
export function listHemisphereDirections() {
  return range(HEMISPHERE_COUNT).map(index => {
    const z = (index + 0.5) / HEMISPHERE_COUNT;
    const radius = Math.sqrt(1 - z * z);
    const angle = index * GOLDEN_ANGLE_RADIANS;
    return new Vector3(radius * Math.cos(angle), radius * Math.sin(angle), z);
  });
}

function listPerpendiculars(axis) {
  const other = Math.abs(axis.x) < 0.9 ? [1, 0, 0] : [0, 1, 0];
  const start = new Vector3(...other).cross(axis).normalize();
  return range(HALF_CIRCLE_COUNT).map(index =>
    start.clone().applyAxisAngle(axis, (Math.PI * index) / HALF_CIRCLE_COUNT),
  );
}

/**
 * The ways to carry a model whose top is along `up` through an opening, easiest first.
 * Each has a `name`, the options of refineAttitude, `directions`, and `createSeed`,
 * which returns a starting Attitude for one of them. A size that the maneuver's
 * rotation cannot change has no limit, so that the other size is minimised.
 */
export function listManeuvers({widthMeters, heightMeters}, {up, points}) {
  const aboutUp = {axis: up, directions: listPerpendiculars(up)};
  return [
    {
      ...aboutUp,
      name: 'upright',
      limitsMeters: [widthMeters, Infinity],
      createSeed: direction => [direction, up],
    },
    {
      ...aboutUp,
      name: 'onSide',
      limitsMeters: [Infinity, heightMeters],
      createSeed: direction => [up, direction],
    },
    {
      ...aboutUp,
      name: 'topFirst',
      limitsMeters: [widthMeters, heightMeters],
      createSeed: direction => [direction, up.clone().cross(direction)],
    },
    {
      name: 'tilted',
      directions: listHemisphereDirections(),
      limitsMeters: [widthMeters, heightMeters],
      createSeed: direction => [
        direction,
        minBy(
          listPerpendiculars(direction),
          other => measureSpan(points, other).sizeMeters,
        ),
      ],
    },
  ];
}
