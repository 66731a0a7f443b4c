import {
  cadIdSchema,
  configurationSchema,
  revisionSchema,
} from '../../shared/cadSchemas.js';
import {encodePath, encodeRevisionPath} from '../encodePath.js';
import {parseMateOwners} from '../manifest/mates/parseMateOwners.js';

export const parametersSchema = revisionSchema.extend({
  elementId: cadIdSchema,
  configuration: configurationSchema.default(''),
});

/** Returns the `ownerIds` of the assembly occurrences that have unlocked, movable mates. */
export async function listMateOwners({onshape, parameters}) {
  const {elementId, configuration} = parameters;
  // The OpenAPI file lacks `configuration`, which recorded requests send.
  const body = await onshape.getJson(
    `/assemblies${encodeRevisionPath(parameters)}` +
      encodePath`/e/${elementId}/matevalues`,
    {configuration},
  );
  return {ownerIds: parseMateOwners(body)};
}
