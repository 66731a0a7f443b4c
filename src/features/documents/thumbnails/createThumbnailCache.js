import {createBatchQueue} from './createBatchQueue';

const BATCH_SIZE = 8;
// Lets the cards of one screen join a batch, and cards that scroll past leave it.
const BATCH_DELAY_MS = 60;

/**
 * Keeps thumbnails as files, because each download spends CAD API quota. A
 * subject is `{documentId, workspaceId, versionId, elementId, changeKey}`. A new
 * `changeKey` replaces the saved image, and null accepts whichever is saved.
 */
export function createThumbnailCache({cad, files, rootDirectory}) {
  function getDirectory({documentId, workspaceId, versionId, elementId}) {
    const subjectName = `${versionId ?? workspaceId}-${elementId ?? 'document'}`;
    return `${rootDirectory}/${documentId}/${subjectName}`;
  }

  function getPath(subject) {
    return `${getDirectory(subject)}/${subject.changeKey ?? 'any'}.png`;
  }

  async function listSavedPaths(subject) {
    return (await files.listFiles(getDirectory(subject))).map(({path}) => path);
  }

  async function saveImage(subject, base64) {
    const path = getPath(subject);
    await files.writeBase64(path, base64);
    for (const savedPath of await listSavedPaths(subject)) {
      if (savedPath !== path) {
        await files.removePath(savedPath);
      }
    }
    return path;
  }

  const enqueueDownload = createBatchQueue({
    batchSize: BATCH_SIZE,
    delayMs: BATCH_DELAY_MS,
    async processItems(subjects) {
      const {images} = await cad.callOperation('getThumbnails', {
        thumbnails: subjects.map(({changeKey, ...ids}) => ids),
      });
      return Promise.all(
        images.map(
          (base64, index) => base64 && saveImage(subjects[index], base64),
        ),
      );
    },
  });

  async function describeImage(path, isCurrent) {
    return {uri: path ? await files.getUri(path) : null, isCurrent};
  }

  return {
    /**
     * Resolves to `{uri, isCurrent}`; `uri` is null without an image. After a
     * failed download `isCurrent` is false, and `uri` is an earlier image's.
     */
    async loadImage(subject, signal) {
      const savedPaths = await listSavedPaths(subject);
      const path =
        subject.changeKey === null ? savedPaths[0] : getPath(subject);
      if (savedPaths.includes(path)) {
        return describeImage(path, true);
      }
      return enqueueDownload(getPath(subject), subject, signal).then(
        downloadedPath => describeImage(downloadedPath, true),
        () => describeImage(savedPaths[0], false),
      );
    },
  };
}
