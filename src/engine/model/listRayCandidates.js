import {getExplodeWeights} from './explodePlan';

// Quantization can move a vertex just outside its part's box.
const BOX_MARGIN_METERS = 1e-4;

/**
 * The visible parts whose box `modelRay` enters between `near` and `far`, as
 * `{partIndex, distance}`, nearest first (slab test).
 */
export function listRayCandidates(model, modelRay, {near, far}) {
  const {explode, partCount, partBoxes: boxes} = model;
  const {halfwayOffsets: halfway, fullOffsets: full} = model.explodePlan;
  const {halfwayWeight, fullWeight} = getExplodeWeights(explode);
  const {origin, direction} = modelRay;
  const inverseX = 1 / (direction.x || Number.EPSILON);
  const inverseY = 1 / (direction.y || Number.EPSILON);
  const inverseZ = 1 / (direction.z || Number.EPSILON);
  // Offsets, within a box, of the sides through which the ray enters and exits.
  const entryX = inverseX > 0 ? 0 : 3;
  const entryY = inverseY > 0 ? 1 : 4;
  const entryZ = inverseZ > 0 ? 2 : 5;
  const exitX = (entryX + 3) % 6;
  const exitY = (entryY + 3) % 6;
  const exitZ = (entryZ + 3) % 6;
  const candidates = [];
  let {x, y, z} = origin;
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    if (explode !== 0) {
      const start = partIndex * 3;
      x = origin.x - halfwayWeight * halfway[start] - fullWeight * full[start];
      y =
        origin.y -
        halfwayWeight * halfway[start + 1] -
        fullWeight * full[start + 1];
      z =
        origin.z -
        halfwayWeight * halfway[start + 2] -
        fullWeight * full[start + 2];
    }
    const box = partIndex * 6;
    const nearX = (boxes[box + entryX] - x) * inverseX;
    const farY = (boxes[box + exitY] - y) * inverseY + BOX_MARGIN_METERS;
    if (nearX > farY) {
      continue;
    }
    const nearY = (boxes[box + entryY] - y) * inverseY;
    const farX = (boxes[box + exitX] - x) * inverseX + BOX_MARGIN_METERS;
    if (nearY > farX) {
      continue;
    }
    const nearZ = (boxes[box + entryZ] - z) * inverseZ;
    const farZ = (boxes[box + exitZ] - z) * inverseZ + BOX_MARGIN_METERS;
    const distance = Math.max(nearX, nearY, nearZ, near);
    if (
      distance <= Math.min(farX, farY, farZ, far) &&
      !model.isPartHidden(partIndex)
    ) {
      candidates.push({partIndex, distance: distance - BOX_MARGIN_METERS});
    }
  }
  return candidates.sort((a, b) => a.distance - b.distance);
}
