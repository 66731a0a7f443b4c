/** The values of a view state's `explodeStyle`, besides those of exploded views. */
export const ExplodeStyle = {RADIAL: 'radial', ASSEMBLY: 'assembly'};

const VIEW_STYLE_PREFIX = 'cad:';

export function getViewStyle(explodedViewId) {
  return VIEW_STYLE_PREFIX + explodedViewId;
}

/** Returns null unless `explodeStyle` is that of an exploded view from CAD. */
export function getExplodedViewId(explodeStyle) {
  return explodeStyle.startsWith(VIEW_STYLE_PREFIX)
    ? explodeStyle.slice(VIEW_STYLE_PREFIX.length)
    : null;
}
