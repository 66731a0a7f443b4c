import {isEqual} from 'es-toolkit/predicate';

import {invertPose, transformPlacement} from '../../../engine/pins';
import {
  findParentEntry,
  findRootEntry,
  FULL_SCALE,
  getPivotPoint,
  planMountedEntries,
  planSurfaceContact,
  UNMOUNTED_FIELDS,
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
import {getOpenSpace, isPlaced, replaceEntries} from './savedSpaces';
import {isOversize} from './scales';
import {selectLayoutEntries, selectModel, selectOrigin} from './selectors';

/** Converts `placement` from the space frame to the frame of an anchor. */
export function convertToAnchorFrame(placement, origin, anchorPose) {
  return transformPlacement(
    transformPlacement(placement, origin),
    invertPose(anchorPose),
  );
}

/** The models that the found anchor holds and that are not open, in the anchor frame. */
function listClosedPinnedEntries(state) {
  return Object.keys(state.pins.pinsByDocumentId)
    .map(documentId => getFoundPin(state.pins, {elementRef: {documentId}}))
    .filter(Boolean)
    .flatMap(({documentId, placementsByModelId}) =>
      Object.entries(placementsByModelId).map(([id, placement]) => ({
        id,
        elementRef: {documentId},
        placement,
      })),
    )
    .filter(({id}) => !selectModel(state, id));
}

/** The pinned placements that change with a moved `entry`: its own, and those of closed models on it. */
function listPinUpdates(state, entry) {
  const {pins} = state;
  if (!isPlaced(entry) || !getFoundPin(pins, entry)) {
    return [];
  }
  const placement = convertToAnchorFrame(
    entry.placement,
    selectOrigin(state),
    pins.foundAnchor.pose,
  );
  const pinnedEntries = [
    {id: entry.id, placement: getPinnedPlacement(pins, entry) ?? placement},
    ...listClosedPinnedEntries(state),
  ];
  return [
    {...entry, placement},
    ...planMountedEntries(pinnedEntries, entry.id, placement),
  ].map(pinnedEntry => ({
    modelId: pinnedEntry.id,
    documentId: pinnedEntry.elementRef.documentId,
    placement: pinnedEntry.placement,
  }));
}

/** Returns the action that applies `changes` to the placement of `model` while a pin is found. */
function placeAtPin(state, model, changes) {
  const {layouts, pins} = state;
  const placement = {...model.placement, ...changes};
  const movedEntries = [
    {...model, placement},
    ...planMountedEntries(selectLayoutEntries(state), model.id, placement),
  ];
  const entries = replaceEntries(selectLayoutEntries(state), movedEntries);
  const root = findRootEntry(entries, movedEntries[0]);
  // The set saves what is on screen, so that the models keep these offsets. Another
  // pinned model needs that only once, and may have a placement from another phone.
  const savedEntries = entries.filter(
    (entry, index) =>
      findRootEntry(entries, entry) === root ||
      !isPlaced(getOpenSpace(layouts).models[index]) ||
      !getPinnedPlacement(pins, entry),
  );
  return placedAtPin({
    modelId: model.id,
    placement: changes,
    origin: selectOrigin(state),
    displayedPlacements: Object.fromEntries(
      savedEntries.map(entry => [entry.id, entry.placement]),
    ),
    pinUpdates: movedEntries.flatMap(entry => listPinUpdates(state, entry)),
  });
}

/**
 * Changes fields of an open model's placement, and its pin too if that is found. The
 * models mounted on it follow. A parent that is absent or would close a cycle is cleared.
 */
export function updatePlacement(modelId, requestedChanges) {
  return (dispatch, getState) => {
    const state = getState();
    const model = selectModel(state, modelId);
    const placement = {...model?.placement, ...requestedChanges};
    if (!model || isEqual(placement, model.placement)) {
      return;
    }
    const hasInvalidParent =
      placement.parentModelId &&
      !findParentEntry(selectLayoutEntries(state), {id: modelId, placement});
    const changes = hasInvalidParent
      ? {...requestedChanges, ...UNMOUNTED_FIELDS}
      : requestedChanges;
    dispatch(
      state.pins.foundAnchor
        ? placeAtPin(state, model, changes)
        : placementChanged({modelId, placement: changes}),
    );
  };
}

/** Positions the open space by an anchor that was found. The fields are a FoundAnchor's. */
export function attachToAnchor({anchorData, pose, unconfirmedCorners}) {
  return (dispatch, getState) => {
    const foundAnchor = {
      anchorData,
      pose,
      unconfirmedCorners,
      pivotsByModelId: {},
    };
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
