import {MAX_LENGTH_ERROR_METERS} from './accuracy';
import {getAnchorToWorldMatrix} from './anchors';
import {CadFace} from './CadFace';

// Rays just inside and outside the rim find the face beside it.
const PROBE_RADIUS_RATIOS = [0.98, 1.02];
const PROBE_PATH_FRACTIONS = [0, 0.33, 0.67];
// From the bore of a countersink to the shank of a pin with a long lead-in.
const MIN_RADIUS_RATIO = 0.4;
const MAX_RADIUS_RATIO = 1.5;
// A steeper cone is a draft or a taper.
const MAX_DEPTH_TO_WIDTH_RATIO = 4;

/**
 * `rim` is a circle on the flat face at `hit`. Returns the circle on the far side
 * of its chamfer, fillet or countersink, or `rim` if it has none in view.
 */
export function findUnchamferedCircle(scene, hit, rim) {
  const circle = listCurvedNeighbors(scene, hit, rim)
    .flatMap(face => face.listCurves())
    .find(curve => isAcrossChamfer(curve, rim));
  return circle ?? rim;
}

function listCurvedNeighbors(scene, hit, {point: center, paths: [path]}) {
  const restToWorldMatrix = getAnchorToWorldMatrix(scene, hit);
  const facesByIndex = new Map();
  for (const fraction of PROBE_PATH_FRACTIONS) {
    for (const ratio of PROBE_RADIUS_RATIOS) {
      const restPoint = center
        .clone()
        .lerp(path[Math.floor(fraction * path.length)], ratio);
      const {x, y} = scene.projectPoint(
        restPoint.applyMatrix4(restToWorldMatrix),
      );
      const probe = scene.pickPart(x, y);
      if (
        probe?.modelId === hit.modelId &&
        probe.partIndex === hit.partIndex &&
        probe.triangleIndex !== null
      ) {
        const face = new CadFace(scene.getBatchedModel(hit.modelId), probe);
        facesByIndex.set(face.faceIndex, face);
      }
    }
  }
  return Array.from(facesByIndex.values()).filter(face => !face.findPlane());
}

function isAcrossChamfer(curve, rim) {
  if (curve.kind !== 'circle') {
    return false;
  }
  const radiusRatio = curve.radiusMeters / rim.radiusMeters;
  const widthMeters = Math.abs(curve.radiusMeters - rim.radiusMeters);
  return (
    radiusRatio > MIN_RADIUS_RATIO &&
    radiusRatio < MAX_RADIUS_RATIO &&
    widthMeters > MAX_LENGTH_ERROR_METERS &&
    curve.point.distanceTo(rim.point) < MAX_DEPTH_TO_WIDTH_RATIO * widthMeters
  );
}
