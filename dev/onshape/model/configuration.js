import {HttpError} from '../HttpError.js';

const DEFAULT_CONFIGURATION = 'default';

/** Encodes `{size: 'Large'}` as `size=Large`, and no values as `default`. */
export function encodeConfiguration(values) {
  const pairs = Object.entries(values).map(pair => pair.join('='));
  return pairs.join(';') || DEFAULT_CONFIGURATION;
}

/** Returns a value for each configuration input of `element`. */
export function decodeConfiguration(element, configuration) {
  const inputs = element.configurationInputs ?? [];
  const values = Object.fromEntries(
    inputs.map(({id, options}) => [id, options[0]]),
  );
  if (!configuration || configuration === DEFAULT_CONFIGURATION) {
    return values;
  }
  for (const pair of configuration.split(';')) {
    const [id, value] = pair.split('=');
    if (!inputs.find(input => input.id === id)?.options.includes(value)) {
      throw new HttpError(
        400,
        `"${pair}" is not a configuration of "${element.name}".`,
      );
    }
    values[id] = value;
  }
  return values;
}
