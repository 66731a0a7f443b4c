import {useSyncExternalStore} from 'react';

import {useServices} from '../../../services';

/** `{manifest, partTree, batchedModel, notes}`, or null until the model loads. */
export function useModelAssets(modelId) {
  const {modelRegistry} = useServices();
  return useSyncExternalStore(modelRegistry.subscribe, () =>
    modelRegistry.getAssets(modelId),
  );
}
