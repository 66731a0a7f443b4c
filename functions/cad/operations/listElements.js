import {z} from 'zod';
import {revisionSchema} from '../../shared/cadSchemas.js';
import {encodeRevisionPath} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';

const KIND_BY_ELEMENT_TYPE = {ASSEMBLY: 'assembly', PARTSTUDIO: 'partStudio'};

export const parametersSchema = revisionSchema;

const elementsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    elementType: z.string(),
    microversionId: z.string().nullable().default(null),
  }),
);

/** Returns the Part Studios and Assemblies of a workspace or version. */
export async function listElements({onshape, parameters}) {
  const body = await onshape.getJson(
    `/documents${encodeRevisionPath(parameters)}/elements`,
  );
  const elements = parseResponse(elementsSchema, body)
    .filter(({elementType}) => elementType in KIND_BY_ELEMENT_TYPE)
    .map(({id, name, elementType, microversionId}) => ({
      elementId: id,
      kind: KIND_BY_ELEMENT_TYPE[elementType],
      name,
      microversionId,
    }));
  return {elements};
}
