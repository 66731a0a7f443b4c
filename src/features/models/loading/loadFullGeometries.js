/**
 * Resolves with a `[drawnGeometry, fullGeometry]` entry for each of `partIndices`, and
 * downloads only what the phone lacks. Unlike `requestFullDetail` it draws nothing, so
 * the triangle budget does not limit it, and it also fetches a missing shape signature.
 */
export function loadFullGeometries({modelId, partIndices}) {
  return async (_dispatch, _getState, {modelRegistry}) => {
    const {batchedModel, content, manifest} = modelRegistry.getAssets(modelId);
    const fullGeometries = await content.download.loadFullDetail(
      partIndices.map(partIndex => manifest.geometryIndices[partIndex]),
    );
    return partIndices.map((partIndex, index) => [
      batchedModel.getPartGeometry(partIndex),
      fullGeometries[index],
    ]);
  };
}
