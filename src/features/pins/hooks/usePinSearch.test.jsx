import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {Vector3} from 'three';
import {getSpaceToWorldMatrix} from '../../../engine/placement/layoutMatrix';
import {
  openElement,
  originChanged,
  pinsReplaced,
  selectActiveModel,
  selectOrigin,
  updatePlacement,
} from '../../models';
import {
  createElementRef,
  placeActiveModel,
} from '../../models/__fixtures__/testStore';
import {PinSearchPanel} from '../components/PinSearchPanel';
import {renderWithPins} from '../__fixtures__/testPins';
import {selectPinsByDocumentId} from '../pinSelectors';
import {usePinSearch} from './usePinSearch';

// The pinned patch, in a world that is shifted and turned by 90 degrees.
const DETECTION = {
  position: [5, -1, 2],
  quaternion: [0, Math.SQRT1_2, 0, Math.SQRT1_2],
};
const MANUAL_ORIGIN = {position: [9, 9, 9], headingDegrees: 0, source: 'tap'};
const LINK_STYLE = {minHeight: 44};
const MAIN_BUTTON_STYLE = {minHeight: 52};

function PinSearch({isEnabled = true}) {
  return <PinSearchPanel search={usePinSearch({isEnabled})} />;
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const getShownUri = () => screen.UNSAFE_getByType(Image).props.source;
const queryManualButton = () =>
  screen.queryByRole('button', {name: 'Place manually'});

/** Reduces the only pin's anchor to the fields that release 2.0.0 stored. */
function removeHint({store, dispatchAction}) {
  const [pin] = Object.values(selectPinsByDocumentId(store.getState()));
  const {id, photoPath, widthMeters} = JSON.parse(pin.anchorData);
  const anchorData = JSON.stringify({id, photoPath, widthMeters});
  return dispatchAction(
    pinsReplaced({documentIds: [], pins: [{...pin, anchorData}]}),
  );
}

async function reopenPinnedDocument({
  isEnabled,
  isPhotoMissing,
  hasHint = true,
} = {}) {
  const app = renderWithPins();
  await app.pinDocuments('Gear');
  if (!hasHint) {
    await removeHint(app);
  }
  if (isPhotoMissing) {
    app.services.files.buffersByPath.clear();
  }
  await app.openSpace('Gear');
  app.rerender(<PinSearch isEnabled={isEnabled} />);
  await advanceTime(0);
  const {targetListeners} = app.services.tracking;
  return {
    ...app,
    targetListeners,
    getOrigin: () => selectOrigin(app.store.getState()),
    reportDetection: () =>
      targetListeners.forEach(listener => listener(DETECTION)),
  };
}

beforeEach(() => jest.useFakeTimers());

test('shows the photo as a hint', async () => {
  await reopenPinnedDocument();
  expect(
    screen.getByRole('img', {name: 'Photo of the pinned spot'}),
  ).toBeOnTheScreen();
});

test('the hint is the wide photo, and the image target is the head-on one', async () => {
  const {services} = await reopenPinnedDocument();
  await advanceTime(1);
  expect(getShownUri()).toMatch(/\d-hint\.jpg$/);
  expect(services.tracking.watchImageTarget.mock.lastCall[0].uri).toMatch(
    /\d\.jpg$/,
  );
});

describe('a pin without a hint', () => {
  test('shows its head-on photo', async () => {
    await reopenPinnedDocument({hasHint: false});
    await advanceTime(1);
    expect(getShownUri()).toMatch(/\d\.jpg$/);
  });

  test('is found', async () => {
    const {reportDetection, getOrigin} = await reopenPinnedDocument({
      hasHint: false,
    });
    reportDetection();
    await advanceTime(1000);
    expect(getOrigin().source).toBe('pin');
  });
});

test('sets the origin from a detection', async () => {
  const {reportDetection, getOrigin} = await reopenPinnedDocument();
  reportDetection();
  await advanceTime(1000);
  expect(getOrigin()).toEqual({
    position: [5, -1, 1].map(value => expect.closeTo(value, 6)),
    headingDegrees: expect.closeTo(120, 6),
    source: 'pin',
  });
});

test('offers manual placement as a link at once', async () => {
  await reopenPinnedDocument();
  expect(queryManualButton()).toHaveStyle(LINK_STYLE);
});

test('makes manual placement the main button after exactly 10 s', async () => {
  await reopenPinnedDocument();
  await advanceTime(9999);
  expect(queryManualButton()).toHaveStyle(LINK_STYLE);
  await advanceTime(1);
  expect(queryManualButton()).toHaveStyle(MAIN_BUTTON_STYLE);
});

test('continues the search after the timeout', async () => {
  const {reportDetection, getOrigin} = await reopenPinnedDocument();
  await advanceTime(30_000);
  reportDetection();
  await advanceTime(1000);
  expect(getOrigin().source).toBe('pin');
});

test('"Place manually" ends the search', async () => {
  const {targetListeners} = await reopenPinnedDocument();
  await advanceTime(10_000);
  fireEvent.press(queryManualButton());
  expect(screen.queryByText('Still looking')).toBeNull();
  expect(targetListeners.size).toBe(0);
});

test('a late match never moves a manual placement', async () => {
  const {reportDetection, dispatchAction, getOrigin} =
    await reopenPinnedDocument();
  reportDetection();
  await dispatchAction(originChanged(MANUAL_ORIGIN));
  await advanceTime(1000);
  expect(getOrigin()).toEqual(MANUAL_ORIGIN);
});

test('searches again when the world resets', async () => {
  const {reportDetection, dispatchAction} = await reopenPinnedDocument();
  await advanceTime(20_000);
  reportDetection();
  await advanceTime(1000);
  await dispatchAction(originChanged(null));
  expect(screen.getByText('Looking for your pin')).toBeOnTheScreen();
});

test('makes manual placement the main button at once when the photo is gone', async () => {
  await reopenPinnedDocument({isPhotoMissing: true});
  expect(queryManualButton()).toHaveStyle(MAIN_BUTTON_STYLE);
});

test('registers no image target while disabled', async () => {
  const {targetListeners} = await reopenPinnedDocument({isEnabled: false});
  expect(targetListeners.size).toBe(0);
});

describe('after a visit on which the model was placed and moved manually', () => {
  async function returnToPin(app) {
    await app.dispatchAction(openElement(createElementRef('Gear')));
    app.rerender(<PinSearch key={Date.now()} />);
    await advanceTime(0);
    app.reportDetection();
    await advanceTime(1000);
  }

  function expectWorldPosition({store, getOrigin}, expectedPosition) {
    const {offset} = selectActiveModel(store.getState()).placement;
    const position = new Vector3()
      .copy(offset)
      .applyMatrix4(getSpaceToWorldMatrix(getOrigin()));
    expect(position.toArray()).toEqual(
      expectedPosition.map(value => expect.closeTo(value, 6)),
    );
  }

  async function moveModelElsewhere() {
    const app = await reopenPinnedDocument();
    await advanceTime(10_000);
    fireEvent.press(queryManualButton());
    await app.dispatchAction(originChanged(MANUAL_ORIGIN));
    act(() => placeActiveModel(app.store, 3));
    return app;
  }

  test('it returns to its pinned placement', async () => {
    const app = await moveModelElsewhere();
    await returnToPin(app);
    expectWorldPosition(app, [5, -1, 1]);
  });

  test('a later move at the pin is kept', async () => {
    const app = await moveModelElsewhere();
    await returnToPin(app);
    const {id, placement} = selectActiveModel(app.store.getState());
    await app.dispatchAction(
      updatePlacement(id, {offset: {...placement.offset, y: 0.5}}),
    );
    await returnToPin(app);
    expectWorldPosition(app, [5, -0.5, 1]);
  });
});
