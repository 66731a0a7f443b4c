import {formatSize} from '../preferences';
import {getScaleTitle} from './scales';

/** The facts under a model's name, such as `['1:1 Full', '260 × 180 × 141 mm']`. */
export function getModelSummary(
  {state, errorCode, placement, sizeMeters},
  units,
  scale = placement.scale,
) {
  if (state === 'failed') {
    return [errorCode === 'model/empty' ? 'No parts' : 'Not loaded'];
  }
  if (state === 'loading' || !sizeMeters || !scale) {
    return ['Loading'];
  }
  return [getScaleTitle(scale), formatSize(sizeMeters, units)];
}
