import {GLView} from 'expo-gl';
import {Platform} from 'react-native';
import {TextureLoader} from 'three';

export const graphics = {
  /** On a phone, React Three Fiber makes TextureLoader pass `uri` to expo-gl. */
  async loadTexture(uri) {
    const texture = await new TextureLoader().loadAsync(uri);
    texture.flipY = false;
    return texture;
  },

  /** Android encodes the buffer's bytes as straight alpha, and iOS as premultiplied. */
  isSnapshotAlphaStraight: () => Platform.OS === 'android',

  async saveSnapshot(gl, options) {
    return (await GLView.takeSnapshotAsync(gl, options)).uri;
  },
};
