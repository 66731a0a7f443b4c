import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector, useStore} from 'react-redux';

import {SpaceScene} from '../../../engine/scene';
import {useServices} from '../../../services';
import {worldFrameLost} from '../../inspection';
import {originChanged} from '../../models';
import {selectProjection} from '../../preferences';
import {connectStore} from '../scene/connectStore';
import {connectTracking} from '../scene/connectTracking';

/** Creates the screen's scene, and connects it to the store and to tracking. */
export function useSpaceScene(viewMode) {
  const {modelRegistry, screenLock, tracking} = useServices();
  const store = useStore();
  const isMotionReduced = useReducedMotion();
  const projection = useSelector(selectProjection);
  const [scene] = useState(() => new SpaceScene());

  useEffect(() => {
    const disconnectStore = connectStore({scene, store, modelRegistry});
    const disconnectTracking = connectTracking({
      scene,
      tracking,
      onWorldReset: () => {
        store.dispatch(worldFrameLost());
        store.dispatch(originChanged(null));
      },
    });
    return () => {
      disconnectStore();
      disconnectTracking();
      store.dispatch(worldFrameLost());
      scene.dispose();
    };
  }, [modelRegistry, scene, store, tracking]);

  useEffect(() => {
    scene.setReducedMotion(isMotionReduced);
  }, [isMotionReduced, scene]);

  useEffect(() => {
    scene.setOrbitProjection(projection);
  }, [projection, scene]);

  useEffect(() => {
    scene.setViewMode(viewMode);
    if (viewMode === '3d') {
      return screenLock.preventSleep();
    }
  }, [scene, screenLock, viewMode]);

  return scene;
}
