import {useEffect, useEffectEvent, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector, useStore} from 'react-redux';

import {useToast} from '../../../components';
import {SpaceScene} from '../../../engine/scene';
import {useServices} from '../../../services';
import {selectHasUnpinnedMarks, worldFrameLost} from '../../inspection';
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
  const showToast = useToast();
  const [scene] = useState(() => new SpaceScene());

  const handleWorldReset = useEffectEvent(() => {
    if (selectHasUnpinnedMarks(store.getState())) {
      showToast({
        tone: 'warning',
        message:
          'Tracking restarted, so what you marked in the room is gone. Pin the space to keep it next time.',
      });
    }
    store.dispatch(worldFrameLost());
    store.dispatch(originChanged(null));
  });

  useEffect(() => {
    const disconnectStore = connectStore({scene, store, modelRegistry});
    const disconnectTracking = connectTracking({
      scene,
      tracking,
      onWorldReset: () => handleWorldReset(),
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
