import {minBy} from 'es-toolkit/array';
import {DoubleSide, MathUtils, Matrix3, Ray, Vector3} from 'three';

import {getDequantizationMatrix, getPartBvh} from '../model/partGeometry';

// Quantized vertices tilt a narrow triangle much more than its face.
const MIN_NORMAL_COSINE = Math.cos(MathUtils.degToRad(5));

/**
 * Projects `partPoint` along `modelNormal` onto the part's nearest face with that normal,
 * which a CAD edit may have shifted. Returns the point at rest in the model frame, or null.
 */
export function findRestFacePoint(
  batchedModel,
  {partIndex, partPoint, modelNormal},
) {
  const geometry = batchedModel.getPartGeometry(partIndex);
  if (geometry.triangleCount === 0) {
    return null;
  }
  const restMatrix = batchedModel.getPartRestMatrix(partIndex);
  const modelPoint = new Vector3(...partPoint).applyMatrix4(restMatrix);
  const {min, max} = batchedModel
    .getPartRestBounds(partIndex)
    .expandByPoint(modelPoint);
  const quantizedToModelMatrix = restMatrix.multiply(
    getDequantizationMatrix(geometry),
  );
  const normalMatrix = new Matrix3().getNormalMatrix(quantizedToModelMatrix);
  const quantizedRay = new Ray(modelPoint.clone(), modelNormal.clone().negate())
    .recast(-min.distanceTo(max))
    .applyMatrix4(quantizedToModelMatrix.clone().invert());

  function hasNormal({face}) {
    const cosine = face.normal.applyNormalMatrix(normalMatrix).dot(modelNormal);
    return (geometry.isClosed ? cosine : Math.abs(cosine)) > MIN_NORMAL_COSINE;
  }
  const facePoints = getPartBvh(geometry)
    .raycast(quantizedRay, DoubleSide)
    .filter(hasNormal)
    .map(({point}) => point.applyMatrix4(quantizedToModelMatrix));
  return minBy(facePoints, point => point.distanceTo(modelPoint)) ?? null;
}
