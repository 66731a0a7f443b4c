import {AppError} from 'dryfit-functions/shared/AppError';

import {getSetting} from './previewSettings';

function openCache() {
  return caches.open('dryfit-files');
}

/** The phone's file store interface, on the browser's Cache Storage. */
export function createBrowserFileStore(rootDirectory) {
  const rootUrl = `${location.origin}/${rootDirectory}/`;

  async function writeContent(path, content) {
    if (getSetting('isDiskFull')) {
      throw new AppError('storage/full', `No space left for ${path}`);
    }
    const blob = new Blob([content], {type: content.type});
    const headers = {'size-bytes': blob.size};
    await (
      await openCache()
    ).put(rootUrl + path, new Response(blob, {headers}));
  }

  async function findResponse(path) {
    return (await openCache()).match(rootUrl + path);
  }

  async function readBlob(path) {
    const response = await findResponse(path);
    if (!response) {
      throw new Error(`File ${path} does not exist`);
    }
    return response.blob();
  }

  async function readBytes(path) {
    return new Uint8Array(await (await readBlob(path)).arrayBuffer());
  }

  async function listPathsUnder(directory) {
    const prefix = directory === '' ? rootUrl : `${rootUrl}${directory}/`;
    return (await (await openCache()).keys())
      .filter(({url}) => url.startsWith(prefix))
      .map(({url}) => url.slice(rootUrl.length));
  }

  async function describeFile(path) {
    const response = await findResponse(path);
    return {
      path,
      sizeBytes: Number(response?.headers.get('size-bytes') ?? 0),
    };
  }

  return {
    writeBytes: writeContent,
    writeText: writeContent,
    writeBase64: async (path, base64) =>
      writeContent(path, Uint8Array.fromBase64(base64)),
    importFile: async (uri, path) =>
      writeContent(path, await (await fetch(uri)).blob()),

    readBytes,
    readText: async path => (await readBlob(path)).text(),
    readBase64: async path => (await readBytes(path)).toBase64(),
    getUri: async path => URL.createObjectURL(await readBlob(path)),
    hasFile: async path => Boolean(await findResponse(path)),

    async removePath(path) {
      const cache = await openCache();
      const paths = [path, ...(await listPathsUnder(path))];
      await Promise.all(
        paths.map(filePath => cache.delete(rootUrl + filePath)),
      );
    },

    async listFiles(directory) {
      const paths = await listPathsUnder(directory);
      const childPaths = paths.filter(
        path => path.lastIndexOf('/') === directory.length,
      );
      return Promise.all(childPaths.map(describeFile));
    },
  };
}
