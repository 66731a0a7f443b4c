/** The N of "1:N", to three digits. */
export const getScaleRatio = scale => Number((1 / scale).toPrecision(3));

export function formatScale(scale) {
  return `1:${getScaleRatio(scale)}`;
}
