const KILOGRAMS_PER_POUND = 0.45359237;
const OUNCES_PER_POUND = 16;

function formatNumber(value) {
  return Number(value.toPrecision(4));
}

/** A mass to four digits, in the system of the length `units`: "172.8 g", "6.095 oz". */
export function formatMass(kilograms, units) {
  if (units === 'mm') {
    return kilograms < 1
      ? `${formatNumber(kilograms * 1000)} g`
      : `${formatNumber(kilograms)} kg`;
  }
  const pounds = kilograms / KILOGRAMS_PER_POUND;
  return pounds < 1
    ? `${formatNumber(pounds * OUNCES_PER_POUND)} oz`
    : `${formatNumber(pounds)} lb`;
}
