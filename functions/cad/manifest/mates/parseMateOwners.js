import {z} from 'zod';
import {parseResponse} from '../../onshape/parseResponse.js';
import {ROOT_OCCURRENCE_ID, joinIds} from './occurrenceIds.js';

const mateValuesSchema = z.object({
  mateValues: z
    .array(z.object({ownerOccurrencePath: z.array(z.string()).nullish()}))
    .nullish(),
});

/**
 * Returns the ids of the assembly occurrences that have an entry in a `matevalues`
 * response. A locked subassembly has none, which is Onshape's only sign of a lock.
 */
export function parseMateOwners(body) {
  const paths = (parseResponse(mateValuesSchema, body).mateValues ?? [])
    .map(entry => entry.ownerOccurrencePath)
    .filter(Boolean);
  return [...new Set(paths.map(path => joinIds(ROOT_OCCURRENCE_ID, path)))];
}
