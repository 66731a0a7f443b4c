import {formatModelSize} from '../models';
import {getScaleTitle} from './scales';

/** The subtitle segments of a model, such as `['1:1 Full', '260 × 180 × 141 mm']`. */
export function getModelSummary(model, units, scale = model.placement.scale) {
  const {state, errorCode, sizeMeters} = model;
  if (state === 'failed') {
    return [errorCode === 'model/empty' ? 'No parts' : 'Not loaded'];
  }
  if (state === 'loading' || !sizeMeters || !scale) {
    return ['Loading'];
  }
  return [getScaleTitle(scale), formatModelSize(model, units)];
}
