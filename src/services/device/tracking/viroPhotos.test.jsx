import {screen} from '@testing-library/react-native';
import {GLView} from 'expo-gl';
import {navigatorModule} from './__fixtures__/testViroNative';
import {createViroTracking} from './createViroTracking';
import {
  advanceTime,
  emitFrames,
  startTracking,
} from './__fixtures__/testViroTracking';

const mockDeleteDirectory = jest.fn();
const mockMoveFile = jest.fn();
jest.mock('expo-file-system', () => ({
  Paths: {cache: {uri: 'file:///cache'}},
  Directory: jest.fn((parent, name) => ({
    uri: `${parent.uri}/${name}`,
    create: jest.fn(),
    delete: () => mockDeleteDirectory(name),
  })),
  File: jest.fn((uriOrParent, name) => {
    const uri = name ? `${uriOrParent.uri}/${name}` : uriOrParent;
    return {uri, move: target => mockMoveFile(uri, target.uri)};
  }),
}));
jest.mock('expo-gl', () => ({GLView: {}}));

const PHOTO_URI = 'file:///cache/cameraPhotos/camera.jpg';
const TEMPORARY_DIRECTORY_NAMES = ['cameraPhotos', 'GLView'];
const REQUEST = {
  uri: PHOTO_URI,
  patchToPhotoMatrix: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  sizePixels: 6,
};

/** Every method is a mock that returns an object named after it. */
function createRecordingGl() {
  return new Proxy(
    {then: undefined},
    {
      get: (methods, name) =>
        name in methods
          ? methods[name]
          : (methods[name] = jest.fn(() => ({name}))),
    },
  );
}

function mockHeadlessContext() {
  const gl = createRecordingGl();
  Object.assign(GLView, {
    createContextAsync: async () => gl,
    destroyContextAsync: jest.fn(),
    takeSnapshotAsync: jest.fn(async () => ({uri: 'file:///cache/patch.jpeg'})),
  });
  return gl;
}

describe('capturePhoto', () => {
  test('returns a file URI with the pose and the projection', async () => {
    const tracking = await startTracking();
    await emitFrames(6);
    await expect(tracking.capturePhoto()).resolves.toEqual({
      uri: PHOTO_URI,
      pose: expect.objectContaining({position: [1, 0.2, 2]}),
      projection: expect.objectContaining({right: expect.closeTo(0.3, 3)}),
    });
  });

  test('does not save to the camera roll', async () => {
    await (await startTracking()).capturePhoto();
    const [, , saveToCameraRoll] = navigatorModule.takeScreenshot.mock.calls[0];
    expect(saveToCameraRoll).toBe(false);
  });

  test("rejects with Viro's error code", async () => {
    const tracking = await startTracking();
    navigatorModule.takeScreenshot.mockResolvedValue({
      success: false,
      errorCode: 3,
    });
    await expect(tracking.capturePhoto()).rejects.toThrow('errorCode 3');
  });

  test('times out', async () => {
    const tracking = await startTracking();
    navigatorModule.takeScreenshot.mockReturnValue(new Promise(() => {}));
    await Promise.all([
      expect(tracking.capturePhoto()).rejects.toThrow('did not settle'),
      advanceTime(5000),
    ]);
  });

  test('makes no native call after unmount', async () => {
    const tracking = await startTracking();
    screen.unmount();
    await expect(tracking.capturePhoto()).rejects.toThrow('mounted');
    expect(navigatorModule.takeScreenshot).not.toHaveBeenCalled();
  });

  test('deletes its files on unmount', async () => {
    await (await startTracking()).capturePhoto();
    mockDeleteDirectory.mockClear();
    screen.unmount();
    expect(mockDeleteDirectory.mock.calls.flat()).toEqual(
      TEMPORARY_DIRECTORY_NAMES,
    );
  });

  test("moves the photo out of Viro's directory", async () => {
    await (await startTracking()).capturePhoto();
    expect(mockMoveFile).toHaveBeenLastCalledWith(
      'file:///data/My%20Pictures/camera.jpg',
      PHOTO_URI,
    );
  });
});

test('deletes the photos of an earlier process at startup', () => {
  mockDeleteDirectory.mockClear();
  createViroTracking();
  expect(mockDeleteDirectory.mock.calls.flat()).toEqual(
    TEMPORARY_DIRECTORY_NAMES,
  );
});

describe('rectifyPhoto', () => {
  test('loads the photo as expo-gl needs, from localUri', async () => {
    const gl = mockHeadlessContext();
    await (await startTracking()).rectifyPhoto(REQUEST);
    expect(gl.texImage2D.mock.calls[0].at(-1)).toEqual({localUri: PHOTO_URI});
  });

  test('saves the framebuffer that it drew into', async () => {
    mockHeadlessContext();
    const {uri} = await (await startTracking()).rectifyPhoto(REQUEST);
    expect(GLView.takeSnapshotAsync.mock.calls[0][1].framebuffer).toEqual({
      name: 'createFramebuffer',
    });
    expect(uri).toBe('file:///cache/patch.jpeg');
  });

  test('destroys the context after a failure', async () => {
    mockHeadlessContext().getProgramParameter.mockReturnValue(false);
    await expect((await startTracking()).rectifyPhoto(REQUEST)).rejects.toThrow(
      'failed to link',
    );
    expect(GLView.destroyContextAsync).toHaveBeenCalledTimes(1);
  });
});
