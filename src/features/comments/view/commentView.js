import {AppError} from 'dryfit-functions/shared/AppError';
import {MAX_ENCODED_VIEW_LENGTH} from 'dryfit-functions/shared/commentSchemas';
import {viewStateSchema} from 'dryfit-functions/shared/layoutSchema';
import {z} from 'zod';

import {compressJson, decompressJson} from '../../../engine/layouts';
import {selectActiveModel} from '../../models';
import {captureSceneState, sceneStateSchema} from '../../snapshots';

const SCHEMA_VERSION = 1;
// Another user wrote the view, so its inflated size has a limit.
const MAX_JSON_BYTES = 16_000_000;

/**
 * How a comment's author saw one model. It has nothing of the space's other models,
 * because a reader may have no access to their documents.
 *
 * @typedef {object} CommentView
 * @property {string} modelId
 * @property {string} elementId
 * @property {?ModelCamera} camera Null if the model was not in view.
 * @property {'perspective'|'orthographic'} projection
 * @property {?ViewState} viewState Null if it exceeds MAX_ENCODED_VIEW_LENGTH.
 */
const commentViewSchema = sceneStateSchema
  .pick({camera: true, projection: true})
  .extend({
    schemaVersion: z.literal(SCHEMA_VERSION),
    modelId: z.string(),
    elementId: z.string(),
    viewState: viewStateSchema.nullable(),
  });

/** Returns the active model's present CommentView as an `encodedView`. */
export function captureEncodedView(scene) {
  return (dispatch, getState) => {
    const {id, elementRef, viewState} = selectActiveModel(getState());
    const {camera, projection, viewMode} = dispatch(captureSceneState(scene));
    const view = {
      schemaVersion: SCHEMA_VERSION,
      modelId: id,
      elementId: elementRef.elementId,
      camera,
      projection: viewMode === 'ar' ? 'perspective' : projection,
      viewState,
    };
    const encodedView = compressJson(view);
    return encodedView.length <= MAX_ENCODED_VIEW_LENGTH
      ? encodedView
      : compressJson({...view, viewState: null});
  };
}

/** Returns the CommentView in `encodedView`, or throws `comment/view-unavailable`. */
export function decodeView(encodedView) {
  try {
    return commentViewSchema.parse(decompressJson(encodedView, MAX_JSON_BYTES));
  } catch (error) {
    throw new AppError('comment/view-unavailable', error.message);
  }
}

/** Returns the SceneState that shows `model` as in a CommentView. */
export function convertToSceneState({camera, projection, viewState}, model) {
  return {
    // A phone in the room cannot take the author's position.
    viewMode: '3d',
    camera: camera && {...camera, modelId: model.id},
    projection,
    models: viewState ? [{id: model.id, viewState}] : [],
  };
}
