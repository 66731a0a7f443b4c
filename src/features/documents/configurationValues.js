import {z} from 'zod';

import {
  createQuantitySchema,
  formatTypedNumber,
  roundQuantity,
} from '../preferences';
import {listVisibilityFlags} from './configurationVisibility';

// Form values are an array parallel to the element's configuration parameters.

const UNIT_SYMBOLS = {
  centimeter: 'cm',
  degree: '°',
  foot: 'ft',
  inch: 'in',
  meter: 'm',
  millimeter: 'mm',
  radian: 'rad',
  yard: 'yd',
};
const MAX_TEXT_LENGTH = 200;
const MAX_NAME_LENGTH = 200;

/** The range of a quantity parameter, as createQuantitySchema takes it. */
export function getQuantityRange({units, minValue, maxValue, isInteger}) {
  return {unit: UNIT_SYMBOLS[units] ?? units, minValue, maxValue, isInteger};
}

function createValueSchema(parameter) {
  switch (parameter.kind) {
    case 'quantity':
      return createQuantitySchema(getQuantityRange(parameter));
    case 'boolean':
      return z.boolean();
    default:
      return z
        .string()
        .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`);
  }
}

/** An invisible input is parsed as its default, whatever the form holds. */
export function createFormSchema(parameters) {
  const defaultValues = getDefaultFormValues(parameters).values;
  return z.preprocess(
    ({values}) => ({
      values: listVisibilityFlags(parameters, values).map((isVisible, index) =>
        isVisible ? values[index] : defaultValues[index],
      ),
    }),
    z.object({values: z.tuple(parameters.map(createValueSchema))}),
  );
}

export function getDefaultFormValues(parameters) {
  return {
    values: parameters.map(({kind, defaultValue}) =>
      kind === 'quantity' ? formatTypedNumber(defaultValue) : defaultValue,
    ),
  };
}

function formatValue(parameter, value) {
  switch (parameter.kind) {
    case 'enum':
      return parameter.options.find(option => option.value === value).name;
    case 'boolean':
      return `${parameter.name} ${value ? 'on' : 'off'}`;
    case 'quantity':
      return `${parameter.name} ${value} ${getQuantityRange(parameter).unit}`.trim();
    default:
      return `${parameter.name} “${value}”`;
  }
}

function encodeValue({kind, units}, value) {
  return kind === 'quantity' ? `${value} ${units}`.trim() : String(value);
}

/** A quantity's default can have more digits than parsing keeps. */
function isDefaultValue({kind, defaultValue}, value) {
  return kind === 'quantity'
    ? roundQuantity(value) === roundQuantity(defaultValue)
    : value === defaultValue;
}

/**
 * Describes the parsed `values` that differ from their defaults: `valuesById`
 * for the CAD system, and `name` (null for the default) for the model's label.
 */
export function describeConfiguration(parameters, values) {
  const changes = parameters
    .map((parameter, index) => [parameter, values[index]])
    .filter(change => !isDefaultValue(...change));
  const name = changes.map(change => formatValue(...change)).join(', ');
  return {
    valuesById: Object.fromEntries(
      changes.map(([parameter, value]) => [
        parameter.id,
        encodeValue(parameter, value),
      ]),
    ),
    name: name.slice(0, MAX_NAME_LENGTH) || null,
  };
}
