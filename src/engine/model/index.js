export {ContactShadow} from './ContactShadow';
export {createBatchedModel} from './createBatchedModel';
export {
  findOutermostVertex,
  getDequantizationMatrix,
  getPartBvh,
  getVertexPoint,
} from './partGeometry';
export {processInChunks, runInSlices} from './runInSlices';
