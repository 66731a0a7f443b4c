// Smallest first. `maxDecimalCount` keeps a small error from adding digits.
const AREA_UNITS = {
  mm: [
    {symbol: 'mm²', squareMeters: 1e-6, maxValue: 1e4, maxDecimalCount: 2},
    {symbol: 'cm²', squareMeters: 1e-4, maxValue: 1e4, maxDecimalCount: 1},
    {symbol: 'm²', squareMeters: 1, maxValue: Infinity, maxDecimalCount: 3},
  ],
  in: [
    {
      symbol: 'in²',
      squareMeters: 0.0254 ** 2,
      maxValue: 1e4,
      maxDecimalCount: 5,
    },
    {
      symbol: 'ft²',
      squareMeters: 0.3048 ** 2,
      maxValue: Infinity,
      maxDecimalCount: 2,
    },
  ],
};
// Leaves an approximate area at least two significant digits.
const MAX_ROUNDING_RATIO = 0.005;

/**
 * Formats an area reading with only the digits that its `errorBound` supports, in
 * the smallest unit that needs no others: "180 mm²", "14.2 cm²" or "2.20 in²".
 */
export function formatArea({areaSquareMeters, errorBound}, units) {
  const resolution =
    2 * Math.min(errorBound, MAX_ROUNDING_RATIO * areaSquareMeters);
  const unit =
    AREA_UNITS[units].find(
      ({squareMeters, maxValue}) =>
        resolution <= squareMeters &&
        areaSquareMeters < maxValue * squareMeters,
    ) ?? AREA_UNITS[units].at(-1);
  const supportedCount = Math.floor(Math.log10(unit.squareMeters / resolution));
  const decimalCount = Math.max(
    0,
    Math.min(supportedCount, unit.maxDecimalCount),
  );
  return `${(areaSquareMeters / unit.squareMeters).toFixed(decimalCount)} ${unit.symbol}`;
}
