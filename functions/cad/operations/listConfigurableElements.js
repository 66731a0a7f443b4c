import {z} from 'zod';
import {revisionSchema} from '../../shared/cadSchemas.js';
import {encodeRevisionPath} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';

export const parametersSchema = revisionSchema;

const insertablesSchema = z.object({
  items: z.array(
    z.object({
      elementId: z.string(),
      // Opaque bytes: an array in the OpenAPI document, base64 text in clients.
      configurationParameters: z
        .union([z.string(), z.array(z.unknown())])
        .nullish(),
    }),
  ),
});

/**
 * Returns the `elementIds` that have configuration inputs. The insertables of a
 * workspace or version take one call, where `getConfiguration` takes one per element.
 */
export async function listConfigurableElements({onshape, parameters}) {
  const body = await onshape.getJson(
    `/documents${encodeRevisionPath(parameters)}/insertables`,
    {includePartStudios: true, includeAssemblies: true},
  );
  return {
    elementIds: parseResponse(insertablesSchema, body)
      .items.filter(item => item.configurationParameters?.length > 0)
      .map(item => item.elementId),
  };
}
