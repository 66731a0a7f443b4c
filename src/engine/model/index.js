export {AmbientOcclusion} from './AmbientOcclusion';
export {
  countMergedIndices,
  readBatchPackage,
  writeBatchPackage,
} from './batchPackage';
export {ContactShadow} from './ContactShadow';
export {createBatchedModel} from './createBatchedModel';
export {createMoveMatrix} from './createMoveMatrix';
export {createExplodedExtentQuery} from './explodedExtent';
export {
  createStillPlan,
  getExplodeWeights,
  setStraightOffset,
} from './explodePlan';
export {listRayCandidates} from './listRayCandidates';
export {createVariantMaterials} from './createVariantMaterials';
export {
  findOutermostVertex,
  getDequantizationMatrix,
  getPartBvh,
  getVertexPoint,
} from './partGeometry';
export {
  assertNotAborted,
  processEach,
  processInChunks,
  runInSlices,
  setLongSlicesEnabled,
} from './runInSlices';
export {MAX_SIDE_COUNT} from './shaders/roomFunctions';
export {ViewUniforms, viewMatrixDeclarations} from './ViewUniforms';
