import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {startModelLoading} from '../live/startModelLoading';
import {selectUploadErrorCodes} from '../state/selectors';
import {startSpaceSync} from '../sync/startSpaceSync';

/** Runs `startTask({store, services})`, which returns its stop function, while mounted. */
export function useBackgroundTask(startTask) {
  const store = useStore();
  const services = useServices();
  useEffect(() => startTask({store, services}), [startTask, store, services]);
}

/** While mounted, loads the open models and keeps them live. */
export function useModelLoading() {
  useBackgroundTask(startModelLoading);
}

const selectHasOversizeSpace = state =>
  Object.values(selectUploadErrorCodes(state)).includes('space/too-large');

/** While mounted, keeps saved spaces in step with Firestore, and reports one that cannot be. */
export function useSpaceSync() {
  useBackgroundTask(startSpaceSync);
  const showToast = useToast();
  const hasOversizeSpace = useSelector(selectHasOversizeSpace);
  useEffect(() => {
    if (hasOversizeSpace) {
      const message = getErrorMessage({code: 'space/too-large'});
      showToast({tone: 'warning', message});
    }
  }, [hasOversizeSpace, showToast]);
}
