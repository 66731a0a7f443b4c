import {NativeModules} from 'react-native';
import {PerspectiveCamera, Vector3} from 'three';

// Stands in for Viro's native half, so that tests run its real JavaScript.
// Import it before Viro, which reads NativeModules as it loads.
const NEAR_METERS = 0.01;
const FAR_METERS = 50;

export const nativeCamera = new PerspectiveCamera();
const viewport = {widthPixels: 0, heightPixels: 0};

export function setNativeView({
  widthPixels,
  heightPixels,
  frustum: {left, right, top, bottom},
}) {
  Object.assign(viewport, {widthPixels, heightPixels});
  const nearEdges = [left, right, top, bottom].map(edge => edge * NEAR_METERS);
  nativeCamera.projectionMatrixInverse
    .makePerspective(...nearEdges, NEAR_METERS, FAR_METERS)
    .invert();
}

/** As Viro's VROProjector: pixels from the top left, and 32-bit results. */
async function unprojectPoint(_viewTag, [x, y, depth]) {
  nativeCamera.updateMatrixWorld();
  const point = new Vector3(
    (2 * x) / viewport.widthPixels - 1,
    1 - (2 * y) / viewport.heightPixels,
    2 * depth - 1,
  );
  return {position: point.unproject(nativeCamera).toArray().map(Math.fround)};
}

export const navigatorModule = {};
export const targetsModule = {};
export const iosUtilsModule = {};

export function resetViroNative() {
  nativeCamera.position.set(1, 0.2, 2);
  nativeCamera.lookAt(0, -1, 0);
  Object.assign(navigatorModule, {
    cleanup: jest.fn(),
    isARSupportedOnDevice: jest.fn(),
    takeScreenshot: jest.fn(async () => ({
      success: true,
      url: '/data/My Pictures/camera.jpg',
      errorCode: -1,
    })),
    unproject: jest.fn(unprojectPoint),
  });
  Object.assign(targetsModule, {
    createTargets: jest.fn(),
    deleteTarget: jest.fn(),
  });
  Object.assign(iosUtilsModule, {isARSupported: jest.fn()});
}

Object.assign(NativeModules, {
  VRTARSceneNavigatorModule: navigatorModule,
  VRTARTrackingTargetsModule: targetsModule,
  VRTARUtils: iosUtilsModule,
  VRTMaterialManager: {setJSMaterials: jest.fn()},
});
