import {processInChunks} from '../model';

const PARTS_PER_STEP = 100;

/**
 * A generator that returns the visible parts of `model` that have triangles, as
 * `{partIndex, geometry, box, getMatrix}`. The box, and the matrix from the part
 * frame, are as drawn and in the frame that `modelToTargetMatrix` leads to.
 */
export function* listVisibleParts(model, modelToTargetMatrix) {
  const parts = [];
  function addPart(partIndex) {
    const geometry = model.getPartGeometry(partIndex);
    if (geometry?.triangleCount && !model.isPartHidden(partIndex)) {
      parts.push({
        partIndex,
        geometry,
        box: model.getPartBounds(partIndex).applyMatrix4(modelToTargetMatrix),
        getMatrix: () =>
          model.getPartMatrix(partIndex).premultiply(modelToTargetMatrix),
      });
    }
  }
  yield* processInChunks(model.partCount, PARTS_PER_STEP, (start, end) => {
    for (let partIndex = start; partIndex < end; partIndex++) {
      addPart(partIndex);
    }
  });
  return parts;
}
