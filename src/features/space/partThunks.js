import {modelChanged, selectModel} from '../models';

/** Returns a moved part to its position in the assembly. */
export function resetPartTransform({modelId, partId}) {
  return (dispatch, getState) => {
    const partTransforms = {...selectModel(getState(), modelId).partTransforms};
    if (partId in partTransforms) {
      delete partTransforms[partId];
      dispatch(modelChanged({modelId, changes: {partTransforms}}));
    }
  };
}
