import {useSyncExternalStore} from 'react';

import {useServices} from '../../../services';

/** The ModelAssets, or null until the model loads. */
export function useModelAssets(modelId) {
  const {modelRegistry} = useServices();
  return useSyncExternalStore(modelRegistry.subscribe, () =>
    modelRegistry.getAssets(modelId),
  );
}
