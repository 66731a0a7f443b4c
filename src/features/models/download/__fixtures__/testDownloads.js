import {AppError} from 'dryfit-functions/shared/AppError';
import {randomUUID} from 'node:crypto';
import {createModelCache} from '../../cache/createModelCache';
import {getManifestPath} from '../../loading/manifestFiles';
import {computeChecksum, createMemoryFiles} from '../../__fixtures__/testFiles';
import {openGeometryDownload} from '../GeometryDownload';
import {TEST_OPERATIONS} from './testOperations';

/**
 * Builds a manifest from `{'<studioKey>:<partId>': instanceCount}`. A studio
 * whose key starts with 'linked' or 'standard' is of that kind.
 */
function createManifest(instanceCounts) {
  const keyParts = Object.keys(instanceCounts).map(key => key.split(':'));
  const studioKeys = [...new Set(keyParts.map(([studioKey]) => studioKey))];
  const sources = keyParts.map(([studioKey, partId]) => ({
    studioIndex: studioKeys.indexOf(studioKey),
    partId,
  }));
  return {
    contentKey: 'content',
    microversionId: 'microversion',
    studios: studioKeys.map(studioKey => ({
      studioKey,
      documentId: 'document',
      linkDocumentId: studioKey.startsWith('linked') ? 'document' : null,
      isStandardContent: studioKey.startsWith('standard'),
    })),
    sourceCount: sources.length,
    getSource: index => sources[index],
    geometryIndices: Object.values(instanceCounts).flatMap((count, index) =>
      Array(count).fill(index),
    ),
  };
}

/** Returns the instance counts of `studioCount` studios with one part each. */
export function createStudios(studioCount, instanceCount = 1) {
  return Object.fromEntries(
    Array.from({length: studioCount}, (_, index) => [
      `s${index}:1`,
      instanceCount,
    ]),
  );
}

export function createFailure(code, details) {
  return Promise.reject(new AppError(code, 'Injected by the test.', details));
}

/**
 * Returns services for a download. They also have `requests` (the part keys of
 * each call), `isOffline`, `restartApp()` and `interceptRequest(keys)`, which a
 * test replaces to delay a call, fail it or resolve to another response.
 */
export function createDownloadServices() {
  const files = createMemoryFiles();

  async function callOperation(operation, parameters) {
    const {studio, partIds} = parameters;
    const keys = partIds.map(partId => `${studio.studioKey}:${partId}`);
    services.requests.push(keys);
    if (services.isOffline) {
      return createFailure('network/unreachable');
    }
    return (
      (await services.interceptRequest(keys)) ||
      TEST_OPERATIONS[operation](parameters)
    );
  }

  function restartApp() {
    services.requests = [];
    services.interceptRequest = () => null;
    services.modelCache = createModelCache({files, computeChecksum});
  }

  const services = {
    files,
    cad: {callOperation},
    createUuid: randomUUID,
    isOffline: false,
    restartApp,
  };
  restartApp();
  return services;
}

export async function openDownload(
  services,
  instanceCounts,
  {elementId = 'model', hasImageTab = false} = {},
) {
  const manifest = {...createManifest(instanceCounts), hasImageTab};
  await services.modelCache.writeFile(getManifestPath(manifest), 'AAAA');
  const elementRef = {documentId: 'document', elementId};
  return openGeometryDownload({services, manifest, elementRef});
}

export async function listTriangleCounts(download, options) {
  const {geometries} = await download.selectGeometries(options);
  return geometries.map(geometry => geometry?.triangleCount ?? null);
}

export async function openModel(services, instanceCounts, options) {
  const download = await openDownload(services, instanceCounts, options);
  const failures = await download.downloadMissing();
  const {isDetailReduced} = await download.selectGeometries();
  return {
    download,
    failures,
    isDetailReduced,
    triangleCounts: await listTriangleCounts(download),
  };
}

export async function restartAfterOpening(instanceCounts) {
  const services = createDownloadServices();
  await openModel(services, instanceCounts);
  services.restartApp();
  return services;
}
