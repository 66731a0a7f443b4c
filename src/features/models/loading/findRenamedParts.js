function listPartsMissingFrom({manifest, partTree}, otherAssets) {
  return Array.from({length: partTree.partCount}, (_, index) => ({
    id: partTree.getPartId(index),
    cadPartId: manifest.getSource(manifest.geometryIndices[index]).partId,
  })).filter(({id}) => otherAssets.partTree.getPartIndex(id) === -1);
}

/**
 * Maps old to new ids for the renamed parts of a Part Studio. Such a part's id
 * can derive from its name, while a rename keeps its CAD part id.
 */
export function findRenamedParts(previous, next) {
  const addedIdsByCadPartId = new Map(
    listPartsMissingFrom(next, previous).map(part => [part.cadPartId, part.id]),
  );
  return Object.fromEntries(
    listPartsMissingFrom(previous, next)
      .filter(part => addedIdsByCadPartId.has(part.cadPartId))
      .map(part => [part.id, addedIdsByCadPartId.get(part.cadPartId)]),
  );
}
