import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useFrameValue} from '../../../components';
import {roomDraftChanged} from '../inspectionSlice';

/** Whether `scene` shows the room rather than the 3D view. */
export function useIsRoomView(scene) {
  return useFrameValue(scene, () => scene.getViewMode() === 'ar');
}

/** Draws a memoized `roomDraft` (see the inspection slice) while the caller is mounted. */
export function useRoomDraft(roomDraft) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(roomDraftChanged(roomDraft));
  }, [dispatch, roomDraft]);
  useEffect(
    () => () => {
      dispatch(roomDraftChanged(null));
    },
    [dispatch],
  );
}
