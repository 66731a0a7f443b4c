import {act, fireEvent, screen} from '@testing-library/react-native';

import {openElement, selectCurrentSpaceId} from '../../../models';
import {
  createElementRef,
  pinActiveModel,
  placeActiveModel,
} from '../../../models/__fixtures__/testStore';
import {spaceUploadFailed} from '../../../models/state/layoutsSlice';
import {sessionEntered} from '../../../session/state/sessionSlice';
import {renderBrowsing} from '../../__fixtures__/testBrowsing';
import {RecentSpaces} from './RecentSpaces';

async function renderSpaces(documentNames = ['Pump']) {
  const {store} = renderBrowsing(RecentSpaces, {props: {nowMs: Date.now()}});
  for (const documentName of documentNames) {
    await act(async () => {
      store.dispatch(
        openElement(createElementRef('Assembly 1', {documentName})),
      );
      placeActiveModel(store, 0);
    });
  }
  return {store, spaceId: selectCurrentSpaceId(store.getState())};
}

async function pressButtons(...names) {
  for (const name of names) {
    await act(async () => fireEvent.press(screen.getByRole('button', {name})));
  }
}

async function renameSpace(name) {
  await pressButtons(/^Options for/, 'Rename');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Name'), name),
  );
  await pressButtons('Save');
}

const queryRow = () => screen.queryByRole('button', {name: /^Resume/});

test('names the documents of two elements that have the same name', async () => {
  await renderSpaces(['Pump', 'Valve']);
  expect(screen.getByText('Pump · Just now')).toBeOnTheScreen();
  expect(screen.getByText('Valve · Just now')).toBeOnTheScreen();
});

test('shows that a layout is too large to sync', async () => {
  const {store, spaceId} = await renderSpaces();
  await act(async () =>
    store.dispatch(
      spaceUploadFailed({id: spaceId, errorCode: 'space/too-large'}),
    ),
  );
  expect(screen.getByText(/too large to sync/)).toBeOnTheScreen();
});

describe('renaming', () => {
  test.each([
    ['  Assembly \n bay ', 'Assembly bay'],
    ['<b>Bay</b> & $1', '<b>Bay</b> & $1'],
    ['x'.repeat(60), 'x'.repeat(60)],
  ])('saves %j as %j', async (typedName, expectedName) => {
    await renderSpaces();
    await renameSpace(typedName);
    expect(queryRow().props.accessibilityLabel).toBe(`Resume ${expectedName}`);
  });

  test('rejects a name of 61 characters and keeps it in the field', async () => {
    await renderSpaces();
    await renameSpace('x'.repeat(61));
    expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(61));
  });

  test('restores the default title for a blank name', async () => {
    await renderSpaces();
    await renameSpace('Bay');
    await renameSpace('  ');
    expect(queryRow()).toHaveAccessibleName('Resume Assembly 1');
  });
});

describe('deleting', () => {
  test('removes the row once confirmed', async () => {
    await renderSpaces();
    await pressButtons(/^Options for/, 'Delete', 'Delete space');
    expect(queryRow()).toBeNull();
  });

  test('keeps the row when cancelled', async () => {
    await renderSpaces();
    await pressButtons(/^Options for/, 'Delete', 'Cancel');
    expect(queryRow()).toBeOnTheScreen();
  });

  test('states that a pin stays', async () => {
    const {store} = await renderSpaces();
    await act(async () => pinActiveModel(store));
    await pressButtons(/^Options for/, 'Delete');
    expect(screen.getByText(/Pump will stay pinned/)).toBeOnTheScreen();
  });

  test('is disabled while the space is shared in a session', async () => {
    const {store, spaceId} = await renderSpaces();
    await act(async () =>
      store.dispatch(sessionEntered({sessionId: 's1', sharedSpaceId: spaceId})),
    );
    await pressButtons(/^Options for/, 'Delete');
    expect(screen.getByRole('button', {name: 'Delete space'})).toBeDisabled();
  });
});
