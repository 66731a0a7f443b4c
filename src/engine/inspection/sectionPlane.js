import {maxBy} from 'es-toolkit';
import {MathUtils, Plane, Vector3} from 'three';
import {getFeatureAxis, getFeaturePlane} from './measuring/modelShapes';

// layoutSchema.js documents the fields of a Section. Vectors are in the model frame.

export const AXIS_NORMALS = {
  x: new Vector3(1, 0, 0),
  y: new Vector3(0, 1, 0),
  z: new Vector3(0, 0, 1),
};
// Keeps a plane off the outer faces at both ends of its travel.
const END_MARGIN_RATIO = 1e-3;
// A fitted direction this near to a CAD axis, 0.08°, is named after that axis.
const MIN_AXIS_COSINE = 1 - 1e-6;
// A CAD axis within 30° of a hole's axis gives no stable plane through the hole.
const MIN_PROJECTED_LENGTH = 0.5;

/** The `{min, max}` offsets between which a plane passes through the range `{min, max}`. */
export function getSectionTravel({min, max}) {
  const marginMeters = (max - min) * END_MARGIN_RATIO;
  return {min: min - marginMeters, max: max + marginMeters};
}

/** A ViewState's `section` as `{normal, offsetMeters, isFlipped}`. */
export function resolveSection(section, restBounds) {
  if (section.normal) {
    return section;
  }
  const {axis, position, isFlipped} = section;
  const {min, max} = getSectionTravel({
    min: restBounds.min[axis],
    max: restBounds.max[axis],
  });
  const offsetMeters = MathUtils.lerp(min, max, position);
  return {normal: {x: 0, y: 0, z: 0, [axis]: 1}, offsetMeters, isFlipped};
}

/** The Plane of a ViewState's `section`. Its normal points into the retained side. */
export function getSectionPlane(section, restBounds) {
  const {normal, offsetMeters, isFlipped} = resolveSection(section, restBounds);
  const plane = new Plane(new Vector3().sub(normal), offsetMeters);
  return isFlipped ? plane.negate() : plane;
}

/** The CAD axis along `normal`: 'x', 'y', 'z', or undefined for an oblique one. */
export function findNormalAxis(normal) {
  return Object.keys(AXIS_NORMALS).find(axis => normal[axis] > MIN_AXIS_COSINE);
}

/** The Section on `plane` that removes the side of `removedPoint`. */
export function createSection(plane, removedPoint) {
  // With this sign, the offset along a CAD axis is that axis's coordinate.
  const isReversed = maxBy(plane.normal.toArray(), Math.abs) < 0;
  const orientedPlane = isReversed ? plane.clone().negate() : plane;
  const {x, y, z} = orientedPlane.normal;
  return {
    normal: {x, y, z},
    offsetMeters: -orientedPlane.constant,
    isFlipped: orientedPlane.distanceToPoint(removedPoint) < 0,
  };
}

/** `feature` with its part's pose as drawn: moved and exploded. */
function getDrawnFeature(feature, batchedModel) {
  const matrix = batchedModel.getPartMatrix(feature.partIndex);
  return {...feature, partToModelMatrix: matrix.toArray()};
}

/**
 * The Section that contains the axis of a round `feature`, or null for another
 * feature. It follows the CAD axis that best faces `cameraPoint`.
 */
export function createAxialSection(feature, batchedModel, cameraPoint) {
  const axis = getFeatureAxis(getDrawnFeature(feature, batchedModel));
  if (!axis) {
    return null;
  }
  const cameraOffset = cameraPoint.clone().sub(axis.origin);
  const normals = Object.values(AXIS_NORMALS)
    .map(normal => normal.clone().projectOnPlane(axis.direction))
    .filter(normal => normal.length() > MIN_PROJECTED_LENGTH)
    .map(normal => normal.normalize());
  return createSection(
    new Plane().setFromNormalAndCoplanarPoint(
      maxBy(normals, normal => Math.abs(normal.dot(cameraOffset))),
      axis.origin,
    ),
    cameraPoint,
  );
}

/** The Section that removes what lies in front of a flat face, or null for another feature. */
export function createFaceSection(feature, batchedModel) {
  const plane = getFeaturePlane(getDrawnFeature(feature, batchedModel));
  return (
    plane &&
    createSection(plane, plane.coplanarPoint(new Vector3()).add(plane.normal))
  );
}
