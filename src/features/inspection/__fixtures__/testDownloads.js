import {act} from '@testing-library/react-native';
import {EventEmitter} from 'eventemitter3';
import {AppError} from '../../../errors';

/** A `network` service that is offline until `setOnline()`. */
export function createOfflineNetwork() {
  const events = new EventEmitter();
  let isOnline = false;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
    setOnline() {
      isOnline = true;
      return act(async () => events.emit('change'));
    },
  };
}

/** The `content` of ModelAssets whose full detail is `geometry`, for any part, while online. */
export function createContent(geometry, network) {
  async function loadFullDetail(geometryIndices) {
    if (!network.isOnline()) {
      throw new AppError('network/offline', 'The network is offline.');
    }
    return geometryIndices.map(() => geometry);
  }
  return {download: {loadFullDetail}};
}
