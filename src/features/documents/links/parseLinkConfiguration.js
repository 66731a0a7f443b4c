import {decodePercentEscapes} from 'dryfit-functions/shared/onshapeUrls';

import {formatQuantity} from '../../preferences';
import {
  createFormSchema,
  describeConfiguration,
  getDefaultFormValues,
  getQuantityRange,
} from '../configurationValues';

const DEFAULT_ENCODINGS = ['', 'default', 'current', '{$configuration}'];
const MAX_DECODE_COUNT = 3;
const BASE64_PATTERN = /^(?:[\w+/-]{4})+(?:[\w+/-]{2,3}={0,2})?$/;
const QUANTITY_PATTERN = /^(-?[\d.]+(?:e-?\d+)?) *([a-z]*)$/i;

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
    ? atob(
        encoding.replaceAll('-', '+').replaceAll('_', '/').replaceAll('=', ''),
      )
    : encoding;
}

/** Returns a quantity such as '3.5E-4 meter' as it is typed in the phone's locale. */
function formatTypedQuantity(text) {
  const [, number, units] = QUANTITY_PATTERN.exec(text) ?? [];
  return number
    ? formatQuantity(Number(number), getQuantityRange({units}).unit)
    : text;
}

/** Returns what the picker's form holds for `text`, or undefined if it has no such choice. */
function convertToFormValue({kind, options}, text) {
  switch (kind) {
    case 'enum':
      return options.find(({value}) => value === text)?.value;
    case 'boolean':
      return [true, false].find(value => String(value) === text);
    case 'quantity':
      return formatTypedQuantity(text);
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
      values[index] = convertToFormValue(
        parameters[index],
        valueParts.join('='),
      );
    }
  }
  const {success, data} = createFormSchema(parameters).safeParse({values});
  return success ? describeConfiguration(parameters, data.values) : null;
}
