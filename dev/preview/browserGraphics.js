import {graphics} from '../../src/services/device/graphics';
import {isAndroidContext, takeAndroidSnapshot} from './androidContext';

export const browserGraphics = {
  ...graphics,
  isSnapshotAlphaStraight: isAndroidContext,

  async saveSnapshot(gl, options) {
    // In a browser, expo-gl returns a Blob in place of a URI.
    const blob = isAndroidContext()
      ? await takeAndroidSnapshot(gl)
      : await graphics.saveSnapshot(gl, options);
    return URL.createObjectURL(blob);
  },
};
