import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {planSurfaceContact} from '../../../engine/placement';
import {useServices} from '../../../services';
import {modelChanged, selectModels} from '../../models';

/**
 * While a saved layout awaits its origin, rests each model on its surface again,
 * because the design may have grown or shrunk since it was placed.
 */
export function useSurfaceContact({isEnabled}) {
  const {modelRegistry} = useServices();
  const store = useStore();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    function correctPivots() {
      for (const layout of selectModels(store.getState())) {
        const restBounds = modelRegistry.getAssets(layout.id)?.batchedModel
          .restBounds;
        const changes =
          restBounds &&
          layout.offset &&
          planSurfaceContact({layout, restBounds});
        if (changes) {
          store.dispatch(modelChanged({modelId: layout.id, changes}));
        }
      }
    }
    correctPivots();
    return modelRegistry.subscribe(correctPivots);
  }, [isEnabled, modelRegistry, store]);
}
