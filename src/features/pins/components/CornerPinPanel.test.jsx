import {screen} from '@testing-library/react-native';
import {isTouchBlocked} from '../../../__fixtures__/isTouchBlocked';
import {
  aimAtPoint,
  createTestScene,
  LEVEL_CORNERS,
  markCorners,
  pressButton,
} from '../__fixtures__/testCorners';
import {renderWithPins} from '../__fixtures__/testPins';
import {selectSpaceAnchor} from '../pinSelectors';
import {CornerPinPanel} from './CornerPinPanel';

const [LEFT_CORNER, RIGHT_CORNER] = LEVEL_CORNERS;

async function renderPanel(viewMode = 'ar') {
  const onClose = jest.fn();
  const app = renderWithPins(
    <CornerPinPanel
      scene={createTestScene([0, 1, 1])}
      viewMode={viewMode}
      onClose={onClose}
    />,
  );
  await app.placeSpace('Gear');
  return {...app, onClose};
}

async function saveCornerPair({store}) {
  await pressButton('Take photo');
  return selectSpaceAnchor(store.getState()).cornerPair;
}

beforeEach(() => jest.useFakeTimers());

test('pins to two corners and closes', async () => {
  const app = await renderPanel();
  await markCorners(app, LEVEL_CORNERS);
  expect((await saveCornerPair(app)).spanMeters).toBeCloseTo(0.6, 6);
  expect(app.onClose).toHaveBeenCalledTimes(1);
});

test('disables marking without a surface', async () => {
  await renderPanel();
  expect(screen.getByRole('button', {name: 'Mark corner'})).toBeDisabled();
});

test.each([
  [[-0.1, 0, 0], /too close together.*30 cm away/],
  [[-0.3, 0.8, 0], /one above the other.*30 cm to the side/],
])('refuses a second corner at %j', async (point, expectedMessage) => {
  await markCorners(await renderPanel(), [LEFT_CORNER, point]);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a double tap marks one corner, without an error', async () => {
  await markCorners(await renderPanel(), [LEFT_CORNER, [-0.29, 0, 0]]);
  expect(screen.getByText(/2 of 3/)).toBeOnTheScreen();
});

test('a double tap on the second corner cannot reach Take photo', async () => {
  await markCorners(await renderPanel(), LEVEL_CORNERS);
  const button = screen.getByRole('button', {name: 'Take photo'});
  expect(isTouchBlocked(button)).toBe(true);
});

test('Undo discards the first corner', async () => {
  const app = await renderPanel();
  await markCorners(app, [[-0.1, 0, 0]]);
  await pressButton('Undo last corner');
  await markCorners(app, LEVEL_CORNERS);
  expect((await saveCornerPair(app)).spanMeters).toBeCloseTo(0.6, 6);
});

test('a corner is the centre of the tremor around it', async () => {
  const app = await renderPanel();
  for (const x of [-0.3, -0.31, -0.3, -0.29, -0.3, -0.31, -0.3, -0.29]) {
    await aimAtPoint(app, [x, 0, 0], 33);
  }
  await pressButton('Mark corner');
  await markCorners(app, [RIGHT_CORNER]);
  expect((await saveCornerPair(app)).spanMeters).toBeCloseTo(0.6, 2);
});

test('keeps both corners when one is outside the photo', async () => {
  await markCorners(await renderPanel(), [LEFT_CORNER, [2, 0, 0]]);
  await pressButton('Take photo');
  expect(screen.getByText(/Both corners must be in view/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

test('closes in the 3D view', async () => {
  const {onClose} = await renderPanel('3d');
  expect(onClose).toHaveBeenCalled();
});
