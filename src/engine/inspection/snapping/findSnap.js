import {hasDiameter} from '../measuring/featureShape';
import {getCornerShape, getCurveShape, getRoundShape} from './curveShapes';
import {getFaceShape} from './faceShapes';
import {findOpeningSnap, listOpenings} from './openings';

// Distances are screen points. A corner or a centre wins over an edge that is
// nearer to the tap by less than `advantage`.
const SNAP_RULES = {
  corner: {radius: 14, advantage: 8},
  center: {radius: 12, advantage: 4},
  curve: {radius: 10, advantage: 0},
};
// Each candidate costs one ray to test its visibility.
const MAX_CANDIDATE_COUNT = 48;
// In an orthographic standard view, front and back edges coincide within this.
const COINCIDENCE_POINTS = 0.25;

/**
 * What a TapQuery selects, as `{view, shape}`, or null. In order of precedence:
 * a hole tapped in its open centre, a corner, centre or edge near the tap, the
 * tapped face, a hole tapped anywhere inside, and a face just beside the tap.
 */
export function findSnap(query) {
  const nearCurves = query
    .listPartViews()
    .flatMap(view => view.listNearCurves());
  const openings = listOpenings(nearCurves);
  const openingSnap = findOpeningSnap(
    openings.filter(opening => opening.isCentered),
  );
  if (openingSnap) {
    const foregroundCurves = nearCurves.filter(openingSnap.isOutranked);
    return findCurveSnap(foregroundCurves) ?? openingSnap;
  }
  return (
    findCurveSnap(excludeCurvesOffWall(query, nearCurves)) ??
    createFaceSnap(query, query.tapHit) ??
    findOpeningSnap(openings) ??
    createFaceSnap(query, query.probeHits[0])
  );
}

function createFaceSnap(query, hit) {
  const view = hit && query.getPartView(hit);
  return view ? {view, shape: getFaceShape(view, hit)} : null;
}

/** A tap on a slender shaft is near many edges, but only its own can outrank it. */
function excludeCurvesOffWall(query, nearCurves) {
  const {tapHit} = query;
  if (!tapHit || tapHit.triangleIndex === null) {
    return nearCurves;
  }
  const tappedView = query.getPartView(tapHit);
  const face = tappedView.topology.getTriangleFace(tapHit.triangleIndex);
  const wall = face.getWall();
  const maxRadiusMeters =
    2 *
    SNAP_RULES.corner.radius *
    tappedView.getMetersPerPoint(tapHit.partPoint);
  const isSlenderWall =
    wall?.sweepRadians > Math.PI && wall.radiusMeters < maxRadiusMeters;
  return isSlenderWall
    ? nearCurves.filter(
        ({view, curve}) =>
          view === tappedView &&
          (curve.isCut || face.listCurves().includes(curve)),
      )
    : nearCurves;
}

function compareCandidates(a, b) {
  return Math.abs(a.score - b.score) > COINCIDENCE_POINTS
    ? a.score - b.score
    : a.view.getWorldDepth(a.point) - b.view.getWorldDepth(b.point);
}

function findCurveSnap(nearCurves) {
  const candidates = nearCurves.flatMap(listCandidates).sort(compareCandidates);
  for (const candidate of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const {view, point, getShape} = candidate;
    const shape = view.isPointVisible(point) && getShape();
    if (shape) {
      return {view, shape};
    }
  }
  return null;
}

function listCandidates({view, curve, point: curvePoint}) {
  const candidates = [];
  function addCandidate({radius, advantage}, point, getShape) {
    const distance = view.getScreenDistance(point);
    if (distance <= radius) {
      candidates.push({view, point, getShape, score: distance - advantage});
    }
  }

  // A finger cannot choose between the two rims of a narrower chamfer.
  const maxChamferMeters =
    SNAP_RULES.curve.radius * view.getMetersPerPoint(curvePoint);
  addCandidate(SNAP_RULES.curve, curvePoint, () =>
    getCurveShape(curve, curvePoint, maxChamferMeters),
  );
  curve.ends.forEach((end, endIndex) =>
    addCandidate(SNAP_RULES.corner, end, () => getCornerShape(curve, endIndex)),
  );
  if (curve.getRim()) {
    addCandidate(SNAP_RULES.center, curve.getRim().center, () => {
      const shape = getRoundShape(curve);
      return shape && hasDiameter(shape) ? shape : null;
    });
  }
  return candidates;
}
