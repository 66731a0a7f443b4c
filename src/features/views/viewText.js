import {formatCount} from '../preferences';

/** What a view holds, such as "Fit check · 2 measurements". */
export function describeView({viewMode, fitResult, measurementRows}) {
  const segments = [
    viewMode === '3d' && '3D view',
    fitResult && 'Fit check',
    measurementRows.length > 0 &&
      formatCount(measurementRows.length, 'measurement'),
  ];
  return segments.filter(Boolean).join(' · ') || 'In the room';
}
