import {getExplodeWeights} from '../model';

/**
 * Returns the boxes around what the section of `batchedModel` retains of each
 * visible part's box as drawn. A box is six numbers: its minimum and maximum
 * corner in the model frame.
 */
export function clipPartBoxes(batchedModel) {
  const {explode, partBoxes, partCount, sectionPlane} = batchedModel;
  const {halfwayOffsets, fullOffsets} = batchedModel.explodePlan;
  const {halfwayWeight, fullWeight} = getExplodeWeights(explode);
  const normal = sectionPlane.normal.toArray();
  const clippedBoxes = [];
  const min = [0, 0, 0];
  const max = [0, 0, 0];
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    // Of the corner that is farthest on the retained side. Not positive for an empty box.
    let distanceMeters = sectionPlane.constant;
    for (let axis = 0; axis < 3; axis++) {
      const offset =
        halfwayWeight * halfwayOffsets[partIndex * 3 + axis] +
        fullWeight * fullOffsets[partIndex * 3 + axis];
      min[axis] = partBoxes[partIndex * 6 + axis] + offset;
      max[axis] = partBoxes[partIndex * 6 + axis + 3] + offset;
      distanceMeters += normal[axis] * (normal[axis] > 0 ? max : min)[axis];
    }
    if (!(distanceMeters > 0) || batchedModel.isPartHidden(partIndex)) {
      continue;
    }
    for (let axis = 0; axis < 3; axis++) {
      const lengthMeters = distanceMeters / Math.abs(normal[axis]);
      if (normal[axis] > 0) {
        min[axis] = Math.max(min[axis], max[axis] - lengthMeters);
      } else {
        max[axis] = Math.min(max[axis], min[axis] + lengthMeters);
      }
    }
    clippedBoxes.push(min[0], min[1], min[2], max[0], max[1], max[2]);
  }
  return clippedBoxes;
}

/** The greatest dot product of `{x, y, z}` with a point of `boxes`, or -Infinity. */
export function getBoxesExtent(boxes, {x, y, z}) {
  let maxExtent = -Infinity;
  for (let box = 0; box < boxes.length; box += 6) {
    const extent =
      x * boxes[box + (x < 0 ? 0 : 3)] +
      y * boxes[box + (y < 0 ? 1 : 4)] +
      z * boxes[box + (z < 0 ? 2 : 5)];
    if (extent > maxExtent) {
      maxExtent = extent;
    }
  }
  return maxExtent;
}
