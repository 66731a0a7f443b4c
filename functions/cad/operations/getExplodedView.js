import {
  assemblyRefSchema,
  explodedViewIdSchema,
} from '../../shared/cadSchemas.js';
import {writeExplodedView} from '../../shared/explodedViewFormat.js';
import {encodeAssemblyPath} from '../encodePath.js';
import {joinIds, ROOT_OCCURRENCE_ID} from '../manifest/mates/occurrenceIds.js';
import {parseAssembly} from '../manifest/parseAssembly.js';

export const parametersSchema = assemblyRefSchema.extend({
  explodedViewId: explodedViewIdSchema,
});

function listParts(nodes, parentId = ROOT_OCCURRENCE_ID) {
  return nodes.flatMap(({instanceId, children, transform}) => {
    const id = joinIds(parentId, [instanceId]);
    return children ? listParts(children, id) : {partId: id, transform};
  });
}

/** Returns the latest state of one exploded view as `explodedView`, in base64. */
export async function getExplodedView({onshape, parameters}) {
  const {configuration, explodedViewId} = parameters;
  const body = await onshape.getJson(encodeAssemblyPath(parameters), {
    configuration,
    explodedViewId,
    includeNonSolids: true,
  });
  const {microversionId, children} = parseAssembly(body);
  const bytes = writeExplodedView({microversionId, parts: listParts(children)});
  return {explodedView: Buffer.from(bytes).toString('base64')};
}
