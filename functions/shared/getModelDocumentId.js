/** A model id, from the app's `getModelKey`, starts with the id of its CAD document. */
export function getModelDocumentId(modelId) {
  return modelId.split(':')[0];
}
