import {chunk} from 'es-toolkit';
import {z} from 'zod';
import {packTextures} from '../../geometry/decals/packTextures.js';
import {prepareExportInWorker} from '../../geometry/prepareExportInWorker.js';
import {
  convertStudioError,
  createPartListSchema,
  manifestStudioSchema,
  partIdsSchema,
  runWithDeadline,
} from '../../geometry/studioRequests.js';
import {createBoundedArraySchema} from '../../shared/boundedSchemas.js';
import {
  MAX_DETAIL_LEVEL,
  MAX_EXPORT_BYTES,
  MAX_PART_COUNT,
  TRIANGLE_BUDGET,
} from '../../shared/limits.js';
import {encodeStudioPath, getStudioQuery} from '../encodePath.js';

const EXPORT_QUERY = {
  // The tessellation of Onshape's own "medium" export: radians and metres.
  angleTolerance: 0.109,
  chordTolerance: 0.00012,
  outputFaceAppearances: true,
};

const triangleCountSchema = z.int().min(0).max(TRIANGLE_BUDGET);

export const parametersSchema = z
  .object({
    studio: manifestStudioSchema,
    partIds: partIdsSchema,
    instanceCounts: createPartListSchema(z.int().min(0).max(MAX_PART_COUNT)),
    triangleShare: triangleCountSchema,
    triangleAllowances: createBoundedArraySchema(triangleCountSchema, {
      minLength: MAX_DETAIL_LEVEL + 1,
      maxLength: MAX_DETAIL_LEVEL + 1,
    }),
  })
  .refine(
    ({partIds, instanceCounts}) => instanceCounts.length === partIds.length,
    'instanceCounts must have the length of partIds.',
  );

async function exportParts(onshape, {studio, ...request}, signal) {
  const bytes = await onshape.getBytes(
    `/partstudios${encodeStudioPath(studio)}/gltf`,
    {...getStudioQuery(studio), ...EXPORT_QUERY, partId: request.partIds},
    {accept: 'model/gltf-binary', maxBytes: MAX_EXPORT_BYTES},
  );
  const {texturedParts, ...response} = await prepareExportInWorker(
    {...request, bytes},
    signal,
  );
  return {
    ...response,
    textures: await packTextures(texturedParts, studio.studioKey),
  };
}

function canSucceedWithFewerParts({code, details}) {
  return (
    ['cad/bad-request', 'model/too-large'].includes(code) || details?.isTimeout
  );
}

/**
 * Makes one export of `partIds` from one Part Studio, and keeps nothing of it.
 * Returns `{entries, textures, remainingBatches}`; see `prepareExport`. A batch
 * that is refused, too large or too slow is returned as two remaining halves.
 */
export async function getGeometry({onshape, parameters}) {
  const {studio, partIds} = parameters;
  try {
    return await runWithDeadline(signal =>
      exportParts(onshape, parameters, signal),
    );
  } catch (error) {
    if (partIds.length === 1 || !canSucceedWithFewerParts(error)) {
      throw convertStudioError(error, studio);
    }
    const remainingBatches = chunk(partIds, Math.ceil(partIds.length / 2));
    return {entries: [], textures: null, remainingBatches};
  }
}
