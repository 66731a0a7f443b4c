import {carriesModel} from '../channels/carriesModel';
import {NO_POINTER} from './readPoseSample';

/**
 * Returns the `{channel, poseMessage}` writes for a PoseMessage. The common channel
 * always gets one, but a pointer goes only to the channel of its model.
 */
export function listPoseWrites(poseMessage, channels) {
  const {modelId} = poseMessage;
  return channels.flatMap(channel => {
    if (modelId !== null && carriesModel(channel, modelId)) {
      return {channel, poseMessage};
    }
    return channel.restrictedDocumentId
      ? []
      : {channel, poseMessage: {...poseMessage, ...NO_POINTER}};
  });
}
