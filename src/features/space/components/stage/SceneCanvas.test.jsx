import {act, screen} from '@testing-library/react-native';
import {GLView} from 'expo-gl';
import {PixelRatio, Platform, View} from 'react-native';

import {
  createTestScene,
  VIEWPORT,
} from '../../../../engine/scene/__fixtures__/testScene';
import {renderWithProviders} from '../../../../__fixtures__/testProviders';
import {createObservableValue} from '../../../models/__fixtures__/testStore';
import {SceneCanvas} from './SceneCanvas';

jest.mock('expo-gl', () => ({GLView: () => null}));
jest.useFakeTimers();
// three warns that the Clock of each React Three Fiber root is deprecated.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const GL_PARAMETERS = {
  VERSION: 'WebGL 2.0',
  SCISSOR_BOX: [0, 0, 0, 0],
  VIEWPORT: [0, 0, 0, 0],
};

/** A context whose constants are their own names and whose methods are mocks. */
function createGlMock() {
  const members = {
    getParameter: name => GL_PARAMETERS[name] ?? 4096,
    getExtension: () => null,
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getProgramParameter: (_program, name) => Number(name === 'LINK_STATUS'),
    getShaderPrecisionFormat: () => ({precision: 23}),
  };
  return new Proxy(members, {
    get(_members, name) {
      members[name] ??= /^[A-Z]/.test(String(name))
        ? name
        : jest.fn(() => ({}));
      return members[name];
    },
  });
}

async function drawFrames(applyChange) {
  await act(async () => applyChange());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Mounts React Three Fiber's native canvas, and draws until the scene is idle. */
async function renderCanvas() {
  const {scene} = await createTestScene();
  const gl = createGlMock();
  const foreground = createObservableValue(true);
  const services = {
    appState: {
      isForeground: foreground.getValue,
      subscribe: foreground.subscribe,
    },
    graphics: {saveSnapshot: () => new Promise(() => {})},
  };
  renderWithProviders(<SceneCanvas scene={scene} />, {services});
  const view = screen
    .UNSAFE_getAllByType(View)
    .find(({props}) => props.onLayout);
  await drawFrames(() =>
    view.props.onLayout({nativeEvent: {layout: {x: 0, y: 0, ...VIEWPORT}}}),
  );
  await createContext(gl);
  return {scene, gl, foreground};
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

test('waits for queued frames only on Android', async () => {
  const {scene, gl} = await renderCanvas();
  gl.flushEXP.mockClear();
  await drawFrames(() => scene.requestFrame());
  expect(gl.flushEXP).toHaveBeenCalledTimes(
    Platform.select({android: 1, ios: 0}),
  );
});

test('presents no frame in the background', async () => {
  const {scene, gl, foreground} = await renderCanvas();
  await drawFrames(() => foreground.setValue(false));
  expect(await countPresentedFrames(gl, () => scene.requestFrame())).toBe(0);
});

test('redraws on returning to the foreground', async () => {
  const {gl, foreground} = await renderCanvas();
  await drawFrames(() => foreground.setValue(false));
  expect(
    await countPresentedFrames(gl, () => foreground.setValue(true)),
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
