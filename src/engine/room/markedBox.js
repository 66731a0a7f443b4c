import {Vector3} from 'three';

import {getHeadingDegrees} from '../placement';

/**
 * An upright cuboid in the world frame.
 *
 * @typedef {object} MarkedBox
 * @property {string} id
 * @property {string} name
 * @property {number[]} center
 * @property {number[]} sizeMeters Along its own X, Y and Z.
 * @property {number} headingDegrees Its rotation about Y.
 * @property {number[][]} outline The four corners of its base.
 */

/**
 * Returns a MarkedBox. The first two `points` are the ends of one edge of its base,
 * and the third lies on the line of the opposite edge.
 */
export function createMarkedBox({id, name, points, heightMeters}) {
  const baseY = Math.min(...points.map(point => point[1]));
  const [start, end, opposite] = points.map(
    ([x, , z]) => new Vector3(x, baseY, z),
  );
  const edge = end.clone().sub(start);
  const axisZ = new Vector3(-edge.z, 0, edge.x).normalize();
  const depthMeters = opposite.sub(start).dot(axisZ);
  const [farStart, farEnd] = [start, end].map(corner =>
    corner.clone().addScaledVector(axisZ, depthMeters),
  );
  const center = start.clone().lerp(farEnd, 0.5);
  return {
    id,
    name,
    center: center.setY(baseY + heightMeters / 2).toArray(),
    sizeMeters: [edge.length(), heightMeters, Math.abs(depthMeters)],
    headingDegrees: getHeadingDegrees(axisZ),
    outline: [start, end, farEnd, farStart].map(corner => corner.toArray()),
  };
}
