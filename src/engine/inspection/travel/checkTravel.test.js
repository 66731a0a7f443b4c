import {
  createMate,
  createPivot,
  createRelation,
} from '../../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {createTubeGeometry} from '../../model/__fixtures__/testModels';
import {
  ARM,
  BLOCK,
  checkTestTravel,
  createSlide,
} from './__fixtures__/testTravel';

const createHinge = limits =>
  createPivot('Joint', ['Arm', 'Base'], [0, 0], {limits});
const createStop = (x, id = 'Stop') => ({
  id,
  size: [0.02, 0.1, 0.1],
  position: [x, 0, 0],
});
const createTube = (id, innerDiameter, outerDiameter) => ({
  id,
  geometry: createTubeGeometry({innerDiameter, outerDiameter, length: 0.02}),
});

/** A plate whose lower face is at `y`. */
const createRoof = y => ({
  id: 'Roof',
  size: [0.6, 0.02, 0.1],
  position: [0, y + 0.01, 0],
});
// The arm's corner is at a height of 100 sin a + 5 cos a, which is 50 at 27.1°.
const ROOF = createRoof(0.05);

describe('contacts', () => {
  test('finds the first in each direction, the nearer first', async () => {
    const result = await checkTestTravel(
      [
        BLOCK,
        createStop(0.27),
        createStop(0.4, 'Far'),
        createStop(-0.13, 'Rear'),
      ],
      [createSlide([-0.5, 0.5])],
    );

    expect(result.contactValues).toEqual([-100, 240]);
    expect(result.contacts[1].subjects).toEqual([
      {modelId: 'model', partIndex: 1},
      {modelId: 'model', partIndex: 2},
    ]);
  });

  test('starts from the present position', async () => {
    const {contactValues} = await checkTestTravel(
      [BLOCK, createStop(0.1), createStop(0.4, 'Far')],
      [createSlide([0, 0.5])],
      {startValue: 0.2},
    );

    expect(contactValues).toEqual([130, 370]);
  });

  test('moves away from a contact that it starts in', async () => {
    const {contactValues} = await checkTestTravel(
      [BLOCK, createStop(0.27), createStop(-0.13, 'Rear')],
      [createSlide([-0.5, 0.5])],
      {startValue: 0.24},
    );

    expect(contactValues).toEqual([240, -100]);
  });

  test('does not step a 0.1 mm blade over a 0.1 mm foil in 5 m', async () => {
    const size = [0.0001, 0.04, 0.04];
    const {contactValues} = await checkTestTravel(
      [
        {...BLOCK, size},
        {id: 'Foil', size, position: [3.2172, 0, 0]},
      ],
      [createSlide([0, 5])],
    );

    expect(contactValues).toEqual([3217.1]);
  });

  test('turns a joint without limits both ways', async () => {
    const result = await checkTestTravel([ARM, ROOF], [createHinge()]);

    expect(result.contactValues).toEqual([27.1, -207.1]);
    expect(result.range.isEndless).toBe(true);
  });

  test('finds a corner that grazes a plate by 0.1 mm', async () => {
    // The corner's radius is 100.12 mm.
    const {contacts} = await checkTestTravel(
      [ARM, createRoof(0.10002)],
      [createHinge()],
    );

    expect(contacts).toHaveLength(2);
  });

  test('turns a pinion until its slower wheel has made a turn', async () => {
    const {contactValues} = await checkTestTravel(
      [ARM, ROOF, {...BLOCK, position: [0, -0.3, 0]}],
      [
        createPivot('Wheel', ['Arm', 'Base']),
        createPivot('Joint', ['Block', 'Base'], [0, -0.3]),
        createRelation('GEAR', ['Wheel', 'Joint'], {relationRatio: 3}),
      ],
    );

    expect(contactValues.map(Math.round)).toEqual([-81, 621]);
  });

  test.each([
    ['rotationZ', [27.1, -207.1]],
    ['translationZ', [-185]],
  ])('sweeps only %s of a cylindrical mate', async (axisName, expected) => {
    const plate = {id: 'Plate', size: [0.3, 0.3, 0.02], position: [0, 0, -0.2]};
    const limits = {limitZMin: -0.3, limitZMax: 0.3};
    const {contactValues} = await checkTestTravel(
      [ARM, ROOF, plate],
      [createMate('Joint', 'CYLINDRICAL', ['Arm', 'Base'], {limits})],
      {axisName},
    );

    expect(contactValues).toEqual(expected);
  });
});

describe('a crank of 30 mm with a rod of 50 mm', () => {
  const size = [0.004, 0.004, 0.004];
  const parts = [
    {id: 'Crank', size, position: [0, 0.015, 0.2]},
    {id: 'Rod', size, position: [0.02, 0.015, 0.4]},
    {...BLOCK, position: [0.04, 0, 0]},
  ];
  const createMates = (crankName, slideName) => [
    createPivot(crankName, ['Crank', 'Base']),
    createPivot('Crank pin', ['Rod', 'Crank'], [0, 0.03]),
    createPivot('Wrist pin', ['Rod', 'Block'], [0.04, 0]),
    createMate(slideName, 'SLIDER', ['Block', 'Base'], {
      origin: [0.04, 0, 0],
      zAxis: [1, 0, 0],
    }),
  ];

  test('drives its piston into a stop', async () => {
    // With the pin at 70 mm, the law of cosines puts the crank 38.2° from X. It rests at 90°.
    const {contacts} = await checkTestTravel(
      [...parts, createStop(0.1)],
      createMates('Joint', 'Slide'),
    );

    const angle = Math.acos((30 ** 2 + 70 ** 2 - 50 ** 2) / (2 * 30 * 70));
    expect(contacts.map(({value}) => value)).toEqual([
      expect.closeTo(angle - Math.PI / 2, 2),
      expect.closeTo((3 * Math.PI) / 2 - angle, 2),
    ]);
  });

  test('has its smallest gap at dead centre', async () => {
    const result = await checkTestTravel(
      [...parts, createStop(0.113)],
      createMates('Joint', 'Slide'),
    );

    expect(result.gapsMm).toEqual([3]);
    // Within 1° of it, the piston moves by under 0.01 mm.
    expect(Math.abs(result.gapValues[0] - 270)).toBeLessThan(1);
  });

  test('sweeps the piston between its dead centres', async () => {
    const {range, gapsMm} = await checkTestTravel(
      [...parts, createStop(0.113)],
      createMates('Crank', 'Joint'),
    );

    expect(range).toEqual({
      min: expect.closeTo(-0.02, 4),
      max: expect.closeTo(0.04, 4),
      isEndless: false,
    });
    expect(gapsMm).toEqual([3]);
  });
});

describe('smallest gap', () => {
  test('lies at the limit before a stop', async () => {
    const result = await checkTestTravel(
      [BLOCK, createStop(0.27)],
      [createSlide([0, 0.2])],
    );

    expect(result).toMatchObject({
      contacts: [],
      gapsMm: [40],
      gapValues: [200],
    });
  });

  test('lies between two samples, where a corner passes a plate', async () => {
    const limits = {limitAxialZMin: 0, limitAxialZMax: 1.55};
    const result = await checkTestTravel(
      [ARM, createRoof(0.11)],
      [createHinge(limits)],
    );

    // The corner is at hypot(100, 5) mm, and atan(5 / 100) ahead of the arm.
    expect(result.gapsMm).toEqual([9.9]);
    expect(result.gapValues[0]).toBeCloseTo(87.1, 0);
  });

  test('is at a thin pin, after wider parts that are almost as near', async () => {
    // The upper face of the blade is at 20 mm.
    const createPartAbove = (x, width, gap) => ({
      id: `Part at ${x}`,
      size: [width, 0.02, 0.04],
      position: [x, 0.03 + gap, 0],
    });
    const plates = [0.0035, 0.003, 0.0025, 0.002].map((gap, index) =>
      createPartAbove(0.07 * (index + 1), 0.05, gap),
    );

    const result = await checkTestTravel(
      [
        {...BLOCK, size: [0.001, 0.04, 0.04]},
        ...plates,
        createPartAbove(0.4, 0.001, 0.0005),
      ],
      [createSlide([0, 0.48])],
    );

    expect(result.gapsMm).toEqual([0.5]);
  });

  test('is in the start pose if it never changes', async () => {
    const result = await checkTestTravel(
      [BLOCK, ROOF],
      [createSlide([0, 0.2])],
      {startValue: 0.05},
    );

    expect(result).toMatchObject({gapsMm: [30], gapValues: [50]});
  });

  test('is the running clearance of a shaft in its bore', async () => {
    const result = await checkTestTravel(
      [createTube('Arm', 0.004, 0.01), createTube('Bore', 0.011, 0.02)],
      [createHinge()],
    );

    expect(result).toMatchObject({contacts: [], gapsMm: [0.5]});
  });
});

describe('parts that touch at rest', () => {
  const runner = {id: 'Runner', size: [1, 0.02, 0.1], position: [0, -0.03, 0]};

  test.each([
    ['a runner under it', runner],
    ['a pin inside it', {id: 'Pin', size: [0.01, 0.01, 0.01]}],
  ])('leaves out %s, but not a later stop', async (_title, part) => {
    const {contactValues} = await checkTestTravel(
      [BLOCK, part, createStop(0.27)],
      [createSlide([0, 0.5])],
    );

    expect(contactValues).toEqual([240]);
  });

  test('leaves out the stop that an open drawer closes against', async () => {
    const {contacts} = await checkTestTravel(
      [BLOCK, createStop(-0.03)],
      [createSlide([0, 0.5])],
      {startValue: 0.2},
    );

    expect(contacts).toEqual([]);
  });
});

test('reports progress that rises to 1', async () => {
  const fractions = [];

  await checkTestTravel([BLOCK], [createSlide([0, 0.2])], {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
