import {uniq} from 'es-toolkit/array';

export function listDocumentNames(models) {
  return uniq(models.map(model => model.elementRef.documentName));
}
