import {z} from 'zod';
import {
  assemblyRefSchema,
  explodedViewIdSchema,
} from '../../shared/cadSchemas.js';
import {encodeAssemblyPath} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';

export const parametersSchema = assemblyRefSchema;

const viewsSchema = z.array(
  z.object({id: explodedViewIdSchema, name: z.string().nullish()}),
);

/** Returns an assembly's exploded `views` as `{id, name}`. */
export async function listExplodedViews({onshape, parameters}) {
  const body = await onshape.getJson(
    `${encodeAssemblyPath(parameters)}/explodedviews`,
    {
      configuration: parameters.configuration,
    },
  );
  return {
    views: parseResponse(viewsSchema, body).map(({id, name}, index) => ({
      id,
      name: name || `Exploded view ${index + 1}`,
    })),
  };
}
