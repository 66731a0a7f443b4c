export {ContactShadow} from './ContactShadow';
export {createBatchedModel} from './createBatchedModel';
export {
  getDequantizationMatrix,
  getPartBvh,
  getVertexPoint,
} from './partGeometry';
export {processInChunks, runInSlices} from './runInSlices';
