import {AppError} from 'dryfit-functions/shared/AppError';

export const THUMBNAIL_DIRECTORY = 'thumbnails';
const BATCH_SIZE = 8;
// Lets the cards of one screen join a batch, and cards that scroll past leave it.
const BATCH_DELAY_MS = 40;

function getDirectory({documentId, workspaceId, versionId, elementId}) {
  const subjectName = `${versionId ?? workspaceId}-${elementId ?? 'document'}`;
  return `${THUMBNAIL_DIRECTORY}/${documentId}/${subjectName}`;
}

export function getThumbnailPath(subject) {
  return `${getDirectory(subject)}/${subject.revision ?? 'any'}.png`;
}

/**
 * Keeps thumbnails as files, because each download spends CAD API quota. A
 * subject is `{documentId, workspaceId, versionId, elementId, revision}`; a
 * null `revision` accepts whichever image is already saved.
 */
export function createThumbnailCache({cad, files}) {
  // Queued and in-flight downloads, oldest first.
  const downloadsByPath = new Map();

  async function saveImage(subject, base64) {
    await files.removePath(getDirectory(subject));
    await files.writeBase64(getThumbnailPath(subject), base64);
    return getThumbnailPath(subject);
  }

  async function downloadImages(subjects) {
    const {images} = await cad.callOperation('getThumbnails', {
      thumbnails: subjects.map(({revision, ...ids}) => ids),
    });
    return Promise.all(
      images.map(
        (base64, index) => base64 && saveImage(subjects[index], base64),
      ),
    );
  }

  function settleDownload({subject, callers}, settleCaller) {
    downloadsByPath.delete(getThumbnailPath(subject));
    callers.forEach(settleCaller);
  }

  function dropAbortedDownloads() {
    const error = new AppError(
      'request/aborted',
      'No caller needs the thumbnail',
    );
    for (const download of [...downloadsByPath.values()]) {
      if (download.callers.every(({signal}) => signal.aborted)) {
        settleDownload(download, ({reject}) => reject(error));
      }
    }
  }

  async function runBatch(downloads) {
    try {
      const paths = await downloadImages(downloads.map(({subject}) => subject));
      downloads.forEach((download, index) =>
        settleDownload(download, ({resolve}) => resolve(paths[index])),
      );
    } catch (error) {
      downloads.forEach(download =>
        settleDownload(download, ({reject}) => reject(error)),
      );
    }
  }

  let isProcessingQueue = false;

  async function processQueue() {
    isProcessingQueue = true;
    while (downloadsByPath.size > 0) {
      await new Promise(resolve => setTimeout(resolve, BATCH_DELAY_MS));
      dropAbortedDownloads();
      if (downloadsByPath.size > 0) {
        await runBatch([...downloadsByPath.values()].slice(0, BATCH_SIZE));
      }
    }
    isProcessingQueue = false;
  }

  function enqueueDownload(subject, signal) {
    return new Promise((resolve, reject) => {
      const path = getThumbnailPath(subject);
      const download = downloadsByPath.get(path) ?? {subject, callers: []};
      download.callers.push({resolve, reject, signal});
      downloadsByPath.set(path, download);
      if (!isProcessingQueue) {
        processQueue();
      }
    });
  }

  async function findSavedPath(subject) {
    const [file] = await files.listFiles(getDirectory(subject));
    return file?.path ?? null;
  }

  return {
    /** Resolves to the URI of the subject's image at any revision, or null. */
    async findSavedUri(subject) {
      const path = await findSavedPath(subject);
      return path && files.getUri(path);
    },

    /** Resolves to the image's URI, or null if the CAD system has no image. */
    async loadUri(subject, signal) {
      const savedPath = await findSavedPath(subject);
      const isSaved =
        subject.revision === null
          ? savedPath !== null
          : savedPath === getThumbnailPath(subject);
      const path = isSaved ? savedPath : await enqueueDownload(subject, signal);
      return path && files.getUri(path);
    },
  };
}
