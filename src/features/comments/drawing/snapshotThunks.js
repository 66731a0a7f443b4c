import {partition, uniq} from 'es-toolkit';

import {layoutSceneLabels} from '../../inspection';
import {selectActiveModel, selectModels} from '../../models';
import {captureLayers} from '../../snapshots';
import {draftChanged, snapshotChanged} from '../commentsSlice';
import {captureEncodedView} from '../view/commentView';

const PICTURE_DIRECTORY = 'commentPictures';
const PORTRAIT_ASPECT_RATIO = 3 / 4;

/**
 * What a comment's picture is drawn on.
 *
 * @typedef {object} CommentSnapshot
 * @property {string} documentId The document whose draft receives the picture.
 * @property {SnapshotLayers} layers
 * @property {object[]} labels Of the measurements, as SvgLabels takes them.
 * @property {string} encodedView
 * @property {boolean} showsRoom
 * @property {string[]} otherModelNames Of the scene's models from other documents.
 * @property {string[]} omittedModelNames Of those that the picture leaves out instead.
 */

/** The sheet leaves a low strip, so this adds room to draw above and below it. */
function extendCrop({crop, viewport}) {
  const margin = Math.min(
    Math.max(0, (crop.width / PORTRAIT_ASPECT_RATIO - crop.height) / 2),
    crop.top,
    viewport.height - crop.top - crop.height,
  );
  return {...crop, top: crop.top - margin, height: crop.height + 2 * margin};
}

const listNames = models => uniq(models.map(({elementRef}) => elementRef.name));

/**
 * Takes a CommentSnapshot of `scene`, which opens the drawing editor. A reader of the
 * comment may have no access to `restrictedModelIds`, so those of other documents are
 * left out, together with the measurements.
 */
export function captureSnapshot(scene, {annotations, restrictedModelIds}) {
  return async (dispatch, getState, services) => {
    const {documentId} = selectActiveModel(getState()).elementRef;
    const [omittedModels, otherModels] = partition(
      selectModels(getState()).filter(
        ({id, elementRef}) =>
          elementRef.documentId !== documentId && scene.getBatchedModel(id),
      ),
      ({id}) => restrictedModelIds.includes(id),
    );
    const fields = {
      documentId,
      labels:
        omittedModels.length > 0 ? [] : layoutSceneLabels(scene, annotations),
      encodedView: dispatch(captureEncodedView(scene)),
      showsRoom: scene.getViewMode() === 'ar',
      otherModelNames: listNames(otherModels),
      omittedModelNames: listNames(omittedModels),
    };
    const layers = await captureLayers(scene, services, {
      omittedModelIds: omittedModels.map(({id}) => id),
    });
    dispatch(
      snapshotChanged({
        ...fields,
        layers: {...layers, crop: extendCrop(layers)},
      }),
    );
  };
}

/** Stores the JPEG `base64` as the picture of the snapshot's draft, and closes the editor. */
export function attachDrawing({documentId, encodedView}, base64) {
  return async (dispatch, _getState, {createUuid, files}) => {
    const picturePath = `${PICTURE_DIRECTORY}/${createUuid()}.jpg`;
    await files.writeBase64(picturePath, base64);
    dispatch(draftChanged({documentId, picturePath, encodedView}));
    dispatch(snapshotChanged(null));
  };
}
