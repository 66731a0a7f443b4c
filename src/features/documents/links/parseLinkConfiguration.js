import {decodePercentEscapes} from 'dryfit-functions/shared/onshapeUrls';

import {
  createFormSchema,
  describeConfiguration,
  getDefaultFormValues,
} from '../configurationValues';

const DEFAULT_ENCODINGS = ['', 'default', 'current', '{$configuration}'];
const MAX_DECODE_COUNT = 3;
const BASE64_PATTERN = /^(?:[\w+/-]{4})+(?:[\w+/-]{2,3}={0,2})?$/;
const QUANTITY_PATTERN = /^(-?[\d.]+(?:e-?\d+)?) *([a-z]*)$/i;
// Removes the error of a unit conversion, as in 0.07 m = 70.00000000000001 mm.
const SIGNIFICANT_DIGIT_COUNT = 12;

// Onshape's names for the units of each dimension, with their sizes in SI units.
const UNIT_SIZE_TABLES = [
  {meter: 1, centimeter: 0.01, millimeter: 0.001, inch: 0.0254, foot: 0.3048, yard: 0.9144},
  {radian: 1, degree: Math.PI / 180},
  {'': 1},
];

function decodeConfiguration(text) {
  let encoding = text;
  for (
    let count = 0;
    count < MAX_DECODE_COUNT && !encoding.includes('=');
    count += 1
  ) {
    encoding = decodePercentEscapes(encoding);
  }
  if (DEFAULT_ENCODINGS.includes(encoding.toLowerCase())) {
    return '';
  }
  return BASE64_PATTERN.test(encoding)
    ? atob(encoding.replaceAll('-', '+').replaceAll('_', '/').replaceAll('=', ''))
    : encoding;
}

/** Returns text such as '0.6 meter' as a number in `units`, and other text as it is. */
function convertQuantity(text, units) {
  const [, number, unit] = QUANTITY_PATTERN.exec(text) ?? [];
  const sizes = UNIT_SIZE_TABLES.find(
    table => Object.hasOwn(table, unit) && Object.hasOwn(table, units),
  );
  if (!sizes) {
    return text;
  }
  const value = (Number(number) * sizes[unit]) / sizes[units];
  return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** Returns what the picker's form holds for `text`, or undefined if it has no such choice. */
function convertToFormValue({kind, options, units}, text) {
  switch (kind) {
    case 'enum':
      return options.find(({value}) => value === text)?.value;
    case 'boolean':
      return [true, false].find(value => String(value) === text);
    case 'quantity':
      return convertQuantity(text, units);
    default:
      return text;
  }
}

export function isDefaultConfiguration(text) {
  return decodeConfiguration(text) === '';
}

/**
 * Returns `describeConfiguration` for a link's configuration `text`, or null if
 * a value is invalid. The values pass through the picker's schema, so both give
 * one model id. An input that is not in `parameters` is ignored.
 */
export function parseLinkConfiguration(parameters, text) {
  const {values} = getDefaultFormValues(parameters);
  for (const pair of decodeConfiguration(text).split(';').filter(Boolean)) {
    const [id, ...valueParts] = pair
      .split('=')
      .map(part => decodePercentEscapes(part.replaceAll('+', ' ')));
    if (valueParts.length === 0) {
      return null;
    }
    const index = parameters.findIndex(parameter => parameter.id === id);
    if (index !== -1) {
      values[index] = convertToFormValue(parameters[index], valueParts.join('='));
    }
  }
  const {success, data} = createFormSchema(parameters).safeParse({values});
  return success ? describeConfiguration(parameters, data.values) : null;
}
