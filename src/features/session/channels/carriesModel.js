import {getModelDocumentId} from 'dryfit-functions/shared/getModelDocumentId';

/** Whether data about `modelId` belongs in a Channel. */
export function carriesModel(channel, modelId) {
  return channel.documentIds.includes(getModelDocumentId(modelId));
}
