import {z} from 'zod';
import {encodeStudioPath, getStudioQuery} from '../encodePath.js';
import {parseResponse} from './parseResponse.js';

const partsSchema = z.array(
  z.object({
    partId: z.string(),
    bodyType: z.string().nullish(),
    partNumber: z.string().nullish(),
    material: z.object({displayName: z.string().nullish()}).nullish(),
  }),
);

/** Returns `{partId, bodyType, partNumber, materialName}` for each part of `studio`. */
export async function fetchStudioParts(onshape, studio) {
  const body = await onshape.getJson(
    `/parts${encodeStudioPath(studio)}`,
    getStudioQuery(studio),
  );
  return parseResponse(partsSchema, body).map(part => ({
    partId: part.partId,
    bodyType: part.bodyType,
    partNumber: part.partNumber || null,
    materialName: part.material?.displayName || null,
  }));
}
