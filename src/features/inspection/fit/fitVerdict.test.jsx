import {getFitVerdict} from './fitVerdict';

const UNITS = 'mm';
const OPENING = {
  id: 'door',
  name: 'Door',
  widthMeters: 0.8,
  heightMeters: 2,
  toleranceMeters: 5e-4,
};

/** A check of two mounted models that pass an opening, with no wall or obstacle. */
function createCheck(mountFields) {
  const modelIds = ['bench', 'drive'];
  return {
    group: {members: modelIds.map(modelId => ({modelId, label: modelId}))},
    wallGaps: [],
    obstacleGaps: [],
    reducedParts: [],
    partCounts: {checkedCount: 2, missingCount: 0},
    detailStatus: 'offline',
    openings: [OPENING],
    passages: [
      {
        opening: OPENING,
        maneuver: 'upright',
        sizeMeters: [0.6, 1.3],
        lengthMeters: 0.6,
        marginMeters: 0.2,
        reducedParts: [],
      },
    ],
    clearances: [
      {
        modelIds,
        isMount: true,
        gapMeters: 0,
        collidingIndices: [[], []],
        ...mountFields,
      },
    ],
  };
}

test('reports the opening if the mount is a certain contact', () => {
  const check = createCheck({isCertain: true, suspectedIndices: [[], []]});

  expect(getFitVerdict(check, UNITS).title).toBe('Passes upright');
});

test('gives no green verdict while mounted models may collide', () => {
  const check = createCheck({isCertain: false, suspectedIndices: [[0], [0]]});

  expect(getFitVerdict(check, UNITS).title).toBe('Not sure it fits');
});
