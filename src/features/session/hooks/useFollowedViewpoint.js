import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Quaternion, Vector3} from 'three';

import {useServices} from '../../../services';
import {SmoothedTransform} from '../poseMessages/SmoothedTransform';
import {selectLeaderUserId} from '../state/followSelectors';
import {followedUserChanged, selectFollowedUserId} from '../state/sessionSlice';

/**
 * Moves the 3D view's camera with the followed participant, or with whomever they
 * follow. Following stops when the user returns to AR or leaves the Space screen,
 * and when it leads back to this user.
 */
export function useFollowedViewpoint(scene, poseMessageCache) {
  const dispatch = useDispatch();
  const {user} = useServices();
  const leaderId = useSelector(state =>
    selectLeaderUserId(state, selectFollowedUserId(state)),
  );

  useEffect(() => {
    if (leaderId === null) {
      return;
    }
    if (leaderId === user.id) {
      dispatch(followedUserChanged(null));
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
      const viewpoint = poseMessageCache.getMessage(leaderId)?.viewpoint;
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
  }, [dispatch, leaderId, poseMessageCache, scene, user.id]);

  useEffect(
    () => () => {
      dispatch(followedUserChanged(null));
    },
    [dispatch],
  );
}
