import {z} from 'zod';
import {encodeStudioPath, getStudioQuery} from '../../cad/encodePath.js';
import {parseResponse} from '../../cad/onshape/parseResponse.js';

// A studio is immutable, so repeating the call would give the same error.
const PERMANENT_ERROR_CODES = ['cad/bad-request', 'model/too-large'];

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

async function fetchBodies(onshape, studio, partIds) {
  const path = `/partstudios${encodeStudioPath(studio)}/bodydetails`;
  const query = {
    ...getStudioQuery(studio),
    partIds,
    includeSurfaces: true,
    includeCompositeParts: true,
  };
  try {
    return parseResponse(bodyDetailsSchema, await onshape.getJson(path, query))
      .bodies;
  } catch (error) {
    if (PERMANENT_ERROR_CODES.includes(error.code)) {
      return [];
    }
    throw error;
  }
}

/**
 * Reads `bodydetails` in one call and returns `[{partId, imageSourceId,
 * mapping, faceBox}]` for the decals on `partIds`, or on all parts if null.
 */
export async function fetchDecalMappings(onshape, studio, partIds) {
  const bodies = await fetchBodies(onshape, studio, partIds);
  const bodiesById = new Map(bodies.map(body => [body.id, body]));
  return (partIds ?? [...bodiesById.keys()]).flatMap(partId =>
    [partId, ...(bodiesById.get(partId)?.constituentBodyIds ?? [])]
      .flatMap(bodyId => bodiesById.get(bodyId)?.faces ?? [])
      .flatMap(listFaceMappings)
      .map(faceMapping => ({partId, ...faceMapping})),
  );
}
