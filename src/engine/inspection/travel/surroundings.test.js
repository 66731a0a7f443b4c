import {createMarkedBox} from '../../room';
import {CEILING, DESK, FLOOR, WALL} from '../../scene/__fixtures__/testScene';
import {
  BLOCK,
  checkTestTravel,
  createOtherModel,
  createSlide,
} from './__fixtures__/testTravel';

const CRATE = createMarkedBox({
  id: 'crate',
  name: 'Crate',
  points: [
    [0.26, 0, -0.5],
    [0.261, 0, -0.5],
    [0.261, 0, 0.5],
  ],
  heightMeters: 2,
});

/** Slides BLOCK by up to 3 m from `position` along `direction`. */
function slideInRoom(position, direction, planes, boxes = []) {
  return checkTestTravel(
    [{...BLOCK, position}],
    [createSlide([0, 3], direction)],
    {room: {planes, boxes}},
  );
}

describe('room', () => {
  test.each([
    [{kind: 'wall'}, 1980, [0, 0, -1], [WALL]],
    [{kind: 'table'}, 240, [0, -1, 0], [FLOOR, DESK]],
    [{kind: 'floor'}, 980, [0, -1, 0], [FLOOR]],
    [{kind: 'ceiling'}, 1380, [0, 1, 0], [FLOOR, CEILING]],
    [{kind: 'box', name: 'Crate'}, 240, [1, 0, 0], [FLOOR]],
  ])('meets %j at %d mm', async (subject, expected, direction, planes) => {
    const result = await slideInRoom([0, 1, 0], direction, planes, [CRATE]);

    expect(result.contactValues).toEqual([expected]);
    expect(result.contacts[0].subjects[1]).toMatchObject(subject);
  });

  test('slides along the floor that it rests on, and reports the gap to the wall', async () => {
    const result = await slideInRoom([0, 0.02, -1.9], [1, 0, 0], [FLOOR, WALL]);

    expect(result.contacts).toEqual([]);
    expect(result.gapsMm[0]).toBe(80);
    expect(result.gaps[0].subjects[1]).toMatchObject({kind: 'wall'});
  });

  test('meets a wall that it rests against once it is 10 mm inside', async () => {
    const {contactValues} = await slideInRoom(
      [0, 1, -1.98],
      [0, 0, -1],
      [WALL],
    );

    expect(contactValues).toEqual([10]);
  });

  test('reports a part that is already in a wall once', async () => {
    const {contactValues} = await checkTestTravel(
      [{...BLOCK, position: [0, 1, -2.05]}],
      [createSlide([-1, 1])],
      {room: {planes: [WALL], boxes: []}},
    );

    expect(contactValues).toEqual([0]);
  });

  test('ignores a wall that the whole model is behind', async () => {
    const wall = {...WALL, normal: [0, 0, -1]};

    const result = await slideInRoom([0, 1, 0], [1, 0, 0], [wall]);

    expect(result).toMatchObject({contacts: [], roomKinds: []});
  });

  test.each([
    [0.5, true],
    [1, false],
  ])(
    'passing a table at a height of %d m sets passesUnderTable to %s',
    async (y, expected) => {
      const result = await slideInRoom([-1.5, y, 0], [1, 0, 0], [FLOOR, DESK]);

      expect(result).toMatchObject({contacts: [], passesUnderTable: expected});
    },
  );
});

describe('other models', () => {
  const slideBeside = (otherModel, {parts = [], ...options} = {}) =>
    checkTestTravel([BLOCK, ...parts], [createSlide([0, 0.5])], {
      otherModels: [otherModel],
      ...options,
    });

  test('meets one where it is placed', async () => {
    const other = await createOtherModel([BLOCK]);
    other.model.position.x = 0.28;
    other.model.updateMatrixWorld();

    const result = await slideBeside(other);

    expect(result.contactValues).toEqual([240]);
    expect(result.contacts[0].subjects[1]).toEqual({
      modelId: 'other',
      partIndex: 0,
    });
  });

  test('meets one that occupies the rest position', async () => {
    const other = await createOtherModel([
      {...BLOCK, position: [0.01, 0.01, 0.01]},
    ]);

    const {contactValues} = await slideBeside(other, {startValue: 0.3});

    expect(contactValues).toEqual([50]);
  });

  test.each([0, 0.1])(
    'carries one that is mounted on the moving part, from %d m',
    async startValue => {
      const other = await createOtherModel(
        [{...BLOCK, position: [0, 0.04, 0]}],
        {
          mountPartIndex: 1,
        },
      );
      const beam = {...BLOCK, id: 'Beam', position: [0.28, 0.05, 0]};

      const result = await slideBeside(other, {parts: [beam], startValue});

      expect(result).toMatchObject({
        contactValues: [240],
        carriedModelIds: ['other'],
      });
      expect(result.contacts[0].subjects[0].modelId).toBe('other');
    },
  );

  test('meets one that is mounted on a still part', async () => {
    const other = await createOtherModel([{...BLOCK, position: [0.28, 0, 0]}], {
      mountPartIndex: 2,
    });
    const runner = {
      id: 'Runner',
      size: [1, 0.02, 0.1],
      position: [0, -0.03, 0],
    };

    const result = await slideBeside(other, {parts: [runner]});

    expect(result).toMatchObject({contactValues: [240], carriedModelIds: []});
  });
});
