import {createTestPose} from './__fixtures__/testSurfaces';
import {createPhotoCamera, projectToPhoto} from './photoCamera';

const CAMERA = createPhotoCamera({
  pose: createTestPose([0, 0, 2], [0, 0, 0]),
  projection: {left: -0.25, right: 0.25, top: 0.5, bottom: -0.5},
});

test('projects a point to fractions from the top left', () => {
  expect(projectToPhoto(CAMERA, [0.25, 0.5, 0])).toEqual([0.75, 0.25]);
});

test.each([
  ['beside the photo', [0.6, 0, 0]],
  ['behind the camera', [0, 0, 4]],
])('a point %s has no projection', (_name, worldPoint) => {
  expect(projectToPhoto(CAMERA, worldPoint)).toBeNull();
});
