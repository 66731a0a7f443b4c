import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useServices} from '../../../services';
import {startModelLoading} from '../live/startModelLoading';
import {startSpaceSync} from '../sync/startSpaceSync';

function useBackgroundTask(startTask) {
  const store = useStore();
  const services = useServices();
  useEffect(() => startTask({store, services}), [startTask, store, services]);
}

/** While mounted, loads the open models and keeps them live. */
export function useModelLoading() {
  useBackgroundTask(startModelLoading);
}

/** While mounted, keeps saved spaces in step with Firestore. */
export function useSpaceSync() {
  useBackgroundTask(startSpaceSync);
}
