import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '../../../components';
import {
  getAnchorWorldPoint,
  getFeatureOutline,
} from '../../../engine/inspection';
import {FULL_SCALE} from '../../../engine/placement';
import {getPointDistance, ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {useServices} from '../../../services';
import {selectCanEditLayout} from '../../models';
import {selectUnits} from '../../preferences';
import {selectDisplayedModels} from '../displaySelectors';
import {useFeatureTaps} from '../hooks/useFeatureTaps';
import {createLineAnnotation, createRoomAnchor} from './roomAnnotations';
import {useRoomDraft} from './roomHooks';
import {formatEstimate} from './roomText';
import {addRoomMark, createModelEnd} from './roomThunks';
import {useReticle} from './useReticle';

/** The line from the first end to the reticle, with its length. */
function createLiveLine({scene, anchor, reticlePoint, units}) {
  const startPoint = getAnchorWorldPoint(scene, anchor)?.toArray();
  if (!startPoint || !reticlePoint) {
    return createLineAnnotation([anchor]);
  }
  return createLineAnnotation([anchor, createRoomAnchor(reticlePoint)], {
    label: formatEstimate(getPointDistance(startPoint, reticlePoint), units),
  });
}

/**
 * Measures between two ends, in either order: points of the room, which `addRoomPoint`
 * takes from the reticle, and at most one feature that is tapped on a model.
 */
export function useDistanceMarking(scene, {onRequestFullScale}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {haptics} = useServices();
  const units = useSelector(selectUnits);
  const models = useSelector(selectDisplayedModels);
  const canEditLayout = useSelector(selectCanEditLayout);
  const {point: reticlePoint, readPoint} = useReticle(scene);
  // `{anchor, modelEnd}`, without `modelEnd` for a point of the room.
  const [firstEnd, setFirstEnd] = useState(null);

  useRoomDraft(
    useMemo(
      () => ({
        annotations: firstEnd
          ? [createLiveLine({...firstEnd, scene, reticlePoint, units})]
          : [],
        reticleStatus: reticlePoint ? 'found' : 'searching',
      }),
      [firstEnd, reticlePoint, scene, units],
    ),
  );

  function saveDistance(fields) {
    dispatch(addRoomMark(fields));
    setFirstEnd(null);
    haptics.playSuccess();
  }

  function addRoomPoint() {
    const point = readPoint();
    if (!point) {
      showToast({message: 'Aim the dot at a surface first.'});
    } else if (!firstEnd) {
      setFirstEnd({anchor: createRoomAnchor(point)});
      haptics.playSelection();
    } else if (firstEnd.modelEnd) {
      const {modelEnd} = firstEnd;
      saveDistance({kind: 'modelDistance', points: [point], modelEnd});
    } else if (
      getPointDistance(firstEnd.anchor.point, point) < ROOM_TOLERANCE_METERS
    ) {
      showToast({message: 'Move the dot to the other end first.'});
    } else {
      saveDistance({kind: 'distance', points: [firstEnd.anchor.point, point]});
    }
  }

  function offerFullScale(modelId) {
    const action = {
      title: 'Show at 1:1',
      onPress: () => onRequestFullScale(modelId),
    };
    showToast({
      tone: 'warning',
      message: 'Measuring from a model to the room needs it at full size.',
      action: canEditLayout ? action : undefined,
    });
  }

  useFeatureTaps(scene, feature => {
    const {id, placement} = models.find(model => model.id === feature.modelId);
    if (placement.scale !== FULL_SCALE) {
      offerFullScale(id);
      return;
    }
    const modelEnd = dispatch(createModelEnd(feature));
    if (firstEnd && !firstEnd.modelEnd) {
      const points = [firstEnd.anchor.point];
      saveDistance({kind: 'modelDistance', points, modelEnd});
    } else {
      setFirstEnd({anchor: getFeatureOutline(feature), modelEnd});
    }
  });

  return {
    firstEnd,
    hasSurface: reticlePoint !== null,
    addRoomPoint,
    clearFirstEnd: () => setFirstEnd(null),
  };
}
