import {z} from 'zod';
import {createBoundedRecordSchema} from '../../shared/boundedSchemas.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {encodePath} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';

export const parametersSchema = z.object({
  documentId: cadIdSchema,
  versionId: cadIdSchema.nullable().default(null),
  elementId: cadIdSchema,
  values: createBoundedRecordSchema(z.string().max(256), z.string().max(1024), {
    maxKeyCount: 512,
  }),
});

const encodingSchema = z.object({encodedId: z.string()});

/**
 * Returns the `configuration` of an ElementRef for `values`, which maps
 * parameter ids to text such as 'Large', 'true' or '120 millimeter'.
 */
export async function encodeConfiguration({onshape, parameters}) {
  const {documentId, versionId, elementId, values} = parameters;
  // Sorted, so that equal values give equal cache keys.
  const entries = Object.keys(values)
    .sort()
    .map(parameterId => ({parameterId, parameterValue: values[parameterId]}));
  if (entries.length === 0) {
    return {configuration: ''};
  }
  const body = await onshape.postJson(
    encodePath`/elements/d/${documentId}/e/${elementId}/configurationencodings`,
    {parameters: entries},
    {versionId},
  );
  return {configuration: parseResponse(encodingSchema, body).encodedId};
}
