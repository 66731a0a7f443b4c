import {Vector3} from 'three';
import {getAnchorToWorldMatrix} from './anchors';
import {describeFace, getFaceIndex} from './describeFace';

// Distances are screen points. A corner or a centre wins over an edge that is
// nearer to the tap by less than `advantage`.
const SNAP_RULES = {
  corner: {radius: 14, advantage: 8},
  center: {radius: 12, advantage: 4},
  curve: {radius: 10, advantage: 0},
};
// Rays around the tap find the faces next to it: the inner ring for an edge on
// the silhouette, the outer rings for the rim of a hole that is tapped through.
const PROBE_RADII = [9, 30, 80];
const PROBES_PER_RING = 6;
// Of the distance from the camera; a surface this little in front hides nothing.
const OCCLUSION_TOLERANCE_RATIO = 0.004;

/**
 * The feature that a tap on `scene` means, or null beside the models. A feature
 * is an anchor (see anchors.js) with:
 * - `kind`: 'corner', 'edge', 'circle', 'arc', 'face' (flat) or 'point'
 * - `paths`: polylines that outline it
 * - `direction` of a straight edge, or the normal of a face, circle or arc
 * - `lengthMeters` of an edge, `radiusMeters` of a circle or arc
 * It is plain data in the model frame at rest, so no scale or explode affects it.
 */
export function snapToFeature(scene, tap) {
  const tapHit = scene.pickPart(tap.x, tap.y);
  const faces = describeHitFaces(scene, [tapHit, ...castProbes(scene, tap)]);
  const snap = faces
    .flatMap(face => listSnaps(scene, tap, face))
    .sort((a, b) => a.score - b.score)
    .find(candidate => isSnapVisible(scene, candidate));
  if (snap) {
    return serializeFeature(snap.face.hit, snap.feature);
  }
  const tappedFace = faces.find(face => face.hit === tapHit);
  return (
    tapHit &&
    serializeFeature(tapHit, getSurfaceFeature(scene, tapHit, tappedFace))
  );
}

function castProbes(scene, {x, y}) {
  return PROBE_RADII.flatMap(radius =>
    Array.from({length: PROBES_PER_RING}, (_, index) => {
      const angle = (2 * Math.PI * index) / PROBES_PER_RING;
      return scene.pickPart(
        x + radius * Math.cos(angle),
        y + radius * Math.sin(angle),
      );
    }),
  );
}

function describeHitFaces(scene, hits) {
  const faces = new Map();
  for (const hit of hits.filter(each => each && each.triangleIndex !== null)) {
    const model = scene.getBatchedModel(hit.modelId);
    const faceIndex = getFaceIndex(
      model.getPartGeometry(hit.partIndex),
      hit.triangleIndex,
    );
    const key = [hit.modelId, hit.partIndex, faceIndex].join();
    if (!faces.has(key)) {
      faces.set(key, {hit, ...describeFace(model, hit.partIndex, faceIndex)});
    }
  }
  return Array.from(faces.values());
}

function listSnaps(scene, tap, face) {
  const restToWorldMatrix = getAnchorToWorldMatrix(scene, face.hit);
  const restRay = scene
    .getRay(tap.x, tap.y)
    .clone()
    .applyMatrix4(restToWorldMatrix.clone().invert());
  const snaps = [];

  function addSnap({radius, advantage}, restPoint, feature) {
    const worldPoint = restPoint.clone().applyMatrix4(restToWorldMatrix);
    const {x, y, isVisible} = scene.projectPoint(worldPoint);
    const distance = Math.hypot(x - tap.x, y - tap.y);
    if (isVisible && distance <= radius) {
      snaps.push({
        face,
        feature,
        worldPoint,
        x,
        y,
        score: distance - advantage,
      });
    }
  }

  for (const curve of face.curves) {
    const [points] = curve.paths;
    const nearestPoint = findNearestPoint(restRay, points);
    addSnap(SNAP_RULES.curve, nearestPoint, {point: nearestPoint, ...curve});
    if (curve.kind === 'circle') {
      addSnap(SNAP_RULES.center, curve.point, curve);
    } else if (!points[0].equals(points[points.length - 1])) {
      for (const point of [points[0], points[points.length - 1]]) {
        addSnap(SNAP_RULES.corner, point, {kind: 'corner', point});
      }
    }
  }
  return snaps;
}

function findNearestPoint(ray, points) {
  const nearestPoint = new Vector3();
  const segmentPoint = new Vector3();
  let nearestDistance = Infinity;
  for (let i = 1; i < points.length; i++) {
    const distance = ray.distanceSqToSegment(
      points[i - 1],
      points[i],
      undefined,
      segmentPoint,
    );
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestPoint.copy(segmentPoint);
    }
  }
  return nearestPoint;
}

function isSnapVisible(scene, {face, worldPoint, x, y}) {
  const model = scene.getBatchedModel(face.hit.modelId);
  if (
    model.sectionPlane?.distanceToPoint(
      model.worldToLocal(worldPoint.clone()),
    ) < 0
  ) {
    return false;
  }
  const hit = scene.pickPart(x, y);
  const distanceMeters = scene.getRay(x, y).origin.distanceTo(worldPoint);
  return (
    !hit ||
    hit.distanceMeters >= distanceMeters * (1 - OCCLUSION_TOLERANCE_RATIO)
  );
}

/** `face` is undefined on the cut face of a section. */
function getSurfaceFeature(scene, hit, face) {
  const restMatrix = scene
    .getBatchedModel(hit.modelId)
    .getPartRestMatrix(hit.partIndex);
  const point = hit.partPoint.clone().applyMatrix4(restMatrix);
  if (!face?.plane) {
    return face?.cylinderRim ?? {kind: 'point', point};
  }
  const {normal} = face.plane;
  const outward = hit.partNormal.clone().transformDirection(restMatrix);
  return {
    kind: 'face',
    point,
    direction: normal.dot(outward) < 0 ? normal.negate() : normal,
    paths: face.curves.flatMap(curve => curve.paths),
  };
}

function serializeFeature({modelId, partIndex}, feature) {
  const {point, direction, paths = []} = feature;
  return {
    ...feature,
    modelId,
    partIndex,
    point: point.toArray(),
    direction: direction?.toArray() ?? null,
    paths: paths.map(path => path.map(pathPoint => pathPoint.toArray())),
  };
}
