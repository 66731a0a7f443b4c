/** By symbol: what a unit measures, its size in meters or radians, and its other spellings. */
export const UNITS = {
  mm: {dimension: 'length', size: 0.001, pattern: /^(mm|millimet(er|re)s?)$/},
  cm: {dimension: 'length', size: 0.01, pattern: /^(cm|centimet(er|re)s?)$/},
  m: {dimension: 'length', size: 1, pattern: /^(m|met(er|re)s?)$/},
  in: {dimension: 'length', size: 0.0254, pattern: /^("|in|inch|inches)$/},
  ft: {dimension: 'length', size: 0.3048, pattern: /^('|ft|foot|feet)$/},
  yd: {dimension: 'length', size: 0.9144, pattern: /^(yd|yards?)$/},
  '°': {dimension: 'angle', size: Math.PI / 180, pattern: /^(°|deg|degrees?)$/},
  rad: {dimension: 'angle', size: 1, pattern: /^(rad|radians?)$/},
};
