import {Plane, Vector3} from 'three';

/** The part of a convex `polygon` that is in front of `plane`. */
function clipPolygon(polygon, plane) {
  return polygon.flatMap((corner, index) => {
    const nextCorner = polygon[(index + 1) % polygon.length];
    const distance = plane.distanceToPoint(corner);
    const nextDistance = plane.distanceToPoint(nextCorner);
    const corners = distance >= 0 ? [corner] : [];
    if (distance * nextDistance < 0) {
      const fraction = distance / (distance - nextDistance);
      corners.push(corner.clone().lerp(nextCorner, fraction));
    }
    return corners;
  });
}

/** Moves each face of a Prism inwards. The outline is empty if nothing remains. */
export function shrinkPrism({outline, minY, maxY}, insetMeters) {
  const corners = outline.map(([x, , z]) => new Vector3(x, 0, z));
  const center = corners
    .reduce((sum, corner) => sum.add(corner), new Vector3())
    .divideScalar(corners.length);
  let polygon = corners;
  corners.forEach((corner, index) => {
    const edge = corners[(index + 1) % corners.length].clone().sub(corner);
    // The direction of a shorter edge is mostly rounding error.
    if (edge.length() < insetMeters / 10) {
      return;
    }
    const plane = new Plane().setFromNormalAndCoplanarPoint(
      new Vector3(-edge.z, 0, edge.x).normalize(),
      corner,
    );
    if (plane.distanceToPoint(center) < 0) {
      plane.negate();
    }
    plane.constant -= insetMeters;
    polygon = clipPolygon(polygon, plane);
  });
  return {
    outline: polygon.map(corner => corner.toArray()),
    minY: minY + insetMeters,
    maxY: maxY - insetMeters,
  };
}
