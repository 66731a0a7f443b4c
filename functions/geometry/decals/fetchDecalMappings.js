import {z} from 'zod';
import {encodeStudioPath, getStudioQuery} from '../../cad/encodePath.js';
import {parseResponse} from '../../cad/onshape/parseResponse.js';
import {isPermanentFailure} from './isPermanentFailure.js';

// More ids would overflow the URL, so the whole Part Studio is read instead.
const MAX_QUERY_PART_COUNT = 64;

const vectorSchema = z.object({x: z.number(), y: z.number(), z: z.number()});
const systemSchema = z.object({
  origin: vectorSchema,
  xAxis: vectorSchema,
  yAxis: vectorSchema,
  zAxis: vectorSchema,
});
const uvTransformSchema = z.object({
  m00: z.number(),
  m01: z.number(),
  m02: z.number(),
  m10: z.number(),
  m11: z.number(),
  m12: z.number(),
});

// A mapping of another kind becomes null, and is reported as a missing decal.
const mappingSchema = z
  .union([
    z.object({uvTransform: uvTransformSchema, planeSystem: systemSchema}),
    z.object({
      uvTransform: uvTransformSchema,
      cylinderSystem: systemSchema,
      radius: z.number(),
    }),
  ])
  .catch(null);

const faceSchema = z.object({
  box: z
    .object({minCorner: vectorSchema, maxCorner: vectorSchema})
    .nullish()
    .catch(null),
  decalIdToDecal: z
    .record(
      z.string(),
      z.object({
        imageSourceId: z.string().nullish(),
        mappings: z.array(mappingSchema),
      }),
    )
    .nullish(),
});

const bodyDetailsSchema = z.object({
  bodies: z.array(
    z.object({
      id: z.string(),
      faces: z.array(faceSchema).nullish(),
      constituentBodyIds: z.array(z.string()).nullish(),
    }),
  ),
});

function listFaceMappings({box, decalIdToDecal}) {
  return Object.values(decalIdToDecal ?? {}).flatMap(
    ({imageSourceId, mappings}) =>
      mappings.map(mapping => ({imageSourceId, mapping, faceBox: box})),
  );
}

async function fetchBodies(onshape, studio) {
  const {partIds} = studio;
  const path = `/partstudios${encodeStudioPath(studio)}/bodydetails`;
  const query = {
    ...getStudioQuery(studio),
    partIds: partIds.length <= MAX_QUERY_PART_COUNT ? partIds : null,
    includeSurfaces: true,
    includeCompositeParts: true,
  };
  try {
    return parseResponse(bodyDetailsSchema, await onshape.getJson(path, query))
      .bodies;
  } catch (error) {
    // A studio that has no readable details must not hide the others' decals.
    if (isPermanentFailure(error)) {
      return [];
    }
    throw error;
  }
}

/**
 * Reads `bodydetails` in one call and returns `[{partId, imageSourceId,
 * mapping, faceBox}]` for the decals on `studio.partIds`.
 */
export async function fetchDecalMappings(onshape, studio) {
  const bodies = await fetchBodies(onshape, studio);
  const bodiesById = new Map(bodies.map(body => [body.id, body]));
  return studio.partIds.flatMap(partId =>
    [partId, ...(bodiesById.get(partId)?.constituentBodyIds ?? [])]
      .flatMap(bodyId => bodiesById.get(bodyId)?.faces ?? [])
      .flatMap(listFaceMappings)
      .map(faceMapping => ({partId, ...faceMapping})),
  );
}
