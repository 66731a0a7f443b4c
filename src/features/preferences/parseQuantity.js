import {UNITS} from './units';

const MAX_TEXT_LENGTH = 40;
// Enough for any typed value, and few enough to drop a conversion's rounding error.
const SIGNIFICANT_DIGIT_COUNT = 12;
const INCHES_PER_FOOT = 12;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)([.,]\d*)?$/;
const TERM_PATTERN = /^([\d.,/ -]+?) ?(?:([a-z"'°]+)\.?)?$/;
const FEET_AND_INCHES_PATTERN = /^(\d+) ?(?:'|ft|foot|feet)[ -]?(\d.*)$/;
// iOS replaces typed quotes with curly ones.
const CHARACTER_REPLACEMENTS = [
  [/[‘’′]/g, "'"],
  [/[“”„″]|''/g, '"'],
  [/[−–]/g, '-'],
  [/º/g, '°'],
  [/[¼-¾⅛-⅞]/g, glyph => ` ${glyph.normalize('NFKC').replace('⁄', '/')}`],
  [/\s+/g, ' '],
];

function normalizeText(text) {
  return CHARACTER_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  ).trim();
}

function parseNumber(text, locale) {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [, integer = 0, numerator, denominator] = fraction;
    return Number(integer) + numerator / denominator;
  }
  const isDecimal = DECIMAL_PATTERN.test(text);
  const [, groups, separator, decimals = ''] = GROUPED_PATTERN.exec(text) ?? [];
  // "1,200" matches both patterns, so the locale's group separator decides.
  const isGrouped =
    groups !== undefined &&
    !decimals.startsWith(separator) &&
    (!isDecimal || (1e6).toLocaleString(locale).includes(separator));
  if (isGrouped) {
    return Number(groups.replace(/\D/g, '') + decimals.replace(',', '.'));
  }
  return isDecimal ? Number(text.replace(',', '.')) : NaN;
}

/** Returns `{value, unit}`, with a NaN value or an undefined unit for invalid text. */
function parseTerm(text, defaultUnit, locale) {
  const [, numberText = '', unitText] = TERM_PATTERN.exec(text) ?? [];
  const unit = unitText
    ? Object.keys(UNITS).find(symbol => UNITS[symbol].pattern.test(unitText))
    : defaultUnit;
  return {value: parseNumber(numberText, locale), unit};
}

function parseMagnitude(text, defaultUnit, locale) {
  const [, feet, inchText] = FEET_AND_INCHES_PATTERN.exec(text) ?? [];
  if (feet === undefined) {
    return parseTerm(text, defaultUnit, locale);
  }
  const {value, unit} = parseTerm(inchText, 'in', locale);
  const isValid = unit === 'in' && value < INCHES_PER_FOOT;
  return {value: isValid ? feet * INCHES_PER_FOOT + value : NaN, unit};
}

function convertValue(value, sourceUnit, targetUnit) {
  if (sourceUnit === targetUnit) {
    return value;
  }
  const source = UNITS[sourceUnit];
  const target = UNITS[targetUnit];
  return source && source.dimension === target?.dimension
    ? (value * source.size) / target.size
    : NaN;
}

/** Rounds `value` as parseQuantity rounds its result. */
export function roundQuantity(value) {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/**
 * Parses a typed length, angle or number: `50`, `5 cm`, `1,5`, `1 1/2 in`,
 * `6' 8"` or `45 deg`. Returns its value in `unit`, or null if the text is
 * invalid or its unit measures something else.
 *
 * @param {string} unit A key of UNITS, or '' for a plain number. Text without a unit is in it.
 * @param {string} [locale] The phone's by default.
 */
export function parseQuantity(text, unit, locale) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const [, sign, magnitudeText] = /^([+-]?) ?(.*)$/.exec(normalizeText(text));
  const magnitude = parseMagnitude(magnitudeText, unit, locale);
  const value = convertValue(magnitude.value, magnitude.unit, unit);
  return Number.isFinite(value)
    ? roundQuantity(sign === '-' ? -value : value)
    : null;
}

/** Formats `value` as it is typed in `locale`, so that parseQuantity reads it back unchanged. */
export function formatTypedNumber(value, locale) {
  const hasDecimalComma = (1.5).toLocaleString(locale).includes(',');
  // String() writes a value below 1e-6 with an exponent.
  const text = /e-/.test(value) ? value.toFixed(20) : String(value);
  return hasDecimalComma ? text.replace('.', ',') : text;
}

/** Formats a typed value with its unit: "1200 mm", "45°" or "3". */
export function formatQuantity(value, unit) {
  const separator = unit === '°' || unit === '' ? '' : ' ';
  return `${formatTypedNumber(value)}${separator}${unit}`;
}
