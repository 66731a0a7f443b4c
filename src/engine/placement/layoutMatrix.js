import {MathUtils, Matrix4, Quaternion, Vector3} from 'three';

// The surface frame has +Y along the surface normal. Its +Z points at the user
// on a floor or ceiling, and downhill on any other surface.
const UP = new Vector3(0, 1, 0);

const AXIS_VECTORS = {
  '+x': [1, 0, 0],
  '-x': [-1, 0, 0],
  '+y': [0, 1, 0],
  '-y': [0, -1, 0],
  '+z': [0, 0, 1],
  '-z': [0, 0, -1],
};

function createBasisQuaternion(yAxis, zAxis) {
  const xAxis = new Vector3().crossVectors(yAxis, zAxis);
  const basis = new Matrix4().makeBasis(xAxis, yAxis, zAxis);
  return new Quaternion().setFromRotationMatrix(basis);
}

/** Converts a Vector3 to the plain `{x, y, z}` form that layouts store. */
export function serializeVector({x, y, z}) {
  return {x, y, z};
}

/** Returns the model-frame unit vector of an axis name such as `'+z'`. */
export function getAxisVector(axisName) {
  return new Vector3().fromArray(AXIS_VECTORS[axisName]);
}

/** Whether the unit vector `normal` is within 30° of horizontal. */
export function isWallNormal(normal) {
  return Math.abs(normal.y) < 0.5;
}

/** Whether the unit vector `normal` points exactly up or down. */
export function isLevelNormal({x, z}) {
  return x === 0 && z === 0;
}

/** Classifies a surface by its unit `normal` as 'floor', 'wall' or 'ceiling'. */
export function getSurfaceKind(normal) {
  if (isWallNormal(normal)) {
    return 'wall';
  }
  return normal.y > 0 ? 'floor' : 'ceiling';
}

/** Makes the unit vector `normal` exactly vertical or horizontal, if it is within `tolerance` of that. */
export function snapNormal(normal, tolerance) {
  if (Math.hypot(normal.x, normal.z) < tolerance) {
    return normal.set(0, Math.sign(normal.y), 0);
  }
  return Math.abs(normal.y) < tolerance ? normal.setY(0).normalize() : normal;
}

/** Returns the rotation by `headingDegrees` about +Y. */
export function getHeadingQuaternion(headingDegrees) {
  const angleRadians = MathUtils.degToRad(headingDegrees);
  return new Quaternion().setFromAxisAngle(UP, angleRadians);
}

/** Returns the rotation about +Y that takes +Z to `direction`. */
export function getHeadingDegrees(direction) {
  return MathUtils.radToDeg(Math.atan2(direction.x, direction.z));
}

/**
 * `upAxis` is the CAD axis along the surface normal. The remaining freedom
 * shows the CAD front (-Y) to the user, or keeps the CAD top (+Z) up on a wall.
 */
export function getSurfaceToModelQuaternion(upAxis) {
  const frontAxis = upAxis.endsWith('z') ? '-y' : '-z';
  return createBasisQuaternion(getAxisVector(upAxis), getAxisVector(frontAxis));
}

function getSurfaceQuaternion({x, y, z}) {
  const normal = new Vector3(x, y, z).normalize();
  const zAxis = isLevelNormal(normal)
    ? new Vector3(0, 0, 1)
    : new Vector3().crossVectors(UP, normal).cross(normal).normalize();
  return createBasisQuaternion(normal, zAxis);
}

/** Returns the `rotationY` that points a model's front along `direction`, on a surface with `normal`. */
export function getSurfaceRotationDegrees(normal, direction) {
  return getHeadingDegrees(
    direction.clone().applyQuaternion(getSurfaceQuaternion(normal).invert()),
  );
}

/** Returns the orientation of a model in the space frame, from the fields of its Placement. */
export function getModelToSpaceQuaternion({surfaceNormal, rotationY, upAxis}) {
  return getSurfaceQuaternion(surfaceNormal)
    .multiply(getHeadingQuaternion(rotationY))
    .multiply(getSurfaceToModelQuaternion(upAxis).invert());
}

/** Composes the matrix that rotates and scales about `pivotPoint` and moves it to `position`. */
export function composePivotMatrix(
  {position, quaternion, scale, pivotPoint},
  target = new Matrix4(),
) {
  const translation = new Vector3()
    .copy(pivotPoint)
    .multiplyScalar(-scale)
    .applyQuaternion(quaternion)
    .add(position);
  const scaleVector = new Vector3().setScalar(scale);
  return target.compose(translation, quaternion, scaleVector);
}

/** Returns the matrix of a placed, unexploded model. `layout` has the fields of a Placement. */
export function getModelToSpaceMatrix(layout, target = new Matrix4()) {
  const {offset: position, scale, pivotPoint} = layout;
  const quaternion = getModelToSpaceQuaternion(layout);
  return composePivotMatrix({position, quaternion, scale, pivotPoint}, target);
}

/** Returns the matrix of the space frame. A null `origin` gives the identity. */
export function getSpaceToWorldMatrix(origin, target = new Matrix4()) {
  if (!origin) {
    return target.identity();
  }
  return target
    .makeRotationY(MathUtils.degToRad(origin.headingDegrees))
    .setPosition(...origin.position);
}
