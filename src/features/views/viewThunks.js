import {AppError} from 'dryfit-functions/shared/AppError';
import {MAX_VIEW_COUNT} from 'dryfit-functions/shared/limits';
import {omit, pickBy} from 'es-toolkit';

import {listUnknownMateKeys} from '../../engine/kinematics';
import {captureReadings, selectDrawnModels} from '../inspection';
import {selectCurrentSpaceId, selectModel} from '../models';
import {captureSceneState} from '../snapshots';
import {listReferencedPartIds} from './designChanges';
import {getCaptionedPath, getPicturePath, removePictures} from './viewPictures';
import {selectOpenViews} from './viewSelectors';
import {viewAdded, viewDeleted} from './viewsSlice';

// Bounds the record of a view that hides thousands of parts.
const MAX_PART_NAME_COUNT = 200;

function getDefaultName(views) {
  const names = new Set(views.map(({name}) => name));
  let number = views.length + 1;
  while (names.has(`View ${number}`)) {
    number += 1;
  }
  return `View ${number}`;
}

function createViewModel(model, measurements, {manifest, partTree}) {
  const {id, elementRef, missingPartCount, placement, viewState} = model;
  const hasNode = partId => partTree.getNode(partId) !== null;
  // A layout keeps the ids of removed parts and mates, which the view would report as a change.
  const presentState = {
    ...viewState,
    hiddenPartIds: viewState.hiddenPartIds.filter(hasNode),
    partTransforms: pickBy(viewState.partTransforms, (_transform, partId) =>
      hasNode(partId),
    ),
    mateValues: omit(
      viewState.mateValues,
      listUnknownMateKeys(manifest, viewState.mateValues),
    ),
    fixedPartIds: viewState.fixedPartIds.filter(hasNode),
  };
  const partNames = listReferencedPartIds(
    {id, viewState: presentState},
    measurements,
  )
    .slice(0, MAX_PART_NAME_COUNT)
    .filter(hasNode)
    .map(partId => [partId, partTree.getNode(partId).name]);
  return {
    id,
    elementRef,
    viewState: presentState,
    scale: placement.scale,
    partCount: partTree.partCount,
    missingPartCount,
    partNames: Object.fromEntries(partNames),
  };
}

/** Returns an unsaved View of what `scene` shows now. A guest's has no `spaceIds`. */
export function createView(scene) {
  return (dispatch, getState, {createUuid, modelRegistry}) => {
    const state = getState();
    const spaceId = selectCurrentSpaceId(state);
    const readings = dispatch(captureReadings());
    return {
      ...dispatch(captureSceneState(scene)),
      ...readings,
      id: createUuid(),
      name: getDefaultName(selectOpenViews(state)),
      spaceIds: spaceId ? [spaceId] : [],
      createdAt: Date.now(),
      models: selectDrawnModels(state)
        .filter(({id}) => scene.getModelIds().includes(id))
        .map(model =>
          createViewModel(
            model,
            readings.measurements,
            modelRegistry.getAssets(model.id),
          ),
        ),
    };
  };
}

// The store deletes only the views that it holds when access is lost.
function assertAccess(state, view) {
  for (const {id} of view.models) {
    const model = selectModel(state, id);
    if (!model || model.deniedElementRef) {
      throw new AppError('cad/no-access', `Model ${id} is no longer open.`);
    }
  }
}

/** Stores a result of createView with its Picture. After a failure, none of it remains. */
export function saveView(view, {sizePixels, base64, captionedBase64}) {
  return async (dispatch, getState, {files, flushState}) => {
    if (selectOpenViews(getState()).length >= MAX_VIEW_COUNT) {
      throw new AppError(
        'space/too-many-views',
        `A space holds at most ${MAX_VIEW_COUNT} views.`,
      );
    }
    try {
      await files.writeBase64(getPicturePath(view.id), base64);
      await files.writeBase64(getCaptionedPath(view.id), captionedBase64);
      assertAccess(getState(), view);
      dispatch(viewAdded({...view, sizePixels}));
      await flushState();
    } catch (error) {
      dispatch(viewDeleted(view.id));
      await removePictures(files, view.id);
      throw error;
    }
  };
}
