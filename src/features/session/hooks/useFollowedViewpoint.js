import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Quaternion, Vector3} from 'three';

import {SmoothedTransform} from '../poseMessages/SmoothedTransform';
import {followedUserChanged, selectFollowedUserId} from '../state/sessionSlice';

/**
 * Moves the 3D view's camera with the followed participant. Following stops
 * when the user returns to AR or leaves the Space screen.
 */
export function useFollowedViewpoint(scene, poseMessageCache) {
  const dispatch = useDispatch();
  const followedUserId = useSelector(selectFollowedUserId);

  useEffect(() => {
    if (followedUserId === null) {
      return;
    }
    const smoothed = new SmoothedTransform();
    let appliedViewpoint = null;
    let hasEntered3dView = false;

    function applyViewpoint(viewpoint) {
      appliedViewpoint = viewpoint;
      smoothed.moveTowards(
        {
          position: new Vector3(...viewpoint.position),
          quaternion: new Quaternion(...viewpoint.quaternion).normalize(),
        },
        performance.now(),
      );
      scene.setViewpoint({
        position: smoothed.position.toArray(),
        quaternion: smoothed.quaternion.toArray(),
      });
    }

    const unsubscribe = scene.subscribeToFrames(() => {
      hasEntered3dView ||= scene.getViewMode() === '3d';
      const viewpoint = poseMessageCache.getMessage(followedUserId)?.viewpoint;
      if (hasEntered3dView && scene.getViewMode() === 'ar') {
        dispatch(followedUserChanged(null));
      } else if (
        viewpoint &&
        (viewpoint !== appliedViewpoint || smoothed.isMoving)
      ) {
        applyViewpoint(viewpoint);
      }
    });
    scene.requestFrame();
    return () => {
      unsubscribe();
      scene.setViewpoint(null);
    };
  }, [dispatch, followedUserId, poseMessageCache, scene]);

  useEffect(
    () => () => {
      dispatch(followedUserChanged(null));
    },
    [dispatch],
  );
}
