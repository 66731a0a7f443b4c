import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import {useServices} from '../../../services';
import {evaluateMeasurements} from './evaluateMeasurements';

/** The result of `listEvaluations`, which follows the store and the loaded geometry. */
export function useEvaluations(
  listEvaluations = evaluateMeasurements,
  poseDrafts = null,
) {
  const store = useStore();
  const {modelRegistry} = useServices();
  const subscribeToSources = useCallback(
    listener => {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromRegistry = modelRegistry.subscribe(listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromRegistry();
      };
    },
    [modelRegistry, store],
  );
  return useSyncExternalStore(subscribeToSources, () =>
    listEvaluations(store.getState(), modelRegistry, poseDrafts),
  );
}
