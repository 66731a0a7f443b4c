import {union, without} from 'es-toolkit';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectModel} from '../../models';

/**
 * A boolean for each open model, as `[getFlag(modelId), setFlag(modelId, isSet)]`.
 * Removing a model clears its flag, because adding it again reuses its id.
 */
export function useModelFlag() {
  const [modelIds, setModelIds] = useState([]);
  const removedModelId = useSelector(state =>
    modelIds.find(modelId => !selectModel(state, modelId)),
  );
  if (removedModelId) {
    setModelIds(without(modelIds, removedModelId));
  }

  const getFlag = modelId => modelIds.includes(modelId);
  const setFlag = (modelId, isSet) =>
    setModelIds(ids => (isSet ? union(ids, [modelId]) : without(ids, modelId)));
  return [getFlag, setFlag];
}
