import {act} from '@testing-library/react-native';
import {getCornerPose, transformPlacement} from '../../engine/pins';
import {
  attachToAnchor,
  selectActiveModel,
  selectOrigin,
  updatePlacement,
} from '../models';
import {
  createTestScene,
  LEVEL_CORNERS,
  pressButton,
} from './__fixtures__/testCorners';
import {renderWithPins} from './__fixtures__/testPins';
import {CornerPinPanel} from './components/CornerPinPanel';
import {selectPinsByDocumentId, selectSpaceAnchorData} from './pinSelectors';
import {clearPins, pinSpaceToCorners} from './pinThunks';

let app;

const getPins = () => selectPinsByDocumentId(app.store.getState());

function getWorldOffset() {
  const state = app.store.getState();
  const {placement} = selectActiveModel(state);
  return transformPlacement(placement, selectOrigin(state)).offset;
}

function expectWorldOffset({x, z}) {
  expect(getWorldOffset()).toMatchObject({
    x: expect.closeTo(x, 6),
    z: expect.closeTo(z, 6),
  });
}

function attachToCorners() {
  return app.dispatchAction(
    attachToAnchor({
      anchorData: selectSpaceAnchorData(app.store.getState()),
      pose: getCornerPose(LEVEL_CORNERS),
      unconfirmedCorners: LEVEL_CORNERS,
    }),
  );
}

function moveModel(deltaXMeters) {
  const {id, placement} = selectActiveModel(app.store.getState());
  const offset = {...placement.offset, x: placement.offset.x + deltaXMeters};
  return app.dispatchAction(updatePlacement(id, {offset}));
}

async function answerConfirmation(buttonName) {
  app.rerender(
    <CornerPinPanel
      scene={createTestScene([1, 1, 2], [])}
      viewMode="ar"
      onClose={jest.fn()}
    />,
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
  await pressButton(buttonName);
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = renderWithPins();
  await app.placeSpace('Gear');
  await app.dispatchAction(pinSpaceToCorners(LEVEL_CORNERS));
  await app.openSpace('Gear');
  await attachToCorners();
});

describe('a move before the corners are confirmed', () => {
  test('is shown', async () => {
    const pinnedOffset = getWorldOffset();
    await moveModel(2);
    const {x, z} = getWorldOffset();
    expect(Math.hypot(x - pinnedOffset.x, z - pinnedOffset.z)).toBeCloseTo(2);
  });

  test('does not change the stored pin', async () => {
    const storedPins = getPins();
    await moveModel(2);
    expect(getPins()).toEqual(storedPins);
  });

  test('is discarded by "Mark again"', async () => {
    const pinnedOffset = getWorldOffset();
    await moveModel(2);
    await answerConfirmation('Mark again');
    await attachToCorners();
    expectWorldOffset(pinnedOffset);
  });

  test('is stored by "Looks right"', async () => {
    await moveModel(2);
    const movedOffset = getWorldOffset();
    await answerConfirmation('Looks right');
    await app.openSpace('Gear');
    await attachToCorners();
    expectWorldOffset(movedOffset);
  });

  test('does not restore a pin that was removed meanwhile', async () => {
    await moveModel(2);
    await app.dispatchAction(clearPins());
    await answerConfirmation('Looks right');
    expect(getPins()).toEqual({});
  });
});
