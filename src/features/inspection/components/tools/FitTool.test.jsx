import {act, screen} from '@testing-library/react-native';
import {measureClearance} from '../../../../engine/inspection/clearance/measureClearance';
import {changeActiveModel} from '../../../models/__fixtures__/testStore';
import {BLOCK, openTool} from '../../__fixtures__/testInspection';

jest.mock('../../../../engine/inspection/clearance/measureClearance');

const GAP = {
  gapMeters: 0.012,
  points: null,
  collidingIndices: [[], []],
  suspectedIndices: [[], []],
  reducedIndices: [[], []],
  isComplete: true,
  isCertain: true,
};
const STEP_DURATION_MS = 20;

/** Opens Fit check on a search that offers `search.result` until `search.isFinished`. */
async function startSlowSearch(search) {
  measureClearance.mockImplementation(function* (first, second, {onProgress}) {
    onProgress(() => search.result);
    while (!search.isFinished) {
      jest.setSystemTime(Date.now() + STEP_DURATION_MS);
      yield;
    }
    return search.result;
  });
  const inspection = await openTool('Fit check', {
    models: [
      {parts: [BLOCK]},
      {parts: [BLOCK], elementRef: {configuration: 'size=large'}},
    ],
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return inspection;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['no gap', {gapMeters: Infinity}, 'Measuring between the models'],
  ['a gap', {}, 'Smallest gap so far…'],
  [
    'a collision',
    {gapMeters: 0, collidingIndices: [[0], [0]]},
    '2 parts overlap so far…',
  ],
])(
  'shows an unfinished search that has found %s',
  async (_, fields, expectedText) => {
    await startSlowSearch({result: {...GAP, ...fields}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('reports a gap as clear once the search ends', async () => {
  const search = {result: GAP};
  await startSlowSearch(search);

  search.isFinished = true;
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('12.0 mm clear')).toBeOnTheScreen();
});

test('withdraws a finished result during a drag that outpaces the search', async () => {
  const search = {result: GAP, isFinished: true};
  const {store, settleScene} = await startSlowSearch(search);

  search.isFinished = false;
  for (const x of [1, 2, 3, 4]) {
    act(() => changeActiveModel(store, {offset: {x, y: 0, z: 0}}));
    await settleScene();
  }

  expect(screen.getByText('Smallest gap so far…')).toBeOnTheScreen();
});
