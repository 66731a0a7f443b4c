import {z} from 'zod';
import {AppError} from '../../shared/AppError.js';
import {cadPartIdSchema, studioSchema} from '../../shared/cadSchemas.js';
import {encodePath, encodeStudioPath, getStudioQuery} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';

const MASSLESS_BODY_TYPES = ['sheet', 'wire'];

export const parametersSchema = z.object({
  studio: studioSchema,
  partId: cadPartIdSchema,
});

const partsSchema = z.array(
  z.object({
    partId: z.string(),
    bodyType: z.string().nullish(),
    partNumber: z.string().nullish(),
    material: z.object({displayName: z.string().nullish()}).nullish(),
  }),
);

// `mass` is [value, minimum, maximum].
const massPropertiesSchema = z.object({
  bodies: z.record(
    z.string(),
    z.object({hasMass: z.boolean(), mass: z.array(z.number()).nullish()}),
  ),
});

async function fetchMassKilograms(onshape, studio, partId) {
  const body = await onshape.getJson(
    `/parts${encodeStudioPath(studio)}` +
      encodePath`/partid/${partId}/massproperties`,
    {...getStudioQuery(studio), useMassPropertyOverrides: true},
  );
  const properties = parseResponse(massPropertiesSchema, body).bodies[partId];
  return properties?.hasMass ? properties.mass[0] : null;
}

/** Returns a part's number, material and mass, each null if CAD has none. */
export async function getPartDetails({onshape, parameters: {studio, partId}}) {
  const body = await onshape.getJson(
    `/parts${encodeStudioPath(studio)}`,
    getStudioQuery(studio),
  );
  const parts = parseResponse(partsSchema, body);
  const part = parts.find(candidate => candidate.partId === partId);
  if (!part) {
    throw new AppError(
      'cad/bad-request',
      `Element ${studio.elementId} has no partId ${partId}.`,
    );
  }
  return {
    partNumber: part.partNumber || null,
    materialName: part.material?.displayName || null,
    massKilograms: MASSLESS_BODY_TYPES.includes(part.bodyType)
      ? null
      : await fetchMassKilograms(onshape, studio, partId),
  };
}
