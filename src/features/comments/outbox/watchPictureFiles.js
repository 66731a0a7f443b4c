import {createSelector} from '@reduxjs/toolkit';
import {compact, difference} from 'es-toolkit';

import {selectOutbox} from '../commentsSlice';

const selectPicturePaths = createSelector(
  [selectOutbox, state => state.comments.drafts],
  (outbox, drafts) =>
    compact(
      [...outbox, ...Object.values(drafts)].map(record => record.picturePath),
    ),
);

/**
 * Deletes a picture's file when its last draft or outbox entry is removed, until the
 * returned function is called.
 */
export function watchPictureFiles(store, {crashLog, files, flushState}) {
  let previousPaths = selectPicturePaths(store.getState());

  async function removeFile(path) {
    // Otherwise a restart could restore a record without its file.
    await flushState();
    await files.removePath(path);
  }

  return store.subscribe(() => {
    const paths = selectPicturePaths(store.getState());
    if (paths !== previousPaths) {
      for (const path of difference(previousPaths, paths)) {
        removeFile(path).catch(crashLog.recordError);
      }
      previousPaths = paths;
    }
  });
}
