import {AppError} from 'dryfit-functions/shared/AppError';
import {getGeometryKey} from 'dryfit-functions/shared/geometryPackage';
import {randomUUID} from 'node:crypto';
import {createModelCache} from '../../cache/createModelCache';
import {computeChecksum, createMemoryFiles} from '../../__fixtures__/testFiles';

/** Builds a manifest from `{'<studioKey>:<partId>': instanceCount}`. */
export function createManifest(instanceCounts) {
  const keyParts = Object.keys(instanceCounts).map(key => key.split(':'));
  const studioKeys = [...new Set(keyParts.map(([studioKey]) => studioKey))];
  const sources = keyParts.map(([studioKey, partId]) => ({
    studioIndex: studioKeys.indexOf(studioKey),
    partId,
  }));
  return {
    studios: studioKeys.map(studioKey => ({
      studioKey,
      documentId: 'document',
      linkDocumentId: null,
    })),
    sourceCount: sources.length,
    getSource: index => sources[index],
    geometryIndices: Object.values(instanceCounts).flatMap((count, index) =>
      Array(count).fill(index),
    ),
  };
}

/**
 * Returns services whose server is `answerRequest(parts, parameters)`. They also
 * have `requests` (the keys of each call), `isOffline` and `restartApp()`.
 */
export function createDownloadServices(answerRequest) {
  const files = createMemoryFiles();

  async function callOperation(operation, parameters) {
    if (services.isOffline) {
      throw new AppError('network/unreachable', 'The test is offline.');
    }
    const parts = parameters.studios.flatMap(studio =>
      studio.partIds.map((partId, index) => ({
        key: getGeometryKey(studio.studioKey, partId),
        instanceCount: studio.instanceCounts?.[index],
        detailLevel: studio.detailLevels?.[index],
      })),
    );
    services.requests.push(parts.map(part => part.key));
    return answerRequest(parts, parameters);
  }

  function restartApp() {
    services.requests = [];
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

/** Records the files of a loaded model, as the model loader does. */
export function recordFiles({modelCache}, modelKey, {filePaths}) {
  return modelCache.recordModel(modelKey, {
    elementRef: {documentId: 'document'},
    filePaths,
  });
}
