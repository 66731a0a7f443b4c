import {isSamePlacement} from '../../../engine/pins';
import {
  findParentEntry,
  isInMountCycle,
  moveWithParent,
} from '../../../engine/placement';
import {findEntry, isPlaced} from './savedSpaces';

/**
 * Puts each mounted model of the merged `entries` on its parent's merged placement.
 *
 * @param {function(LayoutEntry): Space} options.getSource The space that an entry's placement came from.
 * @param {Space} options.localSpace Its placements stay whole if the merge closes a cycle.
 */
export function mergeMounts(entries, {getSource, localSpace}) {
  const getLocalEntry = ({id}) => findEntry(localSpace, id);

  function getMountedPlacement(entry) {
    const parent = findParentEntry(entries, entry);
    const sourceParent = findParentEntry(getSource(entry).models, entry);
    if (!parent || !sourceParent) {
      return entry.placement;
    }
    const placement = moveWithParent(
      entry.placement,
      sourceParent.placement,
      getMountedPlacement(parent),
    );
    // A rounding error would make the echo of an upload a new layout.
    const local = getLocalEntry(entry);
    return isPlaced(local) && isSamePlacement(local.placement, placement)
      ? local.placement
      : placement;
  }

  const hasCycle = entries.some(entry => isInMountCycle(entries, entry));
  return entries.map(entry => ({
    ...entry,
    placement: hasCycle
      ? getLocalEntry(entry).placement
      : getMountedPlacement(entry),
  }));
}
