/** One flag for each part: 1 if it is at or below one of `nodeIds`. */
export function createPartFlags(partTree, nodeIds) {
  const flags = new Uint8Array(partTree.partCount);
  for (const partIndex of partTree.collectPartIndices(nodeIds)) {
    flags[partIndex] = 1;
  }
  return flags;
}

/** The fewest node ids that cover exactly the parts flagged 1. */
export function findCoveringNodeIds(partTree, flags) {
  const nodeIds = [];
  let coveredPartEnd = 0;
  let nextUnflaggedIndex = -1;
  for (const {id, partStart, partEnd} of partTree.getNodes()) {
    if (nextUnflaggedIndex < partStart) {
      const index = flags.indexOf(0, partStart);
      nextUnflaggedIndex = index === -1 ? flags.length : index;
    }
    if (partStart >= coveredPartEnd && partEnd <= nextUnflaggedIndex) {
      nodeIds.push(id);
      coveredPartEnd = partEnd;
    }
  }
  return nodeIds;
}
