import {z} from 'zod';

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
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const MAX_TEXT_LENGTH = 200;
const MAX_NAME_LENGTH = 200;

export function getUnitSymbol({units}) {
  return UNIT_SYMBOLS[units] ?? units;
}

function formatQuantity(value, parameter) {
  return `${value} ${getUnitSymbol(parameter)}`.trim();
}

export function formatRange(parameter) {
  return `${parameter.minValue} to ${formatQuantity(parameter.maxValue, parameter)}`;
}

/** Accepts a decimal comma, surrounding spaces and the parameter's own unit. */
function createQuantitySchema(parameter) {
  const error = `Enter a number from ${formatRange(parameter)}.`;
  const symbol = getUnitSymbol(parameter);
  return z
    .string()
    .trim()
    .toLowerCase()
    .overwrite(text =>
      text.endsWith(symbol)
        ? text.slice(0, text.length - symbol.length).trim()
        : text,
    )
    .regex(DECIMAL_PATTERN, error)
    .transform(text => Number(text.replace(',', '.')))
    .pipe(
      z
        .number(error)
        .min(parameter.minValue, error)
        .max(parameter.maxValue, error),
    );
}

function createValueSchema(parameter) {
  switch (parameter.kind) {
    case 'quantity':
      return createQuantitySchema(parameter);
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
      kind === 'quantity' ? String(defaultValue) : defaultValue,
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
      return `${parameter.name} ${formatQuantity(value, parameter)}`;
    default:
      return `${parameter.name} “${value}”`;
  }
}

function encodeValue({kind, units}, value) {
  return kind === 'quantity' ? `${value} ${units}`.trim() : String(value);
}

/**
 * Describes the parsed `values` that differ from their defaults: `valuesById`
 * for the CAD system, and `name` (null for the default) for the model's label.
 */
export function describeConfiguration(parameters, values) {
  const changes = parameters
    .map((parameter, index) => [parameter, values[index]])
    .filter(([parameter, value]) => value !== parameter.defaultValue);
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
