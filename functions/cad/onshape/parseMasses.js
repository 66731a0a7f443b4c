const KILOGRAMS_BY_UNIT = new Map([
  ['mg', 1e-6],
  ['g', 0.001],
  ['kg', 1],
  ['t', 1000],
  ['oz', 0.028349523125],
  ['lb', 0.45359237],
  ['г', 0.001],
  ['кг', 1],
  ['克', 0.001],
  ['千克', 1],
  ['公斤', 1],
]);

const MASS_PATTERN = /^([\d.,]+(?:e[+-]?\d+)?)(\p{L}+)$/u;
// A comma that cannot be a thousands separator.
const DECIMAL_COMMA_PATTERN = /^0,|,\d{1,2}(?!\d)|,\d{4}|\d{4},|\.\d{3},/;

function parseNumber(text, hasDecimalComma) {
  if (hasDecimalComma) {
    return Number(text.replaceAll('.', '').replace(',', '.'));
  }
  // Without a point, "1,234" is ambiguous, and gives NaN.
  return Number(text.includes('.') ? text.replaceAll(',', '') : text);
}

/**
 * Converts the mass cells of one table, such as "0.903691 lb", to kilograms. The
 * cells share one decimal separator. An unreadable or zero mass gives null.
 */
export function parseMasses(cells) {
  const texts = cells.map(cell =>
    (cell ?? '').replace(/[\s'’]/g, '').toLowerCase(),
  );
  const hasDecimalComma = texts.some(text => DECIMAL_COMMA_PATTERN.test(text));
  return texts.map(text => {
    const [, numberText = '', unit] = MASS_PATTERN.exec(text) ?? [];
    const kilograms =
      parseNumber(numberText, hasDecimalComma) * KILOGRAMS_BY_UNIT.get(unit);
    return Number.isFinite(kilograms) && kilograms > 0 ? kilograms : null;
  });
}
