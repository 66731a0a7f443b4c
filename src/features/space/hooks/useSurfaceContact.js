import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {planSurfaceContact} from '../../../engine/placement';
import {useServices} from '../../../services';
import {pivotCorrected, selectModels} from '../../models';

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
      const completeModels = selectModels(store.getState()).filter(
        model => model.missingPartCount === 0,
      );
      for (const {id, placement} of completeModels) {
        const restBounds = modelRegistry.getAssets(id)?.batchedModel.restBounds;
        const changes =
          restBounds &&
          placement.offset &&
          planSurfaceContact({layout: placement, restBounds});
        if (changes) {
          store.dispatch(pivotCorrected({modelId: id, ...changes}));
        }
      }
    }
    correctPivots();
    return modelRegistry.subscribe(correctPivots);
  }, [isEnabled, modelRegistry, store]);
}
