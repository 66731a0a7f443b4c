/** What Compare uses of a model's assets. `partIds` are in the order of its parts. */
export function createTestAssets(batchedModel, partIds) {
  return {
    batchedModel,
    partTree: {
      prepareIds: () => [],
      getPartId: partIndex => partIds[partIndex],
      getPartIndex: partId => partIds.indexOf(partId),
    },
  };
}
