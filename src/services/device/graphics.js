import {GLView} from 'expo-gl';
import {TextureLoader} from 'three';

export const graphics = {
  /** On a phone, React Three Fiber makes TextureLoader pass `uri` to expo-gl. */
  async loadTexture(uri) {
    const texture = await new TextureLoader().loadAsync(uri);
    texture.flipY = false;
    return texture;
  },

  async saveSnapshot(gl, options) {
    return (await GLView.takeSnapshotAsync(gl, options)).uri;
  },
};
