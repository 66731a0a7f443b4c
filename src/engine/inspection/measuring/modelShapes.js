import {Matrix4, Plane, Vector3} from 'three';
import {FLOAT32_EPSILON} from '../accuracy';
import {deserializeShape, isAxis} from './featureShape';

/** The shape of a feature in the model frame as posed, with the fields that locate its part. */
export function getModelShape(feature) {
  const {modelId, partIndex, shape, partToModelMatrix, poseToRestMatrix} =
    feature;
  const matrix = new Matrix4().fromArray(partToModelMatrix);
  return {
    ...deserializeShape(shape, matrix),
    modelId,
    partIndex,
    poseToRestMatrix,
  };
}

/** Returns a `feature` at rest as a MechanismPose moves it. */
export function poseFeature(feature, pose) {
  const motion = pose.getPartMotion(feature.partIndex);
  const matrix = new Matrix4().fromArray(feature.partToModelMatrix);
  return {
    ...feature,
    partToModelMatrix: matrix.premultiply(motion).toArray(),
    poseToRestMatrix: motion.clone().invert(),
  };
}

/** How far the float32 rounding of a feature's part matrix can move it, in metres. */
export function getMatrixError({shape, partToModelMatrix}) {
  const translation = new Vector3().fromArray(partToModelMatrix, 12);
  const leverMeters = Math.hypot(...shape.origin) + (shape.halfSpanMeters ?? 0);
  return FLOAT32_EPSILON * (translation.length() / 2 + leverMeters);
}

/** An anchor (see anchors.js) at `point` of a model shape's part, with `paths` to draw. */
export function createAnchor(modelShape, point = modelShape.point, paths = []) {
  const {poseToRestMatrix = new Matrix4()} = modelShape;
  const getRestPoint = posedPoint =>
    posedPoint.clone().applyMatrix4(poseToRestMatrix).toArray();
  return {
    modelId: modelShape.modelId,
    partIndex: modelShape.partIndex,
    point: getRestPoint(point),
    paths: paths.map(path => path.map(getRestPoint)),
  };
}

/** A feature's marker and outline, as AnnotationLines draws them. */
export function getFeatureOutline(feature) {
  const shape = getModelShape(feature);
  return createAnchor(shape, shape.point, shape.paths);
}

/** The `{origin, direction}` of a hole, shaft, circle or arc in the model frame, or null. */
export function getFeatureAxis(feature) {
  const {origin, direction} = getModelShape(feature);
  return isAxis(feature.shape) ? {origin, direction} : null;
}

/** The Plane of a flat face in the model frame, facing outwards, or null. */
export function getFeaturePlane(feature) {
  const {kind, origin, direction} = getModelShape(feature);
  return kind === 'face'
    ? new Plane().setFromNormalAndCoplanarPoint(direction, origin)
    : null;
}
