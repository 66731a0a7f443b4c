import {PATH_SEPARATOR} from '../../../shared/NodeIdIndex.js';

// An occurrence's id is its path of instance ids, joined as in a node's id.
export const ROOT_OCCURRENCE_ID = '';

/** Returns the id of what the ids in `path` name below the occurrence `parentId`. */
export function joinIds(parentId, path) {
  return (parentId ? [parentId, ...path] : path).join(PATH_SEPARATOR);
}

/** Whether the occurrence `id` is `ancestorId` or lies below it. */
export function isWithin(id, ancestorId) {
  return id === ancestorId || id.startsWith(ancestorId + PATH_SEPARATOR);
}
