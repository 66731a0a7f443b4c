import * as fc from 'fast-check';
import {
  BoxGeometry,
  CylinderGeometry,
  Euler,
  Matrix4,
  Path,
  PlaneGeometry,
  Shape,
  ShapeGeometry,
  Vector3,
} from 'three';
import {mergeGeometries} from 'three/addons/utils/BufferGeometryUtils.js';
import {findShapeMotion} from '../shared/findShapeMotion.js';
import {buildPartMesh} from './buildPartMesh.js';
import {simplifyPart} from './simplifyPart.js';
import {createFace, createSphereMesh} from './__fixtures__/testGeometry.js';

const HOLES = [
  {x: 0.2, y: 0.1, diameter: 0.003},
  {x: 0.7, y: 0.45, diameter: 0.02},
];

const angles = fc.integer({min: -314, max: 314}).map(value => value / 100);
const motions = fc
  .tuple(angles, angles, angles)
  .map(([x, y, z]) =>
    new Matrix4()
      .makeRotationFromEuler(new Euler(x, y, z))
      .setPosition(z, x, y),
  );

function computeSignature(geometry) {
  return buildPartMesh([createFace(geometry)]).shapeSignature;
}

/** A plate of 1,000 x 600 x 10 mm whose faces have their own vertices. */
function computePlateSignature({
  holes = HOLES,
  motion = new Matrix4(),
  segmentCount = 58,
} = {}) {
  const shape = new Shape().lineTo(1, 0).lineTo(1, 0.6).lineTo(0, 0.6);
  shape.holes = holes.map(({x, y, diameter}) =>
    new Path().absarc(x, y, diameter / 2, 0, 2 * Math.PI),
  );
  const sides = new BoxGeometry(1, 0.6, 0.01).translate(0.5, 0.3, 0);
  const faces = [
    sides.setIndex([...sides.index.array.slice(0, 24)]),
    ...[-0.005, 0.005].map(z =>
      new ShapeGeometry(shape, segmentCount / 2).translate(0, 0, z),
    ),
    ...holes.map(({x, y, diameter}) =>
      new CylinderGeometry(
        diameter / 2,
        diameter / 2,
        0.01,
        segmentCount,
        1,
        true,
      )
        .rotateX(Math.PI / 2)
        .translate(x, y, 0),
    ),
  ];
  return computeSignature(mergeGeometries(faces).applyMatrix4(motion));
}

function approximateValues(values, digitCount) {
  return values.map(value => expect.closeTo(value, digitCount));
}

describe('shapeSignature', () => {
  test('has the area, volume and centroid of a box', () => {
    expect(
      computeSignature(new BoxGeometry(1, 2, 3).translate(10, 20, 30)),
    ).toMatchObject({
      areaSquareMeters: expect.closeTo(22, 9),
      volumeCubicMeters: expect.closeTo(6, 9),
      centroid: approximateValues([10, 20, 30], 9),
    });
  });

  test('has the second moments of a rotated rectangle', () => {
    const {principalMoments} = computeSignature(
      new PlaneGeometry(6, 3).rotateZ(0.4).rotateX(1),
    );
    expect(principalMoments).toEqual(
      approximateValues([36 / 12, 9 / 12, 0], 5),
    );
  });

  test('has no volume for an open surface', () => {
    const tube = new CylinderGeometry(1, 1, 1, 24, 1, true);
    expect(computeSignature(tube).volumeCubicMeters).toBe(0);
  });

  test('is that of the export at a reduced detail level', () => {
    expect(simplifyPart(createSphereMesh(), 9).shapeSignature).toEqual(
      createSphereMesh().shapeSignature,
    );
  });
});

describe('findShapeMotion', () => {
  test.each([
    ['grows', {diameter: 0.0035}],
    ['moves along x', {x: 0.2005}],
    ['moves around the centroid', {x: 0.20028, y: 0.09958}],
  ])(
    'returns null when a 3 mm hole in a 1 m plate %s by 0.5 mm',
    (_, change) => {
      const holes = [{...HOLES[0], ...change}, HOLES[1]];
      expect(
        findShapeMotion(
          computePlateSignature(),
          computePlateSignature({holes}),
        ),
      ).toBeNull();
    },
  );

  test('recovers the motion of a plate that is tessellated anew', () => {
    const previous = computePlateSignature();
    fc.assert(
      fc.property(motions, motion => {
        const next = computePlateSignature({motion, segmentCount: 66});
        expect(findShapeMotion(previous, next).elements).toEqual(
          approximateValues(motion.elements, 3),
        );
      }),
      {seed: 1, numRuns: 20},
    );
  });

  test('recovers the axis of a rotated shaft', () => {
    const createShaft = () => new CylinderGeometry(0.004, 0.005, 0.1, 58);
    const previous = computeSignature(createShaft());
    const getTip = motion => new Vector3(0, 0.05, 0).applyMatrix4(motion);
    fc.assert(
      fc.property(motions, motion => {
        const next = computeSignature(createShaft().applyMatrix4(motion));
        expect(
          getTip(findShapeMotion(previous, next)).distanceTo(getTip(motion)),
        ).toBeLessThan(0.00005);
      }),
      {seed: 1, numRuns: 20},
    );
  });

  test('returns a translation for a moved cube', () => {
    const createCube = () => new BoxGeometry(0.1, 0.1, 0.1);
    const motion = findShapeMotion(
      computeSignature(createCube()),
      computeSignature(createCube().translate(0.02, 0, 0)),
    );
    expect(motion.elements).toEqual(
      approximateValues(new Matrix4().makeTranslation(0.02, 0, 0).elements, 6),
    );
  });
});

test('measures a tilted block along its principal axes', () => {
  const block = new BoxGeometry(0.3, 0.2, 0.1).rotateX(0.4).rotateZ(1);

  const {principalRanges} = computeSignature(block);

  expect(
    [0, 2, 4].map(index => principalRanges[index + 1] - principalRanges[index]),
  ).toEqual([0.3, 0.2, 0.1].map(meters => expect.closeTo(meters, 6)));
});
