import {z} from 'zod';
import {parseResponse} from '../onshape/parseResponse.js';
import {assertPartCount} from './assertLimits.js';
import {computeKey} from './computeKey.js';

const IDENTITY_TRANSFORM = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

const partsSchema = z.array(
  z.object({
    partId: z.string(),
    name: z.string().nullish(),
    partIdentity: z.string().nullish(),
    isHidden: z.boolean().nullish(),
  }),
);

/**
 * Converts the part list of `studio` to part nodes like those of
 * `parseAssembly`. A `partId` can change with any edit, so the node's id comes
 * from `partIdentity`, which Onshape does not always send, or else from the
 * part's name and its rank among parts of that name.
 */
export function parsePartStudio(body, studio) {
  const parts = parseResponse(partsSchema, body);
  assertPartCount(parts.length);
  const countsByName = new Map();
  return parts.map(({partId, name, partIdentity, isHidden}) => {
    const rank = countsByName.get(name) ?? 0;
    countsByName.set(name, rank + 1);
    return {
      instanceId: computeKey(partIdentity || [name, rank]),
      name: name ?? '',
      instanceNumber: null,
      isHidden: Boolean(isHidden),
      studio,
      partId,
      transform: IDENTITY_TRANSFORM,
    };
  });
}
