import {Box3} from 'three';
import {processEach} from '../../model';
import {PlacedPart} from '../proximity/PlacedPart';

const PARTS_PER_STEP = 100;

/** The whole model is what its size covers: every part but those hidden in CAD. */
function isPartChecked(model, partIndex, isAsShown) {
  return isAsShown
    ? !model.isPartHidden(partIndex)
    : !model.partTable.boundsExclusionFlags[partIndex];
}

/**
 * A generator that returns a PlacedPart for each part of the whole, assembled
 * `model` that has faces, in the frame that `modelToTargetMatrix` leads to.
 * - `isAsShown` takes the visible parts instead, moved and exploded as drawn.
 * - `fullGeometries` maps a drawn PartGeometry to its replacement at full detail.
 */
export function* listCheckedParts(
  model,
  modelToTargetMatrix,
  {isAsShown = false, fullGeometries} = {},
) {
  const placement = {model, modelToTargetMatrix, isAsShown};
  const parts = [];
  yield* processEach(model.partCount, PARTS_PER_STEP, partIndex => {
    const drawnGeometry = model.getPartGeometry(partIndex);
    const geometry = fullGeometries?.get(drawnGeometry) ?? drawnGeometry;
    if (geometry?.triangleCount && isPartChecked(model, partIndex, isAsShown)) {
      parts.push(new PlacedPart(placement, partIndex, geometry));
    }
  });
  return parts;
}

/** The box around PlacedParts. */
export function getPartsBounds(parts) {
  return parts.reduce((box, part) => box.union(part.box), new Box3());
}

/** How many parts of `model` a check covers, lacks the geometry of, and leaves out. */
export function countCheckedParts(model, {isAsShown = false} = {}) {
  const counts = {checkedCount: 0, missingCount: 0, hiddenCount: 0};
  for (let partIndex = 0; partIndex < model.partCount; partIndex++) {
    if (!isPartChecked(model, partIndex, isAsShown)) {
      counts.hiddenCount++;
    } else if (model.getPartGeometry(partIndex)) {
      counts.checkedCount++;
    } else {
      counts.missingCount++;
    }
  }
  return counts;
}
