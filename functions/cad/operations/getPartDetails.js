import {z} from 'zod';
import {AppError} from '../../shared/AppError.js';
import {cadPartIdSchema, studioSchema} from '../../shared/cadSchemas.js';
import {encodePath, encodeStudioPath, getStudioQuery} from '../encodePath.js';
import {fetchMasses} from '../onshape/fetchMasses.js';
import {fetchStudioParts} from '../onshape/fetchStudioParts.js';

const MASSLESS_BODY_TYPES = ['sheet', 'wire'];

export const parametersSchema = z.object({
  studio: studioSchema,
  partId: cadPartIdSchema,
});

async function fetchMassKilograms(onshape, studio, partId) {
  const masses = await fetchMasses(
    onshape,
    `/parts${encodeStudioPath(studio)}` + encodePath`/partid/${partId}`,
    getStudioQuery(studio),
  );
  return masses.get(partId) ?? null;
}

/** Returns a part's number, material and mass, each null if CAD has none. */
export async function getPartDetails({onshape, parameters: {studio, partId}}) {
  const parts = await fetchStudioParts(onshape, studio);
  const part = parts.find(candidate => candidate.partId === partId);
  if (!part) {
    throw new AppError(
      'cad/bad-request',
      `Element ${studio.elementId} has no partId ${partId}.`,
    );
  }
  return {
    partNumber: part.partNumber,
    materialName: part.materialName,
    massKilograms: MASSLESS_BODY_TYPES.includes(part.bodyType)
      ? null
      : await fetchMassKilograms(onshape, studio, partId),
  };
}
