import {z} from 'zod';
import {cadIdSchema, revisionSchema} from '../../shared/cadSchemas.js';
import {encodeRevisionPath} from '../encodePath.js';
import {parseResponse} from '../onshape/parseResponse.js';

export const parametersSchema = revisionSchema.extend({elementId: cadIdSchema});

const elementsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    elementType: z.string(),
    dataType: z.string().nullish(),
  }),
);

function classifyElement({elementType, dataType}) {
  // Onshape also lists a drawing as an APPLICATION element with this data type.
  if (elementType === 'DRAWING' || dataType === 'onshape-app/drawing') {
    return 'drawing';
  }
  return elementType === 'BLOB' ? 'file' : 'other';
}

/**
 * Describes a tab that `listElements` leaves out. `element` is `{name, type}`
 * with the type 'drawing', 'file' or 'other', or null if there is no such tab.
 */
export async function getElementType({onshape, parameters}) {
  const {elementId} = parameters;
  const body = await onshape.getJson(
    `/documents${encodeRevisionPath(parameters)}/elements`,
    {elementId},
  );
  const element = parseResponse(elementsSchema, body).find(
    ({id}) => id === elementId,
  );
  return {
    element: element
      ? {name: element.name, type: classifyElement(element)}
      : null,
  };
}
