import {FlashList} from '@shopify/flash-list';
import {focusManager} from '@tanstack/react-query';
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
  test('sends one request per source for a burst of keystrokes', async () => {
    const {cad} = await renderDocuments({documentNames: MANY_NAMES});
    ['J', 'Jig 19', ' JIG 1999 '].forEach(typeSearchText);

    await screen.findByLabelText('Open Jig 1999');

    expect(listRequests(cad).filter(({searchText}) => searchText)).toEqual([
      {source: 'mine', searchText: '1999', offset: 0},
      {source: 'shared', searchText: '1999', offset: 0},
    ]);
  });

  test('finds an unlisted document by its words in any order', async () => {
    await renderDocuments({
      documentNames: [...MANY_NAMES, 'Gear drive', 'Belt drive'],
    });
    typeSearchText('drive  GEAR');
    await screen.findByLabelText('Open Gear drive');
    expect(screen.getAllByLabelText(/^Open /)).toHaveLength(1);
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
    expect(Math.max(...offsets)).toBeLessThan(100);
  });

  test('updates a scrolled list on focus from its first pages alone', async () => {
    const documentNames = [...MANY_NAMES];
    const {cad} = await renderDocuments({documentNames});
    await scrollUntilLoaded(100);
    const documentCount = getListProps().data.length;
    documentNames.unshift('Cart');
    cad.callOperation.mockClear();

    act(() => focusManager.onFocus());

    await screen.findByLabelText('Open Cart');
    expect(getListProps().data).toHaveLength(documentCount + 1);
    expect(listRequests(cad).map(({offset}) => offset)).toEqual([0, 0]);
  });

  test('keeps the list under a banner when it fails', async () => {
    const {operations} = await renderDocuments();
    operations.listDocuments = createFailingOperation('cad/quota-exceeded');

    await pullToRefresh();

    await screen.findByText(/API quota is spent/);
    expect(screen.getByLabelText('Open Workbench')).toBeOnTheScreen();
  });
});

describe('a failed second page', () => {
  async function renderFailedPage() {
    const documents = MANY_NAMES.slice(0, 30).map(createDocument);
    const listDocuments = ({offset}) =>
      offset === 0
        ? {documents: documents.slice(0, 20), nextOffset: 20}
        : Promise.reject({code: 'cad/unavailable'});
    const {operations} = await renderDocuments({operations: {listDocuments}});
    act(getListProps().onEndReached);
    await screen.findByText(/Couldn’t load more documents/);
    operations.listDocuments = ({offset}) => ({
      documents: documents.slice(offset),
      nextOffset: null,
    });
  }

  test('shows no document count', async () => {
    await renderFailedPage();
    expect(screen.queryByText(/20 documents/)).toBeNull();
  });

  test('loads on Retry', async () => {
    await renderFailedPage();
    fireEvent.press(screen.getByLabelText('Retry'));
    expect(await screen.findByText('30 documents')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function selectFilter(name) {
    fireEvent.press(await screen.findByLabelText(`${name} documents`));
  }

  test('shows the empty state of the selected filter', async () => {
    await renderDocuments();
    await selectFilter('Shared');
    expect(
      await screen.findByText('Nothing shared with you yet'),
    ).toBeOnTheScreen();
  });

  test('keeps each filter’s documents apart offline', async () => {
    await renderDocuments();
    await selectFilter('Acme');
    await screen.findByLabelText('Open Conveyor');
    await disconnectNetwork();
    await screen.findByText('1 saved document');

    await selectFilter('All');

    expect(await screen.findByText('2 saved documents')).toBeOnTheScreen();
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
