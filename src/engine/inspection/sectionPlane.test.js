import {Box3, Matrix4, Plane, Vector3} from 'three';
import {
  createTestModel,
  createTubeGeometry,
  roundValues,
} from '../model/__fixtures__/testModels';
import {tapPart} from './__fixtures__/testTaps';
import {
  createAxialSection,
  createSection,
  getSectionPlane,
} from './sectionPlane';

const BOUNDS = new Box3(new Vector3(0, 10, 0), new Vector3(1, 20, 1));

function listKeptCoordinates(section, coordinates) {
  const plane = getSectionPlane({axis: 'y', ...section}, BOUNDS);
  return coordinates.filter(
    y => plane.distanceToPoint(new Vector3(0, y, 0)) > 0,
  );
}

test('keeps what lies below the position', () => {
  expect(
    listKeptCoordinates({position: 0.3, isFlipped: false}, [12.9, 13.1]),
  ).toEqual([12.9]);
});

test('keeps the other side when flipped', () => {
  expect(
    listKeptCoordinates({position: 0.3, isFlipped: true}, [12.9, 13.1]),
  ).toEqual([13.1]);
});

test('keeps the outer face at the end of its travel', () => {
  expect(listKeptCoordinates({position: 1, isFlipped: false}, [20])).toEqual([
    20,
  ]);
});

test.each([-5, 5])('removes the side of a camera at x = %d', x => {
  const cameraPoint = new Vector3(x, 0, 0);

  const section = createSection(
    new Plane(new Vector3(-1, 0, 0), 2),
    cameraPoint,
  );

  expect(getSectionPlane(section).distanceToPoint(cameraPoint)).toBe(
    -Math.abs(x - 2),
  );
});

test('contains the axis of an oblique hole in a moved part', async () => {
  const direction = new Vector3(1, 2, 2).divideScalar(3);
  const model = await createTestModel([
    {
      geometry: createTubeGeometry({
        outerDiameter: 0.06,
        innerDiameter: 0.03,
        length: 0.01,
      }),
      matrix: new Matrix4().lookAt(
        direction,
        new Vector3(),
        new Vector3(0, 0, 1),
      ),
    },
  ]);
  model.setPartTransform(0, {
    translation: [0.2, 0.1, 0],
    rotation: [0, 0, 0, 1],
  });
  const hole = tapPart(model, [
    [0, 0, 5],
    [0, -3, 60],
  ]);

  const plane = getSectionPlane(
    createAxialSection(hole, model, new Vector3(3, 0, 0)),
  );

  const distances = [-0.05, 0.05].map(offset =>
    plane.distanceToPoint(
      new Vector3(0.2, 0.1, 0).addScaledVector(direction, offset),
    ),
  );
  expect(roundValues(distances)).toEqual([0, 0]);
});
