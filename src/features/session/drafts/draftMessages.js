import {
  placementSchema,
  viewStateSchema,
} from 'dryfit-functions/shared/layoutSchema';
import {mapValues, omit, pickBy} from 'es-toolkit';
import {z} from 'zod';

import {carriesModel} from '../channels/carriesModel';

/** The host writes its drafts at most once in this time. */
export const DRAFT_INTERVAL_MS = 125;

const draftsSchema = z.record(
  z.string(),
  z
    .object({
      ...placementSchema.shape,
      ...viewStateSchema.shape,
      quaternion: z.array(z.number()).length(4),
    })
    .partial(),
);

/** Returns the message for those of `scene.getDrafts()` that `channel` carries. */
export function createDraftMessage(draftsByModelId, channel) {
  const drafts = pickBy(draftsByModelId, (_draft, modelId) =>
    carriesModel(channel, modelId),
  );
  // The parent can be a model of another channel.
  const sharedDrafts = mapValues(drafts, draft =>
    omit(draft, ['parentModelId', 'mountPoint']),
  );
  return {json: JSON.stringify(sharedDrafts)};
}

/** Returns the drafts of a message by model id. Throws if it is invalid. */
export function parseDraftMessage({json}) {
  return draftsSchema.parse(JSON.parse(json));
}
