import {countBy} from 'es-toolkit';
import {DisjointSets} from '../../../shared/DisjointSets.js';

/**
 * Returns `getGroup(id)`, the `{key, size}` of the occurrences that `links` connect
 * to `id`. The group of `ownerId`, the assembly's own frame, is the largest.
 */
export function groupOccurrences(links, ownerId) {
  const ids = [...new Set([ownerId, ...links.flatMap(link => link.ids)])];
  const indicesById = new Map(ids.map((id, index) => [id, index]));
  const sets = new DisjointSets(ids.length);
  for (const link of links) {
    sets.mergeSets(...link.ids.map(id => indicesById.get(id)));
  }
  const getKey = id =>
    indicesById.has(id) ? sets.findRoot(indicesById.get(id)) : id;
  const sizes = {...countBy(ids, getKey), [getKey(ownerId)]: Infinity};
  return id => ({key: getKey(id), size: sizes[getKey(id)] ?? 1});
}
