import {clamp, round} from 'es-toolkit';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useToast} from '../../../components';
import {raycastFloor} from '../../../engine/placement';
import {
  createMarkedBox,
  findHeightAtRay,
  getLevelDistance,
} from '../../../engine/room';
import {useServices} from '../../../services';
import {darkColors} from '../../../theme';
import {roomMarkSaved} from '../annotationsSlice';
import {
  createBoxAnnotation,
  createLineAnnotation,
  createRoomAnchor,
} from './roomAnnotations';
import {useRoomDraft} from './roomHooks';
import {addRoomMark, markWall} from './roomThunks';

// Fit check ignores the outer centimetre of a box, and needs something inside that.
export const MIN_BOX_SIDE_METERS = 0.03;
export const MAX_BOX_HEIGHT_METERS = 10;

function isBoxTooThin(points) {
  const sideMeters =
    points.length === 2
      ? getLevelDistance(...points)
      : createMarkedBox({points, heightMeters: 0}).sizeMeters[2];
  return sideMeters < MIN_BOX_SIDE_METERS;
}

function createDraftAnnotation({points, heightMeters}) {
  const color = darkColors.primary;
  return points.length < 3
    ? createLineAnnotation(points.map(createRoomAnchor), {color})
    : createBoxAnnotation(
        createMarkedBox({points, heightMeters: heightMeters ?? 0}),
        color,
      );
}

/**
 * Takes the taps on `scene` to mark a wall by two points, or a box by three corners and
 * its top. `draft` is the unfinished RoomMark, which starts as `editedMark` if given.
 */
export function useObstacleMarking(scene, {editedMark, onSaved}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {haptics, tracking} = useServices();
  const [draft, setDraft] = useState(
    editedMark ?? {kind: 'box', points: [], heightMeters: null},
  );
  const changeDraft = changes => setDraft({...draft, ...changes});
  useRoomDraft(
    useMemo(() => ({annotations: [createDraftAnnotation(draft)]}), [draft]),
  );

  function finishMarking() {
    haptics.playSuccess();
    onSaved();
  }

  function addCorner(point) {
    const points = [...draft.points, point];
    const isBox = draft.kind === 'box';
    if (points.length === 1 || (isBox && !isBoxTooThin(points))) {
      haptics.playSelection();
      changeDraft({points});
    } else if (!isBox && dispatch(markWall(points, scene.getCamera()))) {
      finishMarking();
    } else {
      showToast({message: 'Tap further from the other points.'});
    }
  }

  function setHeightAtRay(ray) {
    const box = createMarkedBox({...draft, heightMeters: 0});
    const meters = round(findHeightAtRay(ray, box, MAX_BOX_HEIGHT_METERS), 2);
    haptics.playSelection();
    changeDraft({
      heightMeters: clamp(meters, MIN_BOX_SIDE_METERS, MAX_BOX_HEIGHT_METERS),
    });
  }

  const handleTap = useEffectEvent(({x, y}) => {
    const ray = scene.getRay(x, y);
    const hit = raycastFloor(ray, scene.getPlanes());
    if (tracking.getStatus() !== 'normal') {
      showToast({message: 'Wait until the camera has found the room again.'});
    } else if (draft.points.length === 3) {
      setHeightAtRay(ray);
    } else if (hit) {
      addCorner(hit.point.toArray());
    } else {
      showToast({message: 'Tap the floor or table that it stands on.'});
    }
  });

  useEffect(() => {
    scene.setActiveTool({handleTap: tap => handleTap(tap)});
    return () => scene.setActiveTool(null);
  }, [scene]);

  function saveBox() {
    dispatch(editedMark ? roomMarkSaved(draft) : addRoomMark(draft));
    finishMarking();
  }

  return {draft, changeDraft, saveBox};
}
