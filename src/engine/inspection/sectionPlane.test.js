import {Box3, Vector3} from 'three';
import {createTestModel} from '../model/__fixtures__/testModels';
import {createSection, getSectionPlane} from './sectionPlane';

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

test.each([-5, 5])(
  'starts by removing the side of a camera at x = %d',
  async x => {
    const model = await createTestModel();
    const cameraPoint = new Vector3(x, 0, 0);

    const plane = getSectionPlane(
      createSection('x', model, cameraPoint),
      model.restBounds,
    );

    expect(plane.distanceToPoint(cameraPoint)).toBeLessThan(0);
  },
);
