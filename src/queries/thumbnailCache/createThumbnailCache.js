import {createRequestQueue} from './createRequestQueue';

const DOWNLOAD_CONCURRENCY = 6;
// Lets a card that scrolls past abort before it spends a CAD call.
const DOWNLOAD_DELAY_MS = 60;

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

  // One image a request, so that a slow one delays no other.
  const enqueueDownload = createRequestQueue({
    concurrency: DOWNLOAD_CONCURRENCY,
    delayMs: DOWNLOAD_DELAY_MS,
    async processItem(subject) {
      const {documentId, workspaceId, versionId, elementId} = subject;
      const {images} = await cad.callOperation('getThumbnails', {
        thumbnails: [{documentId, workspaceId, versionId, elementId}],
      });
      return images[0] && saveImage(subject, images[0]);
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
