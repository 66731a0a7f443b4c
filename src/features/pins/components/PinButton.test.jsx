import {screen, userEvent} from '@testing-library/react-native';
import {selectPinCount, selectSpaceAnchor} from '../pinSelectors';
import {renderWithPins, TEST_PLANES} from '../__fixtures__/testPins';
import {PinButton} from './PinButton';

async function renderPlacedSpace({planes = TEST_PLANES, getGray} = {}) {
  const onUseCorners = jest.fn();
  const app = renderWithPins(
    <PinButton scene={{getPlanes: () => planes}} onUseCorners={onUseCorners} />,
    {
      getGray,
    },
  );
  await app.placeSpace('Gear');
  return {...app, onUseCorners};
}

async function pressButtons(...names) {
  for (const name of names) {
    await userEvent.press(
      await screen.findByRole('button', {name, disabled: false}),
    );
  }
}

beforeEach(() => jest.useFakeTimers());

test('pins with one tap', async () => {
  await renderPlacedSpace();
  await pressButtons('Pin');
  expect(
    await screen.findByRole('button', {name: 'Pin', selected: true}),
  ).toBeOnTheScreen();
});

test('shows an error when no surface is in view', async () => {
  await renderPlacedSpace({planes: []});
  await pressButtons('Pin');
  expect(await screen.findByText(/Point at the surface/)).toBeOnTheScreen();
});

test('pins a plain surface and shows the remedy', async () => {
  const {store} = await renderPlacedSpace({getGray: () => 200});
  await pressButtons('Pin');
  expect(await screen.findByText(/too plain.*Put a book/)).toBeOnTheScreen();
  expect(selectPinCount(store.getState())).toBe(1);
});

test.each([
  ['a plain surface', {getGray: () => 200}],
  ['an undetected surface', {planes: []}],
])('offers corners for %s', async (_name, options) => {
  const {onUseCorners} = await renderPlacedSpace(options);
  await pressButtons('Pin', 'Use corners');
  expect(onUseCorners).toHaveBeenCalledTimes(1);
});

test('keeps the old pin when replacing is cancelled', async () => {
  const {store, pinDocuments} = await renderPlacedSpace();
  await pinDocuments('Gear');
  const oldAnchor = selectSpaceAnchor(store.getState());
  await pressButtons('Pin', 'Cancel');
  expect(selectSpaceAnchor(store.getState())).toEqual(oldAnchor);
});

test('replaces the pin once confirmed', async () => {
  const {store, pinDocuments} = await renderPlacedSpace();
  await pinDocuments('Gear');
  const oldAnchor = selectSpaceAnchor(store.getState());
  await pressButtons('Pin', 'Replace pin');
  await screen.findByText(/^Pinned/);
  expect(selectSpaceAnchor(store.getState()).id).not.toBe(oldAnchor.id);
});

test('unpins', async () => {
  const {store} = await renderPlacedSpace();
  await pressButtons('Pin', 'Pin', 'Unpin');
  await screen.findByText('Pin removed.');
  expect(selectPinCount(store.getState())).toBe(0);
});
