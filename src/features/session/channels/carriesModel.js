/** A model key starts with the id of its CAD document. */
export const getDocumentId = modelId => modelId.split(':')[0];

/** Whether data about `modelId` belongs in a Channel. */
export function carriesModel(channel, modelId) {
  return channel.documentIds.includes(getDocumentId(modelId));
}
