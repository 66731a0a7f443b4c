import {addListener, isAnyOf} from '@reduxjs/toolkit';

import {cadDataPurged, documentAccessLost} from '../models';
import {removeSharedFiles, shareNamedFile} from '../snapshots';
import {selectViewsById} from './viewSelectors';

const PICTURE_DIRECTORY = 'views';

// A report holds CAD data even without a view.
const isPurge = isAnyOf(cadDataPurged, documentAccessLost);

export const getPicturePath = viewId => `${PICTURE_DIRECTORY}/${viewId}.jpg`;

export const getCaptionedPath = viewId =>
  `${PICTURE_DIRECTORY}/${viewId}.captioned.jpg`;

const listPaths = viewId => [getPicturePath(viewId), getCaptionedPath(viewId)];

export function removePictures(files, viewId) {
  return Promise.all(listPaths(viewId).map(path => files.removePath(path)));
}

/** Opens the share sheet with a JPEG, in a file named after `view`. */
export function sharePicture(view, base64, services) {
  return shareNamedFile(
    {
      title: view.name,
      createdAt: view.createdAt,
      extension: 'jpg',
      writeFile: path => services.files.writeBase64(path, base64),
    },
    services,
  );
}

/**
 * Deletes the pictures of each view that leaves the store, with the shared copies and
 * reports, and those that a killed process left. Returns the function that stops it.
 */
export function startPictureCleanup({store, services: {crashLog, files}}) {
  let previousViews = selectViewsById(store.getState());

  async function removeOrphans() {
    const storedFiles = await files.listFiles(PICTURE_DIRECTORY);
    const usedPaths = new Set(Object.keys(previousViews).flatMap(listPaths));
    const orphans = storedFiles.filter(({path}) => !usedPaths.has(path));
    await Promise.all(orphans.map(({path}) => files.removePath(path)));
    await removeSharedFiles(files);
  }

  async function removeViewFiles(viewIds) {
    await Promise.all(viewIds.map(viewId => removePictures(files, viewId)));
    await removeSharedFiles(files);
  }

  removeOrphans().catch(crashLog.recordError);
  return store.dispatch(
    addListener({
      predicate: (action, state) =>
        isPurge(action) || selectViewsById(state) !== previousViews,
      async effect(action) {
        const views = selectViewsById(store.getState());
        const removedIds = Object.keys(previousViews).filter(id => !views[id]);
        previousViews = views;
        if (removedIds.length > 0 || isPurge(action)) {
          await removeViewFiles(removedIds);
        }
      },
    }),
  );
}
