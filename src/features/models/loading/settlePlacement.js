import {isEqual} from 'es-toolkit';

import {
  DESK_SCALE,
  FULL_SCALE,
  getPivotPoint,
  planSurfaceContact,
} from '../../../engine/placement';
import {pivotCorrected, scaleCorrected} from '../state/layoutsSlice';
import {modelStatusChanged} from '../state/loadStatusSlice';
import {placeBesideOthers} from '../state/placeBesideOthers';
import {restOnPinnedSurface, updatePlacement} from '../state/placementThunks';
import {getInitialScale, isOversize} from '../state/scales';
import {
  selectCanEditLayout,
  selectModel,
  selectOrigin,
} from '../state/selectors';
import {
  provisionalPlacementEnded,
  provisionalPlacementSet,
  selectProvisionalPlacement,
} from './provisionalSlice';

function createProvisionalPlacement({placement, sizeMeters}, isScaleAutomatic) {
  return {
    scale: isScaleAutomatic ? placement.scale : null,
    pivotPoint: null,
    offset: null,
    isAdjacent: false,
    isScaleNew: !placement.offset,
    isOversize: isOversize(sizeMeters),
  };
}

/** Centres the model where it was put down. Once slid, it only keeps its contact. */
function planPivot(placement, provisional, restBounds) {
  if (
    !placement.offset ||
    !isEqual(placement.pivotPoint, provisional.pivotPoint)
  ) {
    return null;
  }
  return isEqual(placement.offset, provisional.offset)
    ? {pivotPoint: getPivotPoint(restBounds, placement.upAxis)}
    : planSurfaceContact({layout: placement, restBounds});
}

/** Whether the model has outgrown a 1:1 that was set without the 5 m confirmation. */
function hasOutgrownFullScale({placement, sizeMeters}, provisional) {
  return (
    placement.offset !== null &&
    placement.scale === FULL_SCALE &&
    provisional.isScaleNew &&
    !provisional.isOversize &&
    isOversize(sizeMeters)
  );
}

/** Updates the provisional values of a model, and returns its ProvisionalPlacement. */
function followGrowth(
  {id: modelId, placement, sizeMeters},
  provisional,
  restBounds,
) {
  return (dispatch, getState) => {
    const changes = {
      ...(placement.scale === provisional.scale && {
        scale: getInitialScale(sizeMeters),
      }),
      ...planPivot(placement, provisional, restBounds),
    };
    // Placing the model was an edit, which this completes. Opening it was none.
    dispatch(
      placement.offset
        ? updatePlacement(modelId, changes)
        : scaleCorrected({modelId, scale: changes.scale ?? placement.scale}),
    );
    if (
      provisional.isAdjacent &&
      isEqual(placement.offset, provisional.offset)
    ) {
      dispatch(placeBesideOthers(modelId, {rotationY: placement.rotationY}));
      const {offset} = selectModel(getState(), modelId).placement;
      return {...provisional, ...changes, offset};
    }
    return {...provisional, ...changes};
  };
}

/**
 * Runs after each build that adds parts. A model that was placed while partial
 * ends as if it had been placed whole; any other placement stays as it is.
 * `isScaleAutomatic` is true if this build has set the model's first scale.
 */
export function settlePlacement({modelId, isScaleAutomatic}) {
  return (dispatch, getState, {modelRegistry}) => {
    const model = selectModel(getState(), modelId);
    const isPartial = model.missingPartCount > 0;
    const stored = selectProvisionalPlacement(getState(), modelId);
    if (!selectCanEditLayout(getState()) || !(stored || isPartial)) {
      return;
    }
    const {restBounds} = modelRegistry.getAssets(modelId).batchedModel;
    const provisional = dispatch(
      followGrowth(
        model,
        stored && !isScaleAutomatic
          ? stored
          : createProvisionalPlacement(model, isScaleAutomatic),
        restBounds,
      ),
    );
    if (getState().pins.foundAnchor?.substituteModelId === modelId) {
      dispatch(restOnPinnedSurface(modelId));
    }

    const settledModel = selectModel(getState(), modelId);
    if (hasOutgrownFullScale(settledModel, provisional)) {
      dispatch(updatePlacement(modelId, {scale: DESK_SCALE}));
      dispatch(modelStatusChanged({modelId, isFullScaleSuspended: true}));
    }
    if (isPartial) {
      const fields = {...provisional, isOversize: isOversize(model.sizeMeters)};
      dispatch(provisionalPlacementSet({modelId, ...fields}));
      return;
    }
    dispatch(provisionalPlacementEnded(modelId));
    // A saved layout that was put down while partial has missed this correction.
    const contact =
      selectOrigin(getState())?.source === 'tap' &&
      settledModel.placement.offset &&
      planSurfaceContact({layout: settledModel.placement, restBounds});
    if (contact) {
      dispatch(pivotCorrected({modelId, ...contact}));
    }
  };
}
