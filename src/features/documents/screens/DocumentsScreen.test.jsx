import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {modelReducers, openElement} from '../../models';
import {
  createElementRef,
  placeActiveModel,
} from '../../models/__fixtures__/testStore';
import {
  createDocument,
  createFailingOperation,
  disconnectNetwork,
  renderBrowsing,
} from '../__fixtures__/testBrowsing';
import {DocumentsScreen} from './DocumentsScreen';

const MANY_NAMES = Array.from({length: 2000}, (_, index) => `Jig ${index}`);

async function renderDocuments(options) {
  const context = renderBrowsing(DocumentsScreen, options);
  await screen.findAllByLabelText(/^Open /);
  return context;
}

function getListProps() {
  return screen.UNSAFE_getByType(FlashList.type).props;
}

function pullToRefresh() {
  return act(getListProps().refreshControl.props.onRefresh);
}

async function scrollUntilLoaded(documentCount) {
  while (getListProps().data.length < documentCount) {
    const {data, onEndReached} = getListProps();
    act(onEndReached);
    await waitFor(() => expect(getListProps().data).not.toBe(data));
  }
}

function typeSearchText(text) {
  fireEvent.changeText(screen.getByLabelText('Search documents'), text);
}

function listRequests(cad) {
  return cad.callOperation.mock.calls
    .filter(([operation]) => operation === 'listDocuments')
    .map(([, parameters]) => parameters);
}

test('shows skeletons until the documents arrive', async () => {
  renderBrowsing(DocumentsScreen, {
    operations: {listDocuments: () => new Promise(() => {})},
  });
  expect(await screen.findByLabelText('Loading documents')).toBeOnTheScreen();
});

test('shows a document’s name and modified time', async () => {
  await renderDocuments();
  expect(screen.getByLabelText('Open Workbench')).toHaveTextContent(
    'Workbench12 Dec 2020',
  );
});

test('opens the element picker for a tapped document', async () => {
  const {navigation} = await renderDocuments();
  fireEvent.press(screen.getByLabelText('Open Workbench'));
  expect(navigation.navigate).toHaveBeenCalledWith('Elements', {
    document: expect.objectContaining({name: 'Workbench'}),
  });
});

test('shows the empty message for an account without documents', async () => {
  renderBrowsing(DocumentsScreen, {documentNames: []});
  expect(
    await screen.findByText('No documents in your CAD account yet.'),
  ).toBeOnTheScreen();
});

test('continues past a page that holds only folders', async () => {
  const listDocuments = ({offset}) =>
    offset === 0
      ? {documents: [], nextOffset: 20}
      : {documents: [createDocument('Cart')], nextOffset: null};
  renderBrowsing(DocumentsScreen, {operations: {listDocuments}});
  expect(await screen.findByLabelText('Open Cart')).toBeOnTheScreen();
});

test('marks only the pinned document', async () => {
  const pins = {
    ...modelReducers.pins(undefined, {type: 'test/started'}),
    pinsByDocumentId: {[createDocument('Workbench').documentId]: {}},
  };
  await renderDocuments({preloadedState: {pins}});
  expect(screen.getByLabelText(/is pinned$/)).toHaveAccessibleName(
    'Workbench is pinned',
  );
});

test('reopens a recent space with all of its models', async () => {
  const {listOpenRefs, openModels, store} = await renderDocuments();
  openModels(['Motor', 'Frame']);
  act(() => placeActiveModel(store, 0));
  act(() => store.dispatch(openElement(createElementRef('Cart'))));

  fireEvent.press(await screen.findByLabelText('Resume Motor + Frame'));

  expect(listOpenRefs()).toMatchObject([{name: 'Motor'}, {name: 'Frame'}]);
});

describe('search', () => {
  test('sends one request for a burst of keystrokes', async () => {
    const {cad} = await renderDocuments({documentNames: MANY_NAMES});
    ['J', 'Jig 19', ' JIG 1999 '].forEach(typeSearchText);

    await screen.findByLabelText('Open Jig 1999');

    expect(listRequests(cad).filter(({searchText}) => searchText)).toEqual([
      {searchText: 'jig 1999', offset: 0},
    ]);
  });

  test('shows the empty state when nothing matches', async () => {
    await renderDocuments();
    typeSearchText('turbine');
    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  test('uses the saved documents offline', async () => {
    await renderDocuments();
    await disconnectNetwork();
    typeSearchText('bench');
    expect(await screen.findByLabelText(/^Open /)).toHaveAccessibleName(
      'Open Workbench',
    );
  });
});

describe('refresh', () => {
  test('does not request every loaded page again', async () => {
    const {cad} = await renderDocuments({documentNames: MANY_NAMES});
    await scrollUntilLoaded(200);
    cad.callOperation.mockClear();

    await pullToRefresh();

    const offsets = listRequests(cad).map(({offset}) => offset);
    expect(offsets).toContain(0);
    expect(offsets).not.toContain(180);
  });

  test('keeps the list under a banner when it fails', async () => {
    const {operations} = await renderDocuments();
    operations.listDocuments = createFailingOperation('cad/quota-exceeded');

    await pullToRefresh();

    await screen.findByText(/API quota is spent/);
    expect(screen.getByLabelText('Open Workbench')).toBeOnTheScreen();
  });
});

test('Retry repeats a failed first request', async () => {
  const {operations} = renderBrowsing(DocumentsScreen, {
    operations: {listDocuments: createFailingOperation('cad/unavailable')},
  });
  await screen.findByText('Couldn’t load your documents');
  operations.listDocuments = () => ({
    documents: [createDocument('Cart')],
    nextOffset: null,
  });

  fireEvent.press(screen.getByLabelText('Retry'));

  expect(await screen.findByLabelText('Open Cart')).toBeOnTheScreen();
});

test('keeps the list under a banner offline', async () => {
  await renderDocuments();
  await disconnectNetwork();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Open /)).toHaveLength(2);
});
