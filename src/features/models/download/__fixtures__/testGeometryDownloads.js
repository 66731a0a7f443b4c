import {writeGeometryPackage} from 'dryfit-functions/shared/geometryPackage';
import {createBoxGeometry} from '../../../../engine/model/__fixtures__/testModels';
import {loadGeometries} from '../loadGeometries';
import {
  createDownloadServices,
  createManifest,
  recordFiles,
} from './testDownloads';

// The budget holds 1,000 instances at full detail.
const SOURCE_TRIANGLE_COUNT = 1000;
const PARTS_PER_RESPONSE = 2;

function countTriangles(detailLevel) {
  return Math.ceil(SOURCE_TRIANGLE_COUNT / 2 ** detailLevel);
}

export function createGeometry({key, detailLevel}) {
  if (key.endsWith('broken')) {
    return null;
  }
  return {
    ...createBoxGeometry([1, 1, 1]),
    indices: new Uint16Array(countTriangles(detailLevel) * 3),
    sourceTriangleCount: SOURCE_TRIANGLE_COUNT,
  };
}

/** Stands in for getGeometry. Each detail level halves a part's triangles. */
export function answerRequest(
  requestedParts,
  {budget},
  getGeometry = createGeometry,
) {
  let plannedLevel = 0;
  const instanceCount = requestedParts.reduce(
    (total, part) => total + part.instanceCount,
    0,
  );
  while (
    budget &&
    instanceCount * countTriangles(plannedLevel) > budget.triangleBudget
  ) {
    if (++plannedLevel > budget.maxDetailLevel) {
      return {isOverBudget: true};
    }
  }
  const parts = requestedParts.map(({key, detailLevel = plannedLevel}) => ({
    key,
    detailLevel,
  }));
  const entries = parts
    .splice(0, PARTS_PER_RESPONSE)
    .map(part => ({...part, geometry: getGeometry(part)}));
  return {
    packageBase64: Buffer.from(writeGeometryPackage(entries)).toString(
      'base64',
    ),
    remainingKeys: parts.map(part => part.key),
    remainingDetailLevels: parts.map(part => part.detailLevel),
  };
}

export async function openModel(
  services,
  instanceCounts,
  {modelKey = 'model', ...options} = {},
) {
  const result = await loadGeometries({
    services,
    manifest: createManifest(instanceCounts),
    modelKey,
    ...options,
  });
  await recordFiles(services, modelKey, result);
  return {
    ...result,
    triangleCounts: result.geometries.map(
      geometry => geometry?.triangleCount ?? null,
    ),
  };
}

export async function restartAfterOpening(instanceCounts) {
  const services = createDownloadServices(answerRequest);
  await openModel(services, instanceCounts);
  services.restartApp();
  return services;
}
