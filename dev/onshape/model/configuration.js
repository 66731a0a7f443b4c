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

/**
 * Returns the full encoding of `configuration` and its values. A recorded element
 * has no inputs; it accepts its recorded encodings and defaults to the first.
 */
export function resolveConfiguration(element, configuration) {
  const {name, recordedConfigurations} = element;
  if (!recordedConfigurations) {
    const values = decodeConfiguration(element, configuration);
    return {encoding: encodeConfiguration(values), values};
  }
  const requested = configuration || DEFAULT_CONFIGURATION;
  const isRecorded = recordedConfigurations.includes(requested);
  if (!isRecorded && requested !== DEFAULT_CONFIGURATION) {
    throw new HttpError(400, `"${name}" has no recording of "${requested}".`);
  }
  const encoding = isRecorded ? requested : recordedConfigurations[0];
  return {encoding, values: {recordedConfiguration: encoding}};
}
