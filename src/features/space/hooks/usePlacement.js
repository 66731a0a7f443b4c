import {useLayoutEffect, useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {useServices} from '../../../services';
import {selectPendingOverlay} from '../../inspection';
import {
  originChanged,
  selectCanEditLayout,
  selectionChanged,
  selectModels,
  selectOrigin,
} from '../../models';
import {usePinSearch} from '../../pins';
import {changePlacement} from '../layoutThunks';
import {getPlacementRequest} from '../placementRequest';
import {useAutoPlacement} from './useAutoPlacement';
import {useFirstScale} from './useFirstScale';
import {useSurfaceContact} from './useSurfaceContact';
import {useWallMarking} from './useWallMarking';

const SURFACES_REQUEST = {kind: 'surfaces', surfaceKind: 'any'};

/**
 * Decides what a tap on a surface does. `request` is null once everything is
 * placed. Nothing is placed while an added model's scale awaits confirmation.
 */
export function usePlacement({scene, viewMode, hasCamera, scaleControl}) {
  const isPaused = scaleControl.isConfirmingAddedModel;
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const origin = useSelector(selectOrigin);
  const canEditLayout = useSelector(selectCanEditLayout);
  const [relocatedModelId, setRelocatedModelId] = useState(null);
  const pendingRequest = useSelector(
    state =>
      getPlacementRequest({
        // Compare places a version that was added from it.
        models: selectModels(state).filter(
          ({id}) => id !== selectPendingOverlay(state)?.followerId,
        ),
        origin: selectOrigin(state),
        canEditLayout,
        relocatedModelId,
      }),
    shallowEqual,
  );
  const isInRoom = viewMode === 'ar' && hasCamera;
  const pinSearch = usePinSearch({isEnabled: isInRoom});
  const {wallMarking, markWallPoint, startWallMarking, cancelWallMarking} =
    useWallMarking(scene);
  const {surfaceScaledModelId, commitPlanScale} = useFirstScale({
    pendingRequest,
    viewMode,
    scaleControl,
  });
  useAutoPlacement({isEnabled: viewMode === '3d' && !isPaused});
  useSurfaceContact({isEnabled: isInRoom && !origin});

  const isWaiting = pendingRequest && (isPaused || pinSearch.isSearching);
  const roomRequest =
    wallMarking || isWaiting ? SURFACES_REQUEST : pendingRequest;
  const request = viewMode === 'ar' ? roomRequest : null;

  useLayoutEffect(() => {
    scene.setPlacementRequest(request && {...request, surfaceScaledModelId});
  }, [request, scene, surfaceScaledModelId]);

  function placeAtPoint({x, y}) {
    const plan = scene.planPlacementTap(x, y);
    if (!plan) {
      return;
    }
    const {modelId, changes} = plan;
    if (changes) {
      dispatch(changePlacement(modelId, changes));
    }
    if (plan.origin !== origin) {
      dispatch(originChanged(plan.origin));
    }
    commitPlanScale(plan);
    setRelocatedModelId(null);
    haptics.playImpact();
  }

  // A guest cannot move a model, but moves the whole layout in their own room.
  function startRelocation(modelId) {
    dispatch(selectionChanged(null));
    if (!canEditLayout) {
      dispatch(originChanged(null));
    } else if (origin) {
      setRelocatedModelId(modelId);
    }
  }

  const isRelocating = request?.modelId === relocatedModelId;
  const cancelRelocation = () => setRelocatedModelId(null);
  const isMarkingWall = request !== null && wallMarking !== null;
  return {
    request,
    pinSearch,
    wallMarking: isMarkingWall ? wallMarking : null,
    canCancel: isMarkingWall || isRelocating,
    cancelPlacement: isMarkingWall ? cancelWallMarking : cancelRelocation,
    handleSurfaceTap: isMarkingWall ? markWallPoint : placeAtPoint,
    startRelocation,
    startWallMarking,
  };
}
