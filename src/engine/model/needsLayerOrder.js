// Of 255. Fainter faces of one colour look alike in any order.
const MAX_UNORDERED_ALPHA = 128;

/** Whether the order in which the translucent faces of `geometries` blend is visible. */
export function needsLayerOrder(geometries) {
  const colors = new Set();
  geometries.forEach(geometry => {
    if (!geometry?.isTranslucent) {
      return;
    }
    const {colorRuns} = geometry;
    for (let i = 1; i < colorRuns.length; i += 2) {
      if (colorRuns[i] >>> 24 < 0xff) {
        colors.add(colorRuns[i]);
      }
    }
  });
  const [firstColor] = colors;
  return colors.size > 1 || firstColor >>> 24 > MAX_UNORDERED_ALPHA;
}
