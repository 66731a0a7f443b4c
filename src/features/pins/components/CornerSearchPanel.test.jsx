import {act, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {isTouchBlocked} from '../../../__fixtures__/isTouchBlocked';
import {worldFrameLost} from '../../inspection';
import {selectOrigin} from '../../models';
import {
  createTestScene,
  LEVEL_CORNERS,
  markCorners,
  pressButton,
  SLOPED_CORNERS,
} from '../__fixtures__/testCorners';
import {renderWithPins} from '../__fixtures__/testPins';
import {usePinSearch} from '../hooks/usePinSearch';
import {pinSpaceToCorners} from '../pinThunks';
import {CornerPinPanel} from './CornerPinPanel';
import {CornerSearchPanel} from './CornerSearchPanel';
import {PinButton} from './PinButton';

// The new world frame is shifted, and turned by 90 degrees.
const convertToNewWorld = ([x, y, z]) => [5 + z, y - 1, 2 - x];
const EXPECTED_ORIGIN = {
  position: [5, -1, 1].map(value => expect.closeTo(value, 6)),
  headingDegrees: expect.closeTo(120, 6),
  source: 'pin',
};
const [LEFT_CORNER, RIGHT_CORNER] = LEVEL_CORNERS;
const BACK_CORNERS = LEVEL_CORNERS.map(([x, y]) => [x, y, -1]);
const TABLE_OUTLINE = [RIGHT_CORNER, LEFT_CORNER, ...BACK_CORNERS];
const FLOOR_Y = -0.74;

/** A floor, and a table with LEVEL_CORNERS as its front edge. */
function createPlanes(convertPoint) {
  return Object.entries({table: 0, floor: FLOOR_Y}).map(([kind, y]) => ({
    kind,
    orientation: 'horizontal',
    normal: [0, 1, 0],
    outline: TABLE_OUTLINE.map(([x, , z]) => convertPoint([x, y, z])),
  }));
}

function CornerSearch({scene}) {
  const search = usePinSearch({isEnabled: true});
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  if (search.needsCorners) {
    return <CornerSearchPanel scene={scene} search={search} />;
  }
  return (
    <>
      <PinButton scene={scene} onUseCorners={() => setIsPanelOpen(true)} />
      {isPanelOpen && (
        <CornerPinPanel
          scene={scene}
          viewMode="ar"
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}

async function answerConfirmation(buttonName) {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await pressButton(buttonName);
}

/** `corners`, `eyePoint` and the points of `markPoints` are in the first world frame. */
async function reopenPinnedDocument({
  corners = LEVEL_CORNERS,
  eyePoint = [1, 1, 2],
  isPhotoMissing,
} = {}) {
  const app = renderWithPins();
  await app.placeSpace('Gear');
  await app.dispatchAction(
    pinSpaceToCorners(
      corners,
      createPlanes(point => point),
    ),
  );
  if (isPhotoMissing) {
    app.services.files.buffersByPath.clear();
  }
  await app.openSpace('Gear');
  app.rerender(
    <CornerSearch
      scene={createTestScene(
        convertToNewWorld(eyePoint),
        createPlanes(convertToNewWorld),
      )}
    />,
  );
  return {
    ...app,
    getOrigin: () => selectOrigin(app.store.getState()),
    markPoints: (...points) => markCorners(app, points.map(convertToNewWorld)),
  };
}

beforeEach(() => jest.useFakeTimers());

test('the same corners restore the origin in another world frame', async () => {
  const {markPoints, getOrigin} = await reopenPinnedDocument();
  await markPoints(LEFT_CORNER, RIGHT_CORNER);
  expect(getOrigin()).toEqual(EXPECTED_ORIGIN);
});

test('restores without the hint photo', async () => {
  const {markPoints, getOrigin} = await reopenPinnedDocument({
    isPhotoMissing: true,
  });
  await markPoints(LEFT_CORNER, RIGHT_CORNER);
  expect(getOrigin()).toEqual(EXPECTED_ORIGIN);
});

test.each([
  [[0.35, 0, 0], /65 cm apart, but yours were 60 cm/],
  [[0.18, 0.36, 0], /heights don’t match/],
])('refuses a second corner at %j', async (point, expectedMessage) => {
  const {markPoints, getOrigin} = await reopenPinnedDocument();
  await markPoints(LEFT_CORNER, point);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getOrigin()).toBeNull();
});

test('keeps the first corner after a refusal', async () => {
  const {markPoints, getOrigin} = await reopenPinnedDocument();
  await markPoints(LEFT_CORNER, [1, 0, 0], RIGHT_CORNER);
  expect(getOrigin()).toEqual(EXPECTED_ORIGIN);
});

describe('the order', () => {
  test('of reversed sloped corners is corrected without a prompt', async () => {
    const {markPoints, getOrigin} = await reopenPinnedDocument({
      corners: SLOPED_CORNERS,
    });
    await markPoints(SLOPED_CORNERS[1], SLOPED_CORNERS[0]);
    expect(getOrigin()).toEqual(EXPECTED_ORIGIN);
  });

  test('of reversed level corners is corrected through the prompt', async () => {
    const {markPoints, getOrigin} = await reopenPinnedDocument();
    await markPoints(RIGHT_CORNER, LEFT_CORNER);
    await pressButton('Corner 2');
    expect(getOrigin()).toEqual(EXPECTED_ORIGIN);
  });

  test('is confirmed through the prompt from the far side', async () => {
    const {markPoints, getOrigin} = await reopenPinnedDocument({
      eyePoint: [0, 1, -2],
    });
    await markPoints(LEFT_CORNER, RIGHT_CORNER);
    await pressButton('Corner 1');
    expect(getOrigin()).toEqual(EXPECTED_ORIGIN);
  });
});

test('a new world frame discards the first corner', async () => {
  const {markPoints, dispatchAction} = await reopenPinnedDocument();
  await markPoints(LEFT_CORNER);
  await dispatchAction(worldFrameLost());
  expect(screen.getByText('Aim at corner 1')).toBeOnTheScreen();
});

describe('the confirmation', () => {
  const QUESTION = 'Is it in the right place?';

  test('stays until it is answered', async () => {
    const {markPoints} = await reopenPinnedDocument();
    await markPoints(LEFT_CORNER, RIGHT_CORNER);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('ignores the second tap of a double tap', async () => {
    const {markPoints} = await reopenPinnedDocument();
    await markPoints(LEFT_CORNER, RIGHT_CORNER);
    await pressButton('Looks right');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('closes and keeps the origin on "Looks right"', async () => {
    const {markPoints, getOrigin} = await reopenPinnedDocument();
    await markPoints(LEFT_CORNER, RIGHT_CORNER);
    await answerConfirmation('Looks right');
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(getOrigin()).toEqual(EXPECTED_ORIGIN);
  });

  test('warns about the opposite edge of the table', async () => {
    const {markPoints} = await reopenPinnedDocument();
    await markPoints(...BACK_CORNERS);
    expect(screen.getByText(/opposite edge/)).toBeOnTheScreen();
  });

  test('warns about swapped corners that are seen from the far side', async () => {
    const {markPoints} = await reopenPinnedDocument({eyePoint: [0, 1, -2]});
    await markPoints(RIGHT_CORNER, LEFT_CORNER);
    expect(screen.getByText(/corners are swapped/)).toBeOnTheScreen();
  });

  test('warns about another height above the floor', async () => {
    const {markPoints} = await reopenPinnedDocument();
    await markPoints([-0.3, 0.3, 0], [0.3, 0.3, 0]);
    expect(
      screen.getByText(
        'These are 104 cm above the floor, but yours were 74 cm.',
      ),
    ).toBeOnTheScreen();
  });

  test('keeps a double tap on "Mark again" from leaving the search', async () => {
    const {markPoints} = await reopenPinnedDocument();
    await markPoints(LEFT_CORNER, RIGHT_CORNER);
    await answerConfirmation('Mark again');
    expect(isTouchBlocked(screen.getByText('View in 3D'))).toBe(true);
  });

  test('corrects other corners through "Mark again"', async () => {
    const {markPoints, getOrigin} = await reopenPinnedDocument();
    await markPoints(...BACK_CORNERS);
    await answerConfirmation('Mark again');
    await markPoints(LEFT_CORNER, RIGHT_CORNER);
    expect(getOrigin()).toEqual(EXPECTED_ORIGIN);
  });
});

test('"Place manually" ends the search', async () => {
  await reopenPinnedDocument();
  await pressButton('Place manually');
  expect(screen.queryByText('Aim at corner 1')).toBeNull();
});
