import {Euler, Quaternion, Vector2, Vector3} from 'three';

import {findNearestFaceName, projectCubeFaces} from './viewCube';

const ORIGIN = new Vector2();

/** The model-to-view rotation of a camera that has moved right and up from the front. */
function createQuaternion(azimuthRadians, elevationRadians) {
  return new Quaternion().setFromEuler(
    new Euler(elevationRadians - Math.PI / 2, 0, -azimuthRadians),
  );
}

// Each corner is the top right one of that view.
test.each([
  ['front', [1, -1, 1]],
  ['back', [-1, 1, 1]],
  ['right', [1, 1, 1]],
  ['left', [-1, -1, 1]],
  ['top', [1, 1, 1]],
  ['bottom', [1, -1, -1]],
])('the %s face has its top right corner at CAD %j', (viewName, corner) => {
  const quaternion = createQuaternion(0.5, 0.4);
  const face = projectCubeFaces(quaternion)[viewName];
  const expected = new Vector3(...corner)
    .divideScalar(2)
    .applyQuaternion(quaternion);

  const point = new Vector2(0.5, -0.5)
    .rotateAround(ORIGIN, face.spinRadians)
    .multiply({x: face.facing, y: 1})
    .rotateAround(ORIGIN, face.tiltRadians)
    .add(face);

  expect(point.distanceTo({x: expected.x, y: -expected.y})).toBeCloseTo(0, 9);
});

test('a face that is nearly edge-on takes no tap', () => {
  const faces = projectCubeFaces(createQuaternion(0.1, 0));
  expect(findNearestFaceName(faces, {x: 0.4, y: 0})).toBe('front');
});
