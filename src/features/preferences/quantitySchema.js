import {z} from 'zod';

import {
  formatQuantity,
  formatTypedNumber,
  parseQuantity,
} from './parseQuantity';

/** "50 to 500 mm". */
export function formatRange({unit, minValue, maxValue}) {
  return `${formatTypedNumber(minValue)} to ${formatQuantity(maxValue, unit)}`;
}

/** A schema that parses typed text into a number in `unit`, from `minValue` to `maxValue`. */
export function createQuantitySchema({unit, minValue, maxValue, isInteger}) {
  const range = formatRange({unit, minValue, maxValue});
  const error = `Enter a ${isInteger ? 'whole number' : 'number'} from ${range}.`;
  const numberSchema = isInteger ? z.int(error) : z.number(error);
  return z
    .string()
    .transform(text => parseQuantity(text, unit))
    .pipe(numberSchema.min(minValue, error).max(maxValue, error));
}
