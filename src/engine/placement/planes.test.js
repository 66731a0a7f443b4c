import {Ray, Vector3} from 'three';

import {
  expectVectorCloseTo,
  FLOOR,
  WALL,
} from '../scene/__fixtures__/testScene';
import {createMarkedWall, raycastFloor, raycastPlanes} from './planes';

const EYE = new Vector3(0, 1.5, 2);

function createSquare(height, normal = [0, 1, 0]) {
  return {
    orientation: 'horizontal',
    center: [0, height, 0],
    normal,
    outline: [
      [-1, height, -1],
      [-1, height, 1],
      [1, height, 1],
      [1, height, -1],
    ],
  };
}

function aimRay(target) {
  return new Ray(EYE).lookAt(new Vector3(...target));
}

function markWall(start, end) {
  return createMarkedWall({
    id: 'marked',
    startPoint: new Vector3(...start),
    endPoint: new Vector3(...end),
    viewerPosition: EYE,
  });
}

describe('raycastPlanes', () => {
  test('hits the desk in front of the floor', () => {
    const hit = raycastPlanes(aimRay([0, 0.7, 0.5]), [
      FLOOR,
      createSquare(0.7),
    ]);
    expectVectorCloseTo(hit.point, [0, 0.7, 0.5]);
  });

  test('misses the desk outside its outline', () => {
    const hit = raycastPlanes(aimRay([3, 0, 0]), [FLOOR, createSquare(0.7)]);
    expectVectorCloseTo(hit.point, [3, 0, 0]);
  });

  test('hits a ceiling from below', () => {
    const ceiling = createSquare(2.5, [0, -1, 0]);
    const hit = raycastPlanes(aimRay([0, 2.5, 0]), [ceiling]);
    expectVectorCloseTo(hit.normal, [0, -1, 0]);
  });

  test('turns the normal of a wall towards the viewer', () => {
    const hit = raycastPlanes(aimRay([0, 1, -2]), [
      {...WALL, normal: [0, 0, -1]},
    ]);
    expectVectorCloseTo(hit.normal, [0, 0, 1]);
  });
});

test('raycastFloor extends the lowest plane beyond its outline', () => {
  const hit = raycastFloor(aimRay([4, 0, 0]), [
    createSquare(0.7),
    createSquare(0),
  ]);
  expectVectorCloseTo(hit.point, [4, 0, 0]);
});

test('raycastFloor does not extend a table', () => {
  const table = {...createSquare(0.7), kind: 'table'};
  expect(raycastFloor(aimRay([4, 0, 0]), [table])).toBeNull();
});

describe('createMarkedWall', () => {
  test('contains the vertical above the line between the two points', () => {
    const wall = markWall([-3, 0, 0], [-3, 0, 1]);
    const hit = raycastPlanes(aimRay([-3, 1.4, 0.5]), [wall]);
    expectVectorCloseTo(hit.point, [-3, 1.4, 0.5]);
  });

  test.each([1, -1])(
    'faces the viewer when the second point is at z = %d',
    z => {
      const {normal} = markWall([-3, 0, 0], [-3, 0, z]);
      expectVectorCloseTo(new Vector3(...normal), [1, 0, 0]);
    },
  );

  test('rejects points 5 cm apart', () => {
    expect(markWall([0, 0, 0], [0.05, 0, 0])).toBeNull();
  });
});
