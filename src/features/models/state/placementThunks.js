import {isEqual} from 'es-toolkit/predicate';

import {invertPose, transformPlacement} from '../../../engine/pins';
import {
  FULL_SCALE,
  getPivotPoint,
  planSurfaceContact,
} from '../../../engine/placement';
import {provisionalPlacementEnded} from '../loading/provisionalSlice';
import {placedAtPin, placementChanged} from './layoutsSlice';
import {modelStatusChanged} from './loadStatusSlice';
import {
  getFoundPin,
  getPinnedPlacement,
  listPinnedModels,
} from './pinnedLayout';
import {anchorFound, pinnedPivotChosen, substituteReduced} from './pinsSlice';
import {getOpenSpace, isPlaced} from './savedSpaces';
import {isOversize} from './scales';
import {selectLayoutEntries, selectModel, selectOrigin} from './selectors';

/** Converts `placement` from the space frame to the frame of an anchor. */
export function convertToAnchorFrame(placement, origin, anchorPose) {
  return transformPlacement(
    transformPlacement(placement, origin),
    invertPose(anchorPose),
  );
}

/** Returns the action that applies `changes` to the placement of `model` while a pin is found. */
function placeAtPin(state, model, changes) {
  const {layouts, pins} = state;
  const origin = selectOrigin(state);
  const placement = {...model.placement, ...changes};
  // The set saves what is on screen, so that the models keep these offsets. Another
  // pinned model needs that only once, and may have a placement from another phone.
  const savedEntries = getOpenSpace(layouts).models.filter(
    entry =>
      entry.id === model.id ||
      !isPlaced(entry) ||
      !getPinnedPlacement(pins, entry),
  );
  const pin = placement.offset && getFoundPin(pins, model);
  return placedAtPin({
    modelId: model.id,
    placement: changes,
    origin,
    displayedPlacements: Object.fromEntries(
      savedEntries.map(({id}) => [id, selectModel(state, id).placement]),
    ),
    pinUpdate: pin
      ? {
          documentId: pin.documentId,
          placement: convertToAnchorFrame(
            placement,
            origin,
            pins.foundAnchor.pose,
          ),
        }
      : null,
  });
}

/** Changes fields of an open model's placement, and its pin too if that is found. */
export function updatePlacement(modelId, changes) {
  return (dispatch, getState) => {
    const state = getState();
    const model = selectModel(state, modelId);
    if (!model || !state.pins.foundAnchor) {
      dispatch(placementChanged({modelId, placement: changes}));
    } else if (!isEqual({...model.placement, ...changes}, model.placement)) {
      dispatch(placeAtPin(state, model, changes));
    }
  };
}

/** Positions the open space by an anchor that the camera found at the LevelPose `pose`. */
export function attachToAnchor({anchorData, pose}) {
  return (dispatch, getState) => {
    const foundAnchor = {anchorData, pose, pivotsByModelId: {}};
    const pins = {...getState().pins, foundAnchor};
    const entries = selectLayoutEntries(getState());
    const substitute = entries.some(entry => getPinnedPlacement(pins, entry))
      ? null
      : entries.find(entry => getFoundPin(pins, entry));
    dispatch(
      anchorFound({...foundAnchor, substituteModelId: substitute?.id ?? null}),
    );
    // The pin's scale replaces an automatic one, and must not follow a download.
    listPinnedModels(entries, getState().pins)
      .filter(({entry}) => !isPlaced(entry))
      .forEach(({entry}) => dispatch(provisionalPlacementEnded(entry.id)));
  };
}

/** Whether `model` exceeds 5 m and takes a 1:1 from another element's pin. */
function isOversizeSubstitute(state, model) {
  const {pins} = state;
  return (
    model.placement.scale === FULL_SCALE &&
    isOversize(model.sizeMeters) &&
    !getPinnedPlacement(pins, model) &&
    listPinnedModels(selectLayoutEntries(state), pins).some(
      ({entry}) => entry.id === model.id,
    )
  );
}

/**
 * Rests a loaded model on the surface of the found pin. The pin's pivot belongs
 * to another element, or to a design that may have grown or shrunk since.
 */
export function restOnPinnedSurface(modelId) {
  return (dispatch, getState, {modelRegistry}) => {
    const state = getState();
    const model = selectModel(state, modelId);
    const restBounds =
      modelRegistry.getAssets(modelId)?.batchedModel.restBounds;
    if (!model || !restBounds || !state.pins.foundAnchor) {
      return;
    }
    const {placement} = model;
    const pivotPoint = getPinnedPlacement(state.pins, model)
      ? (planSurfaceContact({layout: placement, restBounds}) ?? placement)
          .pivotPoint
      : getPivotPoint(restBounds, placement.upAxis);
    dispatch(pinnedPivotChosen({modelId, pivotPoint}));
    if (isOversizeSubstitute(state, model)) {
      dispatch(substituteReduced());
      dispatch(modelStatusChanged({modelId, isFullScaleSuspended: true}));
    }
  };
}
