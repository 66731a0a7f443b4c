import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  pickParts,
  selectActiveModel,
  selectSelection,
  selectShownSelection,
  viewStateApplied,
} from '../../models';
import {useShownMicroversionId} from '../../models/hooks/useShownMicroversionId';
import {
  enterSearchText,
  pressButtons,
  queryButton,
  renderSheet,
} from '../__fixtures__/testSheet';

jest.mock('../../models/hooks/useShownMicroversionId');

const createBolt = id => ({name: 'Bolt', id, cadPartId: 'bolt'});
const CHILDREN = [
  {name: 'Plate'},
  createBolt('bolt1'),
  {name: 'Stage', children: [createBolt('bolt2'), {name: 'Gear'}]},
];
const BOLT_IDS = ['bolt1', 'Stage.bolt2'];
const ROWS = [
  {
    occurrenceIds: BOLT_IDS,
    partNumber: 'GD-901',
    materialName: 'Steel',
    massKilograms: 0.25,
  },
  {occurrenceIds: ['Plate'], massKilograms: 3},
  {occurrenceIds: ['Stage.Gear'], massKilograms: 0.6},
];

const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(10));

async function renderBoltedModel({rows = ROWS, ...options} = {}) {
  const callOperation = jest.fn(async () => ({rows}));
  const sheet = await renderSheet({
    children: CHILDREN,
    cad: {callOperation},
    batchedModel: {getPartGeometry: () => null},
    ...options,
  });
  return {...sheet, callOperation};
}

async function openList(name) {
  fireEvent.press(screen.getByRole('tab', {name}));
  await flushTimers();
}

async function runSearch(text) {
  enterSearchText(text);
  await flushTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  useShownMicroversionId.mockReturnValue('first');
});

describe('bill of materials', () => {
  test('is not requested for the tree', async () => {
    const {callOperation} = await renderBoltedModel();
    await flushTimers();
    expect(callOperation).not.toHaveBeenCalled();
  });

  test('is requested once for both lists and a search', async () => {
    const {callOperation} = await renderBoltedModel();
    await openList('Parts');
    await openList('Tree');
    await runSearch('bolt');
    expect(callOperation).toHaveBeenCalledTimes(1);
  });

  test('adds the number and material to a group', async () => {
    await renderBoltedModel();
    await openList('Parts');
    expect(
      queryButton('Select Bolt, quantity 2, GD-901 · Steel'),
    ).toBeOnTheScreen();
  });

  test("joins a Part Studio's rows by CAD part id", async () => {
    await renderBoltedModel({rows: [{cadPartId: 'Plate', partNumber: 'P-1'}]});
    await openList('Parts');
    expect(queryButton('Select Plate, quantity 1, P-1')).toBeOnTheScreen();
  });

  test('sums the mass of every occurrence', async () => {
    await renderBoltedModel();
    await openList('Parts');
    expect(screen.getByText('4 parts · 4.1 kg')).toBeOnTheScreen();
  });

  test('shows a partly known mass only as a lower bound', async () => {
    await renderBoltedModel({rows: ROWS.slice(0, 2)});
    await openList('Parts');
    expect(screen.getByText(/kg/)).toHaveTextContent(
      'At least 3.5 kg. No mass for 1 part.',
    );
  });

  test('withdraws the mass when the request after an edit fails', async () => {
    const {callOperation, loadTree} = await renderBoltedModel();
    await openList('Parts');
    callOperation.mockRejectedValue({code: 'cad/unavailable'});
    useShownMicroversionId.mockReturnValue('second');
    await loadTree(CHILDREN);
    await flushTimers();
    expect(callOperation).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/kg/)).toBeNull();
  });

  test('can be retried after a refusal', async () => {
    const {callOperation} = await renderBoltedModel();
    callOperation.mockRejectedValueOnce({code: 'cad/no-access'});
    await openList('Parts');
    pressButtons('Retry');
    await flushTimers();
    expect(screen.getByText('4 parts · 4.1 kg')).toBeOnTheScreen();
  });

  test('is not needed for quantities', async () => {
    onlineManager.setOnline(false);
    await renderBoltedModel();
    await openList('Parts');
    expect(queryButton('Select Bolt, quantity 2')).toBeOnTheScreen();
    expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
  });
});

test.each([
  ['Also listed in another version', {}],
  ['Also listed in another configuration', {configuration: 'length=20'}],
  ['A different part has the same name', {elementId: 'f'.repeat(24)}],
])('two rows with one name say %j', async (expectedText, studioFields) => {
  const otherBolt = {...createBolt('bolt3'), studioKey: '01', ...studioFields};
  await renderBoltedModel({children: [...CHILDREN, otherBolt]});
  await openList('Parts');
  expect(screen.getAllByText(expectedText)).toHaveLength(2);
});

test('a group that failed to download says so', async () => {
  await renderBoltedModel({rows: [], failedPartIndices: [1, 2]});
  await openList('Parts');
  expect(
    queryButton('Select Bolt, quantity 2, Not downloaded yet'),
  ).toBeOnTheScreen();
});

describe.each(['Tree', 'Parts'])('a search in %s', listName => {
  test('lights up the parts with a number, without selecting them', async () => {
    const {store} = await renderBoltedModel();
    await openList(listName);
    await runSearch('901 gd');
    expect(selectShownSelection(store.getState()).partIds).toEqual(BOLT_IDS);
    expect(selectSelection(store.getState())).toBeNull();
  });

  test('does not light up an earlier selection', async () => {
    const {store} = await renderBoltedModel();
    await openList(listName);
    pressButtons(/^Select Plate/);
    await runSearch('bolt');
    expect(selectShownSelection(store.getState()).partIds).toEqual(BOLT_IDS);
  });

  test('also lights up a selection that is being added to', async () => {
    const {store} = await renderBoltedModel();
    await openList(listName);
    pressButtons(/^Select Plate/, 'Add more parts');
    await runSearch('bolt');
    expect(selectShownSelection(store.getState()).partIds).toContain('Plate');
  });

  test('lights up nothing once it is cleared', async () => {
    const {store} = await renderBoltedModel();
    await openList(listName);
    await runSearch('bolt');
    await runSearch('');
    expect(selectShownSelection(store.getState())).toBeNull();
  });

  test('selects and frames all results', async () => {
    const {store} = await renderBoltedModel();
    await openList(listName);
    await runSearch('bolt');
    pressButtons('2 found. Select all', 'Frame');
    expect(selectShownSelection(store.getState())).toMatchObject({
      partIds: BOLT_IDS,
      isFramed: true,
    });
  });
});

test.each([
  ['Hide', BOLT_IDS],
  ['Isolate', ['Plate', 'Stage.Gear']],
])('%s acts on a whole group', async (buttonName, expectedHiddenIds) => {
  const {store} = await renderBoltedModel();
  await openList('Parts');
  pressButtons(/^Select Bolt/, buttonName);
  expect(selectActiveModel(store.getState()).viewState.hiddenPartIds).toEqual(
    expectedHiddenIds,
  );
});

test('a selection of hidden parts can be shown', async () => {
  const {store} = await renderBoltedModel();
  await openList('Parts');
  pressButtons('Hide Bolt', /^Select Bolt/, 'Show');
  const {viewState} = selectActiveModel(store.getState());
  expect(viewState.hiddenPartIds).toEqual([]);
});

test('a part that is tapped in the scene marks its group', async () => {
  const {store, modelId} = await renderBoltedModel({rows: []});
  await openList('Parts');
  act(() => store.dispatch(pickParts({modelId, partIds: ['Stage.bolt2']})));
  await flushTimers();
  expect(queryButton('Select Bolt, quantity 2')).toBeSelected();
});

test('framing a part mentions a section that may cut it away', async () => {
  const {store, modelId} = await renderBoltedModel();
  const section = {
    normal: {x: 1, y: 0, z: 0},
    offsetMeters: 0,
    isFlipped: false,
  };
  act(() => store.dispatch(viewStateApplied({modelId, viewState: {section}})));
  await openList('Parts');
  pressButtons(/^Select Plate/);
  expect(screen.getByText('Section is on')).toBeOnTheScreen();
});
