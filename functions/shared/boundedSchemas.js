import {z} from 'zod';

// Zod's own `.max()` runs after every item has been parsed, so an oversized list
// of invalid items would cost seconds and an issue for each.

/** An array schema that checks the length before it reads any item. */
export function createBoundedArraySchema(
  itemSchema,
  {minLength = 0, maxLength},
) {
  return z
    .custom(
      value =>
        Array.isArray(value) &&
        value.length >= minLength &&
        value.length <= maxLength,
      `Expected an array of ${minLength} to ${maxLength} items`,
    )
    .pipe(z.array(itemSchema));
}

/** A record schema that checks the key count before it reads any value. */
export function createBoundedRecordSchema(
  keySchema,
  valueSchema,
  {maxKeyCount},
) {
  return z
    .custom(
      value =>
        typeof value === 'object' &&
        !Array.isArray(value) &&
        Object.keys(value ?? {}).length <= maxKeyCount,
      `Expected an object of at most ${maxKeyCount} keys`,
    )
    .pipe(z.record(keySchema, valueSchema));
}
