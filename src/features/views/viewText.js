import {difference} from 'es-toolkit';

import {formatCount} from '../preferences';

const DISTORTION_CHECKS = {
  Exploded: ({explode}) => explode > 0,
  Sectioned: ({section}) => section !== null,
  'X-ray': ({isXray}) => isXray,
  'Parts hidden': ({hiddenPartIds, cadHiddenPartIds}) =>
    difference(hiddenPartIds, cadHiddenPartIds).length > 0,
  'Parts moved': ({partTransforms, mateValues}) =>
    Object.keys({...partTransforms, ...mateValues}).length > 0,
};

/** How a view differs from the design, such as "Exploded · Parts hidden", or "". */
export function describeDistortions({models}) {
  return Object.entries(DISTORTION_CHECKS)
    .filter(([_title, isPresent]) =>
      models.some(({viewState}) => isPresent(viewState)),
    )
    .map(([title]) => title)
    .join(' · ');
}

/** What a view holds, such as "Fit check · 2 measurements". */
export function describeView({viewMode, fitResult, measurementRows}) {
  const segments = [
    viewMode === '3d' && '3D view',
    fitResult && 'Fit check',
    measurementRows.length > 0 &&
      formatCount(measurementRows.length, 'measurement').replace(' ', '\u00a0'),
  ];
  return segments.filter(Boolean).join(' · ') || 'In the room';
}
