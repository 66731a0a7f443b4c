import {escape} from 'es-toolkit/string';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value instanceof Markup) {
    return value.text;
  }
  return escape(String(value === false ? '' : (value ?? '')));
}

/**
 * A template tag that escapes every value but its own results, and omits false, null
 * and undefined. The HTML is the `text` of its result.
 */
export function html(strings, ...values) {
  return new Markup(
    strings
      .map((string, index) => string + renderValue(values[index]))
      .join(''),
  );
}
