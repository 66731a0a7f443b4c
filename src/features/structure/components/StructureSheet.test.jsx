import {act, screen} from '@testing-library/react-native';
import {
  applySharedLayout,
  modelStatusChanged,
  selectActiveModel,
  selectionChanged,
  selectSelection,
  selectSharedLayout,
} from '../../models';
import {placeActiveModel} from '../../models/__fixtures__/testStore';
import {GEAR_DRIVE_CHILDREN} from '../__fixtures__/testPartTree';
import {
  enterSearchText,
  pressButtons,
  queryButton,
  renderSheet,
} from '../__fixtures__/testSheet';

beforeEach(() => jest.useFakeTimers());

test('counts the matching parts', async () => {
  await renderSheet();
  enterSearchText('brack');
  expect(screen.getByText('2 of 6 parts')).toBeOnTheScreen();
});

test('shows an empty state when nothing matches', async () => {
  await renderSheet();
  enterSearchText('flux');
  expect(screen.getByText('Nothing named “flux”')).toBeOnTheScreen();
});

test('clearing the search restores the earlier expansion', async () => {
  await renderSheet();
  pressButtons('Expand Input stage');
  enterSearchText('brack');
  pressButtons('Clear search');
  expect(queryButton('Select Motor unit')).toBeOnTheScreen();
  expect(queryButton('Select Bracket L')).toBeNull();
});

test('a row selects and frames its part', async () => {
  const {store, modelId} = await renderSheet();
  pressButtons('Select Base plate');
  expect(selectSelection(store.getState())).toMatchObject({
    modelId,
    partId: 'Base plate',
    isFramed: true,
  });
});

test('a selection in the scene expands its ancestors', async () => {
  const {store, modelId} = await renderSheet();
  act(() =>
    store.dispatch(
      selectionChanged({modelId, partId: 'Input stage.Motor unit.Pinion'}),
    ),
  );
  expect(queryButton('Select Pinion')).toBeSelected();
});

test('hiding an assembly hides its parts', async () => {
  await renderSheet();
  pressButtons('Hide Output stage', 'Expand Output stage');
  expect(queryButton('Show Bracket R')).toBeOnTheScreen();
});

test('one part of a hidden assembly can be shown', async () => {
  await renderSheet();
  pressButtons('Hide Output stage', 'Expand Output stage', 'Show Shaft');
  expect(screen.getByText('6 parts · 2 hidden')).toBeOnTheScreen();
});

test('isolating hides everything else', async () => {
  const {store} = await renderSheet();
  pressButtons('Select Base plate', 'Isolate Base plate');
  expect(selectActiveModel(store.getState()).viewState.hiddenPartIds).toEqual([
    'Output stage',
    'Input stage',
  ]);
});

test('"Show all" shows every part', async () => {
  const {store} = await renderSheet();
  pressButtons('Hide Base plate', 'Hide Input stage', 'Show all');
  expect(selectActiveModel(store.getState()).viewState.hiddenPartIds).toEqual(
    [],
  );
});

test('a guest cannot hide parts', async () => {
  const {store} = await renderSheet();
  act(() => placeActiveModel(store, 0));
  act(() =>
    store.dispatch(applySharedLayout(selectSharedLayout(store.getState()))),
  );
  expect(queryButton('Hide Base plate')).toBeDisabled();
});

test('a live update keeps the search', async () => {
  const {loadTree} = await renderSheet();
  enterSearchText('brack');
  await loadTree([{name: 'Bracket M'}, ...GEAR_DRIVE_CHILDREN]);
  expect(screen.getByText('3 of 7 parts')).toBeOnTheScreen();
});

test('mounts only a window of 1,500 rows', async () => {
  await renderSheet({
    children: Array.from({length: 1500}, (_value, index) => ({
      name: `Roller ${index}`,
    })),
  });
  expect(screen.getAllByLabelText(/^Select Roller/).length).toBeLessThan(60);
});

test('notes a part that failed to load', async () => {
  await renderSheet({
    notes: [
      {
        kind: 'failedPart',
        partName: 'Base plate',
        partId: 'Base plate',
        count: 1,
      },
    ],
  });
  expect(screen.getByText('Base plate could not be loaded.')).toBeOnTheScreen();
});

test('shows progress until the model loads', async () => {
  await renderSheet({isLoaded: false});
  expect(
    screen.getByRole('progressbar', {name: 'Loading the structure'}),
  ).toBeOnTheScreen();
});

test('offers Retry for a failed model', async () => {
  const {store, modelId} = await renderSheet({isLoaded: false});
  act(() =>
    store.dispatch(
      modelStatusChanged({
        modelId,
        state: 'failed',
        errorCode: 'cad/unavailable',
      }),
    ),
  );
  pressButtons('Retry');
  expect(selectActiveModel(store.getState()).state).toBe('loading');
});

test('enables Retry for failed parts while others download', async () => {
  const {store, modelId} = await renderSheet();
  const status = {partCount: 6, missingPartCount: 2, isStreaming: true};
  act(() =>
    store.dispatch(
      modelStatusChanged({modelId, ...status, hasFailedRequests: true}),
    ),
  );
  expect(queryButton('Retry')).not.toBeBusy();
});

test('distinguishes a failed part from one that is downloading', async () => {
  await renderSheet({missingPartIndices: [0, 1], failedPartIndices: [1]});
  pressButtons('Expand Output stage');
  expect(queryButton('Select Base plate')).toHaveTextContent(/Downloading/);
  expect(queryButton('Select Bracket L')).toHaveTextContent(
    /Not downloaded yet/,
  );
});

test('counts the failed parts of a collapsed assembly', async () => {
  await renderSheet({failedPartIndices: [0, 1, 3]});
  expect(queryButton('Select Output stage')).toHaveTextContent(
    /2 parts missing/,
  );
});

test('starts the decal check of the unchecked studios', async () => {
  await renderSheet({
    manifest: {studios: [{elementId: 'a'}, {elementId: 'b'}]},
    uncheckedStudioIndices: [0, 1],
  });
  pressButtons('Check for decals');
  expect(
    screen.getByText('Looking for decals in 2 Part Studios…'),
  ).toBeOnTheScreen();
});
