import {assemblyRefSchema} from '../../shared/cadSchemas.js';
import {encodeAssemblyPath} from '../encodePath.js';
import {parseMateOwners} from '../manifest/mates/parseMateOwners.js';

export const parametersSchema = assemblyRefSchema;

/** Returns the `ownerIds` of the assembly occurrences that have unlocked, movable mates. */
export async function listMateOwners({onshape, parameters}) {
  // The OpenAPI file lacks `configuration`, which recorded requests send.
  const body = await onshape.getJson(
    `${encodeAssemblyPath(parameters)}/matevalues`,
    {configuration: parameters.configuration},
  );
  return {ownerIds: parseMateOwners(body)};
}
