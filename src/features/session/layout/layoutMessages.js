import {getModelDocumentId} from 'dryfit-functions/shared/getModelDocumentId';
import {difference, uniq} from 'es-toolkit';

import {carriesModel} from '../channels/carriesModel';

// A model id holds the values of its configuration.
function omitForeignParent(entry, channel) {
  const {parentModelId} = entry.placement;
  return parentModelId && !carriesModel(channel, parentModelId)
    ? {
        ...entry,
        placement: {...entry.placement, parentModelId: null, mountPoint: null},
      }
    : entry;
}

/**
 * Returns the part of a SharedLayout that `channel` carries. The common channel
 * also lists the documents of the other models, by id only.
 */
export function createLayoutMessage(
  {layout, hostEpoch, relocationCount},
  channel,
) {
  const models = layout.models
    .filter(({id}) => carriesModel(channel, id))
    .map(entry => omitForeignParent(entry, channel));
  const message = {...layout, models, hostEpoch, relocationCount};
  if (channel.restrictedDocumentId) {
    return message;
  }
  const documentIds = uniq(layout.models.map(({id}) => getModelDocumentId(id)));
  return {
    ...message,
    restrictedDocumentIds: difference(documentIds, channel.documentIds),
  };
}

/**
 * Inverts `createLayoutMessage` for one guest. `restrictedMessages` has a key for each
 * document that they can read. While its value is null, the `openEntries` of that
 * document stay, so that no model is unloaded when it changes its channel.
 */
export function mergeLayoutMessages({
  commonMessage,
  restrictedMessages,
  openEntries,
}) {
  const {restrictedDocumentIds = [], models} = commonMessage;
  const documentIds = restrictedDocumentIds.filter(documentId =>
    restrictedMessages.has(documentId),
  );
  const restrictedEntries = documentIds.flatMap(
    documentId =>
      restrictedMessages.get(documentId)?.models ??
      openEntries.filter(({id}) => getModelDocumentId(id) === documentId),
  );
  return {
    layout: {...commonMessage, models: [...models, ...restrictedEntries]},
    // Channels arrive one by one, so a count is valid only for the models beside it.
    getRelocationKey(modelId) {
      const documentId = getModelDocumentId(modelId);
      const message = documentIds.includes(documentId)
        ? restrictedMessages.get(documentId)
        : commonMessage;
      // Each hosting phone has a count of its own.
      return `${message?.hostEpoch}:${message?.relocationCount}`;
    },
  };
}
