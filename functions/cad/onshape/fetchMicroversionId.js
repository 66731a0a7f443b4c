import {z} from 'zod';
import {encodeRevisionPath} from '../encodePath.js';
import {parseResponse} from './parseResponse.js';

const microversionSchema = z.object({microversion: z.string()});

/** Returns the document microversion of a workspace or version. */
export async function fetchMicroversionId(onshape, revision) {
  const body = await onshape.getJson(
    `/documents${encodeRevisionPath(revision)}/currentmicroversion`,
  );
  return parseResponse(microversionSchema, body).microversion;
}
