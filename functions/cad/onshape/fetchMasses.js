import {z} from 'zod';
import {parseResponse} from './parseResponse.js';

// `mass` is [value, minimum, maximum].
const massPropertiesSchema = z.object({
  bodies: z.record(
    z.string(),
    z.object({hasMass: z.boolean(), mass: z.array(z.number()).nullish()}),
  ),
});

/** Returns a Map of CAD part id to kilograms, for the parts at `path` that have a mass. */
export async function fetchMasses(onshape, path, query) {
  const body = await onshape.getJson(`${path}/massproperties`, {
    ...query,
    useMassPropertyOverrides: true,
  });
  return new Map(
    Object.entries(parseResponse(massPropertiesSchema, body).bodies)
      .filter(([, {hasMass}]) => hasMass)
      .map(([partId, {mass}]) => [partId, mass[0]]),
  );
}
