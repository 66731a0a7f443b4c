import {Canvas} from '@react-three/fiber/native';
import {act, screen} from '@testing-library/react-native';
import {GLView} from 'expo-gl';
import {readFileSync} from 'node:fs';
import {PixelRatio, Platform, View} from 'react-native';
import {Plane} from 'three';

import {
  createTestScene,
  VIEWPORT,
} from '../../../../engine/scene/__fixtures__/testScene';
import {graphics} from '../../../../services/device/graphics';
import {renderWithProviders} from '../../../../__fixtures__/testProviders';
import {createObservableValue} from '../../../models/__fixtures__/testStore';
import {SceneCanvas} from './SceneCanvas';

jest.mock('expo-gl', () => ({GLView: () => null}));
jest.useFakeTimers();
// three warns that the Clock of each React Three Fiber root is deprecated.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const GL_BOOL = 0x8b56;
const GL_PARAMETERS = {
  VERSION: 'WebGL 2.0',
  // GLView.swift multisamples, and GLContext.java requests no samples.
  SAMPLES: Platform.select({ios: 4, android: 0}),
  SCISSOR_BOX: [0, 0, 0, 0],
  VIEWPORT: [0, 0, 0, 0],
};

/** Returns the names that one of expo-gl's definition files declares. */
function readGlNames(fileName) {
  const source = readFileSync(
    `node_modules/expo-gl/common/${fileName}`,
    'utf8',
  );
  return Array.from(source.matchAll(/^\w+\((\w+)\)/gm), ([, name]) => name);
}

/** A context whose constants are their own names and whose methods are mocks. */
function createGlMock() {
  return {
    ...Object.fromEntries([
      ...readGlNames('EXWebGLConstants.def').map(name => [name, name]),
      ...readGlNames('EXWebGLMethods.def').map(name => [
        name,
        jest.fn(() => ({})),
      ]),
    ]),
    getContextAttributes: () => ({alpha: true}),
    getParameter: name => GL_PARAMETERS[name] ?? 4096,
    getExtension: () => null,
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getProgramParameter: (_program, name) =>
      Number(['LINK_STATUS', 'ACTIVE_UNIFORMS'].includes(name)),
    getActiveUniform: () => ({name: 'isStraightAlpha', type: GL_BOOL}),
    getUniformLocation: (_program, name) => name,
    getShaderPrecisionFormat: () => ({precision: 23}),
  };
}

async function drawFrames(applyChange) {
  await act(async () => applyChange());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function mountCanvas({isActive}) {
  const {scene} = await createTestScene();
  const activeState = createObservableValue(isActive);
  const services = {
    appState: {
      isActive: activeState.getValue,
      subscribeToActive: activeState.subscribe,
    },
    graphics: {...graphics, saveSnapshot: () => new Promise(() => {})},
  };
  renderWithProviders(<SceneCanvas scene={scene} />, {services});
  return {scene, activeState};
}

/** Mounts React Three Fiber's native canvas, and draws until the scene is idle. */
async function renderCanvas() {
  const {scene, activeState} = await mountCanvas({isActive: true});
  const gl = createGlMock();
  const view = screen
    .UNSAFE_getAllByType(View)
    .find(({props}) => props.onLayout);
  await drawFrames(() =>
    view.props.onLayout({nativeEvent: {layout: {x: 0, y: 0, ...VIEWPORT}}}),
  );
  await createContext(gl);
  return {scene, gl, activeState};
}

function createContext(gl) {
  return drawFrames(() =>
    screen.UNSAFE_getByType(GLView).props.onContextCreate(gl),
  );
}

async function countPresentedFrames(gl, applyChange) {
  gl.endFrameEXP.mockClear();
  await drawFrames(applyChange);
  return gl.endFrameEXP.mock.calls.length;
}

test('clears to transparent', async () => {
  const {gl} = await renderCanvas();
  expect(gl.clearColor).toHaveBeenLastCalledWith(0, 0, 0, 0);
});

test('draws at the resolution of the screen', async () => {
  const {gl} = await renderCanvas();
  expect(gl.viewport).toHaveBeenLastCalledWith(
    0,
    0,
    VIEWPORT.width * PixelRatio.get(),
    VIEWPORT.height * PixelRatio.get(),
  );
});

test('presents one frame for one request', async () => {
  const {scene, gl} = await renderCanvas();
  expect(await countPresentedFrames(gl, () => scene.requestFrame())).toBe(1);
});

test('presents one frame for a queue of poses, before any timer runs', async () => {
  const {scene, gl} = await renderCanvas();
  const {trackedCamera} = scene.cameraRig;
  gl.endFrameEXP.mockClear();
  scene.setTracking({trackedCamera, isTrackingLost: false});
  scene.setTracking({trackedCamera, isTrackingLost: false});
  jest.runAllTicks();
  expect(gl.endFrameEXP).toHaveBeenCalledTimes(1);
});

test('links no model shader for a section or a wall after the surface scan', async () => {
  const {scene, gl} = await renderCanvas();
  const {storedOrigin} = scene.spaceRoot;
  scene.setOrigin(null);
  const poseTimer = setInterval(() => scene.requestPoseFrame(), 33);
  await jest.advanceTimersByTimeAsync(2000);
  clearInterval(poseTimer);
  gl.shaderSource.mockClear();
  await drawFrames(() => scene.setOrigin(storedOrigin));
  const model = scene.getBatchedModel('model');
  await drawFrames(() => model.setSectionPlane(new Plane()));
  await drawFrames(() => model.setWallPlanes([new Plane()]));
  expect(gl.shaderSource).not.toHaveBeenCalledWith(
    expect.anything(),
    expect.stringContaining('partRecords'),
  );
});

test('waits for queued frames only on Android', async () => {
  const {scene, gl} = await renderCanvas();
  gl.flushEXP.mockClear();
  await drawFrames(() => scene.requestFrame());
  expect(gl.flushEXP).toHaveBeenCalledTimes(
    Platform.select({android: 1, ios: 0}),
  );
});

test('presents no frame while the app is inactive', async () => {
  const {scene, gl, activeState} = await renderCanvas();
  await drawFrames(() => activeState.setValue(false));
  expect(await countPresentedFrames(gl, () => scene.requestFrame())).toBe(0);
});

test('redraws when the app becomes active', async () => {
  const {gl, activeState} = await renderCanvas();
  await drawFrames(() => activeState.setValue(false));
  expect(
    await countPresentedFrames(gl, () => activeState.setValue(true)),
  ).toBeGreaterThan(0);
});

test('presents no frame while a snapshot reads the back buffer', async () => {
  const {scene, gl} = await renderCanvas();
  const frameCount = await countPresentedFrames(gl, () => {
    scene.captureImage();
    scene.requestFrame();
  });
  expect(frameCount).toBe(0);
});

test('creates no GL view until the app is active', async () => {
  const {activeState} = await mountCanvas({isActive: false});
  expect(screen.UNSAFE_queryByType(Canvas)).toBeNull();
  await drawFrames(() => activeState.setValue(true));
  expect(screen.UNSAFE_queryByType(Canvas)).not.toBeNull();
});

test('allocates 24 depth bits only for a context without samples', async () => {
  const {gl} = await renderCanvas();
  const formats = gl.renderbufferStorage.mock.calls.map(([, format]) => format);
  expect(formats).toEqual(
    Platform.select({android: ['DEPTH24_STENCIL8'], ios: []}),
  );
});

test('draws edges 0.6 pt wide with and without a render target', async () => {
  const {gl} = await renderCanvas();
  expect(gl.lineWidth).toHaveBeenLastCalledWith(0.6 * PixelRatio.get());
});

test('divides a snapshot by alpha only on Android', async () => {
  const {scene, gl} = await renderCanvas();
  gl.uniform1i.mockClear();
  scene.captureImage();
  expect(gl.uniform1i.mock.calls).toEqual(
    Platform.select({android: [['isStraightAlpha', true]], ios: []}),
  );
});

test('draws in a recreated context', async () => {
  const {scene} = await renderCanvas();
  const gl = createGlMock();
  await createContext(gl);
  expect(await countPresentedFrames(gl, () => scene.requestFrame())).toBe(1);
});

test('detaches from the scene on unmount', async () => {
  const {scene} = await renderCanvas();
  await drawFrames(() => screen.unmount());
  expect(scene.canvas).toBeNull();
});
