import {formatSize} from '../preferences';
import {getModelLabel} from './elementRefs';

/** The size of a model, which is a lower bound while parts are missing. */
export function formatModelSize({sizeMeters, missingPartCount}, units) {
  const size = formatSize(sizeMeters, units);
  return missingPartCount > 0 ? `≥\u00a0${size}` : size;
}

/** The title of a space without a name, such as "Gear drive + Wall bracket". */
export function getDefaultSpaceTitle({models}) {
  return models.map(model => getModelLabel(model.elementRef)).join(' + ');
}

export function getSpaceTitle(space) {
  return space.name ?? getDefaultSpaceTitle(space);
}
