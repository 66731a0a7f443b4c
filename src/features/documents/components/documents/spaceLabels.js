import {uniq} from 'es-toolkit/array';

import {getModelLabel} from '../../../models';

/** The title of a space without a name, such as "Gear drive + Wall bracket". */
export function getDefaultTitle({models}) {
  return models.map(model => getModelLabel(model.elementRef)).join(' + ');
}

export function getSpaceTitle(space) {
  return space.name ?? getDefaultTitle(space);
}

export function listDocumentNames(models) {
  return uniq(models.map(model => model.elementRef.documentName));
}
