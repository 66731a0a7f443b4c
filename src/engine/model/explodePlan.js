import {processEach} from './runInSlices';

const PARTS_PER_STEP = 500;
const RADIAL_DIAGONALS = 1.5;
// The distance grows from zero while a part is this near the model's centre, in
// its own diagonals, so that a nearly centred housing stays.
const RAMP_DIAGONALS = 0.1;

/**
 * How a model comes apart in one style. Each part moves in a straight line from
 * rest to its halfway offset, and in another from there to its full offset.
 *
 * @typedef {object} ExplodePlan
 * @property {Float64Array} halfwayOffsets By part: x, y and z in the model frame.
 * @property {Float64Array} fullOffsets
 * @property {object} partRotations By part id, the part transform at full explode
 *   of each part that also turns.
 * @property {?{modelPoints: number[], partIndices: number[]}} trails For each trail
 *   line, a point before explode and the two parts whose offsets carry its ends.
 */

/** Returns an ExplodePlan in which no part moves. */
export function createStillPlan(partCount) {
  return {
    halfwayOffsets: new Float64Array(partCount * 3),
    fullOffsets: new Float64Array(partCount * 3),
    partRotations: {},
    trails: null,
  };
}

/** Makes a part move in one straight line to the offset `x`, `y`, `z`. */
export function setStraightOffset(
  {halfwayOffsets, fullOffsets},
  partIndex,
  x,
  y,
  z,
) {
  const start = partIndex * 3;
  fullOffsets[start] = x;
  fullOffsets[start + 1] = y;
  fullOffsets[start + 2] = z;
  halfwayOffsets[start] = x / 2;
  halfwayOffsets[start + 1] = y / 2;
  halfwayOffsets[start + 2] = z / 2;
}

/** The factors of a plan's two offsets at `explode`. The vertex shader has the same. */
export function getExplodeWeights(explode) {
  return {
    halfwayWeight: 2 * Math.min(explode, 1 - explode),
    fullWeight: Math.max(0, 2 * explode - 1),
  };
}

export function readExplodeOffset(
  {halfwayOffsets, fullOffsets},
  partIndex,
  explode,
  target,
) {
  const {halfwayWeight, fullWeight} = getExplodeWeights(explode);
  const start = partIndex * 3;
  return target.set(
    halfwayWeight * halfwayOffsets[start] + fullWeight * fullOffsets[start],
    halfwayWeight * halfwayOffsets[start + 1] +
      fullWeight * fullOffsets[start + 1],
    halfwayWeight * halfwayOffsets[start + 2] +
      fullWeight * fullOffsets[start + 2],
  );
}

/**
 * A generator that returns the plan of the style Radial:
 * offset = normalize(partCenter - modelCenter) * 1.5 * partDiagonal
 */
export function* planRadialExplode({partCount, restBoxes}, modelCenter) {
  const plan = createStillPlan(partCount);
  yield* processEach(partCount, PARTS_PER_STEP, partIndex => {
    const box = partIndex * 6;
    const sizeX = restBoxes[box + 3] - restBoxes[box];
    const sizeY = restBoxes[box + 4] - restBoxes[box + 1];
    const sizeZ = restBoxes[box + 5] - restBoxes[box + 2];
    const x = restBoxes[box] + sizeX / 2 - modelCenter.x;
    const y = restBoxes[box + 1] + sizeY / 2 - modelCenter.y;
    const z = restBoxes[box + 2] + sizeZ / 2 - modelCenter.z;
    const diagonal = Math.hypot(sizeX, sizeY, sizeZ);
    // NaN for a part without geometry.
    const distance = Math.hypot(x, y, z);
    if (distance > 0) {
      const factor =
        (RADIAL_DIAGONALS * diagonal) /
        Math.max(distance, RAMP_DIAGONALS * diagonal);
      setStraightOffset(plan, partIndex, x * factor, y * factor, z * factor);
    }
  });
  return plan;
}
