import {Vector3} from 'three';
import {isSimplified} from './accuracy';
import {getAnchorToWorldMatrix} from './anchors';
import {CadFace} from './CadFace';
import {findUnchamferedCircle} from './findUnchamferedCircle';

// Distances are screen points. A corner or a centre wins over an edge that is
// nearer to the tap by less than `advantage`.
const SNAP_RULES = {
  corner: {radius: 14, advantage: 8},
  center: {radius: 12, advantage: 4},
  curve: {radius: 10, advantage: 0},
};
// Rays around the tap find the faces next to it: the inner ring for an edge on
// the silhouette, the outer rings for the rim of a hole that is tapped through.
const EDGE_PROBE_RADII = [9];
const RIM_PROBE_RADII = [30, 80];
const PROBES_PER_RING = 6;
// The outline of a perforated face would be thousands of segments.
const MAX_OUTLINE_SEGMENT_COUNT = 300;
// Of the distance from the camera; a surface this little in front hides nothing.
const OCCLUSION_TOLERANCE_RATIO = 0.004;

/**
 * The feature that a tap on `scene` means, or null beside the models. A feature
 * is an anchor (see anchors.js) with:
 * - `kind`: 'corner', 'edge', 'circle', 'arc', 'face' (flat) or 'point'
 * - `paths`: polylines that outline it
 * - `direction` of a straight edge, or the normal of a face, circle or arc
 * - `lengthMeters` of an edge, `radiusMeters` of a circle or arc
 * - `directionErrorRadians` of a straight edge or a face
 * - `isApproximate` on a simplified part or a shallow arc
 * It is plain data in the model frame at rest, so no scale or explode affects it.
 */
export function snapToFeature(scene, tap) {
  const tapHit = scene.pickPart(tap.x, tap.y);
  const snap =
    findSnap(scene, tap, [
      tapHit,
      ...castProbes(scene, tap, EDGE_PROBE_RADII),
    ]) ??
    findSnap(
      scene,
      tap,
      castProbes(scene, tap, RIM_PROBE_RADII).filter(
        hit => hit && isTappedThrough(scene, hit, tapHit),
      ),
    );
  if (snap) {
    return serializeFeature(scene, snap.hit, getSnapFeature(scene, snap));
  }
  return (
    tapHit && serializeFeature(scene, tapHit, getSurfaceFeature(scene, tapHit))
  );
}

/** The centre of a hole or a shaft stands for its own diameter, not its chamfer's. */
function getSnapFeature(scene, {rule, hit, face, feature}) {
  return rule === SNAP_RULES.center && face.findPlane()
    ? {...findUnchamferedCircle(scene, hit, feature), point: feature.point}
    : feature;
}

function castProbes(scene, {x, y}, radii) {
  return radii.flatMap(radius =>
    Array.from({length: PROBES_PER_RING}, (_, index) => {
      const angle = (2 * Math.PI * index) / PROBES_PER_RING;
      return scene.pickPart(
        x + radius * Math.cos(angle),
        y + radius * Math.sin(angle),
      );
    }),
  );
}

/** Whether the tap hit nothing, or something behind the plane of the face at `hit`. */
function isTappedThrough(scene, hit, tapHit) {
  const model = scene.getBatchedModel(hit.modelId);
  const normal = hit.partNormal
    .clone()
    .transformDirection(
      model.getPartMatrix(hit.partIndex).premultiply(model.matrixWorld),
    );
  return (
    !tapHit ||
    normal.dot(hit.worldPoint) - normal.dot(tapHit.worldPoint) >
      hit.distanceMeters * OCCLUSION_TOLERANCE_RATIO
  );
}

/** The best visible snap on the boundaries of the faces at `hits`. */
function findSnap(scene, tap, hits) {
  const faces = new Map();
  for (const hit of hits.filter(each => each && each.triangleIndex !== null)) {
    const face = new CadFace(scene.getBatchedModel(hit.modelId), hit);
    faces.set([hit.modelId, hit.partIndex, face.faceIndex].join(), {hit, face});
  }
  return Array.from(faces.values())
    .flatMap(({hit, face}) => listSnaps(scene, tap, hit, face))
    .sort((a, b) => a.score - b.score)
    .find(snap => isSnapVisible(scene, snap));
}

function listSnaps(scene, tap, hit, face) {
  const restToWorldMatrix = getAnchorToWorldMatrix(scene, hit);
  const restRay = scene
    .getRay(tap.x, tap.y)
    .applyMatrix4(restToWorldMatrix.clone().invert());
  const snaps = [];

  function addSnap(rule, restPoint, feature) {
    const worldPoint = restPoint.clone().applyMatrix4(restToWorldMatrix);
    const {x, y, isVisible} = scene.projectPoint(worldPoint);
    const distance = Math.hypot(x - tap.x, y - tap.y);
    if (isVisible && distance <= rule.radius) {
      const score = distance - rule.advantage;
      snaps.push({rule, hit, face, feature, worldPoint, x, y, score});
    }
  }

  const nearest = findNearestSegment(restRay, face.getSegments());
  if (nearest) {
    const curve = face.getCurve(nearest.segmentIndex);
    const ends = [curve.paths[0][0], curve.paths[0].at(-1)];
    addSnap(SNAP_RULES.curve, nearest.point, {point: nearest.point, ...curve});
    if (curve.kind === 'circle') {
      addSnap(SNAP_RULES.center, curve.point, curve);
    } else if (!ends[0].equals(ends[1])) {
      ends.forEach(point =>
        addSnap(SNAP_RULES.corner, point, {kind: 'corner', point}),
      );
    }
  }
  return snaps;
}

function findNearestSegment(ray, segments) {
  const point = new Vector3();
  let nearest = null;
  segments.forEach(({segmentIndex, start, end}) => {
    const distance = ray.distanceSqToSegment(start, end, undefined, point);
    if (!nearest || distance < nearest.distance) {
      nearest = {segmentIndex, distance, point: point.clone()};
    }
  });
  return nearest;
}

function isSnapVisible(scene, {hit: {modelId}, worldPoint, x, y}) {
  const model = scene.getBatchedModel(modelId);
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

function getSurfaceFeature(scene, hit) {
  const model = scene.getBatchedModel(hit.modelId);
  const restMatrix = model.getPartRestMatrix(hit.partIndex);
  const point = hit.partPoint.clone().applyMatrix4(restMatrix);
  // The cut face of a section is no face of the design.
  const face = hit.triangleIndex === null ? null : new CadFace(model, hit);
  const plane = face?.findPlane();
  if (!plane) {
    return face?.findCylinderRim() ?? {kind: 'point', point};
  }
  const {normal, directionErrorRadians} = plane;
  const outward = hit.partNormal.clone().transformDirection(restMatrix);
  const segments = face.getSegments();
  return {
    kind: 'face',
    point,
    direction: normal.dot(outward) < 0 ? normal.negate() : normal,
    directionErrorRadians,
    paths:
      segments.length > MAX_OUTLINE_SEGMENT_COUNT
        ? []
        : segments.map(({start, end}) => [start, end]),
  };
}

function serializeFeature(scene, {modelId, partIndex}, feature) {
  const {point, direction, paths = []} = feature;
  const geometry = scene.getBatchedModel(modelId).getPartGeometry(partIndex);
  return {
    ...feature,
    modelId,
    partIndex,
    isApproximate: feature.isApproximate || isSimplified(geometry),
    point: point.toArray(),
    direction: direction?.toArray() ?? null,
    paths: paths.map(path => path.map(pathPoint => pathPoint.toArray())),
  };
}
