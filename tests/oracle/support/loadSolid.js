import {
  loadKernel,
  meshSolid,
} from '../../../dev/onshape/samples/shapes/defineShape.js';
import {buildModel} from './buildModel.js';

/**
 * Resolves with `{model}`: a BatchedModel of the replicad shape `buildSolid()`, which
 * is in millimetres. A circle has about `segmentCount` segments, or more where
 * `toleranceMillimeters` requires them.
 */
export async function loadSolid(
  buildSolid,
  {segmentCount = 32, toleranceMillimeters = 0.12, ...partFields} = {},
) {
  await loadKernel();
  const {faces} = meshSolid(buildSolid(), {
    tolerance: toleranceMillimeters,
    // OpenCascade's facets span half of this.
    angularTolerance: (4 * Math.PI) / (segmentCount - 0.5),
  });
  return {model: await buildModel([{faces, ...partFields}])};
}
