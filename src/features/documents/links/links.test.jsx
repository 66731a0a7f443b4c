import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {selectModels} from '../../models';
import {createCadId} from '../../models/__fixtures__/testStore';
import {
  createDocument,
  createFailingOperation,
  disconnectNetwork,
  renderBrowsing,
} from '../__fixtures__/testBrowsing';
import {ModelPickerSheet} from '../components/ModelPickerSheet';
import {DocumentsScreen} from '../screens/DocumentsScreen';
import {ElementsScreen} from '../screens/ElementsScreen';

const DOCUMENT = createDocument('Gear drive');
const DOCUMENT_URL = `https://acme.onshape.com/documents/${DOCUMENT.documentId}`;
const MAIN_PATH = `/w/${createCadId('Main')}`;
const VERSION_PATH = `/v/${createCadId('V1')}`;
const TAB_PATH = `/e/${createCadId('Gear drive')}`;
const TAB_URL = DOCUMENT_URL + MAIN_PATH + TAB_PATH;

async function renderPicker(Component, {operations, props} = {}) {
  const context = renderBrowsing(Component, {
    props,
    operations: {
      getDocument: () => DOCUMENT,
      getElementType: ({elementId}) => ({
        element:
          elementId === createCadId('Sheet')
            ? {name: 'Sheet', type: 'drawing'}
            : null,
      }),
      ...operations,
    },
  });
  await screen.findByLabelText('Open Gear drive');
  return context;
}

function pasteText(text) {
  fireEvent.changeText(screen.getByLabelText('Search documents'), text);
}

async function openLink({navigation}, text) {
  navigation.navigate.mockClear();
  pasteText(text);
  await waitFor(() => expect(navigation.navigate).toHaveBeenCalled());
}

test.each([
  ['the default workspace', MAIN_PATH, {versionId: null, versionName: null}],
  [
    'a branch',
    `/w/${createCadId('Lighter')}`,
    {workspaceId: createCadId('Lighter'), versionName: 'Lighter'},
  ],
  [
    'a version',
    VERSION_PATH,
    {
      workspaceId: createCadId('Main'),
      versionId: createCadId('V1'),
      versionName: 'V1',
    },
  ],
])('opens a tab of %s', async (_name, revisionPath, expectedFields) => {
  const context = await renderPicker(DocumentsScreen);
  await openLink(context, DOCUMENT_URL + revisionPath + TAB_PATH);
  expect(context.listOpenRefs()).toMatchObject([
    {name: 'Gear drive', ...expectedFields},
  ]);
});

test('reads a link past the length limit of a search', async () => {
  const context = await renderPicker(DocumentsScreen);
  await openLink(
    context,
    `${'word '.repeat(60)}${TAB_URL}?configuration=size%3D_2`,
  );
  expect(context.listOpenRefs()).toMatchObject([
    {configuration: 'size=_2', configurationName: 'Large'},
  ]);
});

test('applies the exploded view of a link', async () => {
  const context = await renderPicker(DocumentsScreen);
  await openLink(context, `${TAB_URL}?explodedView=MK%2F1`);
  const [model] = selectModels(context.store.getState());
  expect(model.viewState).toMatchObject({explodeStyle: 'cad:MK/1', explode: 1});
});

test('a link without a tab lists the tabs of its version', async () => {
  const context = await renderPicker(DocumentsScreen);
  await openLink(context, DOCUMENT_URL + VERSION_PATH);
  expect(context.navigation.navigate).toHaveBeenCalledWith('Elements', {
    document: DOCUMENT,
    revision: expect.objectContaining({versionName: 'V1'}),
  });
});

test.each([
  ['This tab is a drawing', `${MAIN_PATH}/e/${createCadId('Sheet')}`],
  ['Tab not found', `${MAIN_PATH}/e/${createCadId('Deleted')}`],
  ['No longer available', `/w/${createCadId('Deleted')}${TAB_PATH}`],
  [
    'Configuration not available',
    `${MAIN_PATH}${TAB_PATH}?configuration=size%3D_9`,
  ],
  [
    'A point in the history',
    `${MAIN_PATH}/m/${createCadId('Edit')}${TAB_PATH}`,
  ],
])('shows "%s" and keeps the open space', async (title, path) => {
  const {listOpenRefs, openModels} = await renderPicker(DocumentsScreen);
  openModels(['Workbench']);
  pasteText(DOCUMENT_URL + path);
  await screen.findByText(title);
  expect(listOpenRefs()).toMatchObject([{name: 'Workbench'}]);
});

test.each([
  ['V1', {versionId: createCadId('V1')}],
  ['Main', {workspaceId: createCadId('Main'), versionId: null}],
  ['Lighter', {workspaceId: createCadId('Lighter'), versionId: null}],
])(
  'opens %s for the point in the history that it is at',
  async (name, expectedFields) => {
    const context = await renderPicker(DocumentsScreen);
    const historyPath = `/m/${createCadId(`At ${name}`)}`;
    await openLink(context, DOCUMENT_URL + historyPath + TAB_PATH);
    expect(context.listOpenRefs()).toMatchObject([expectedFields]);
  },
);

test('a point in the history opens its workspace on confirmation', async () => {
  const {listOpenRefs} = await renderPicker(DocumentsScreen);
  pasteText(`${DOCUMENT_URL}/m/${createCadId('Edit')}${TAB_PATH}`);
  fireEvent.press(await screen.findByLabelText('Open the latest'));
  await waitFor(() =>
    expect(listOpenRefs()).toMatchObject([{name: 'Gear drive'}]),
  );
});

test.each([
  ['acme', /isn’t shared with your Onshape account/],
  ['supplier', /It’s on supplier\.onshape\.com/],
  ['www', /It’s on cad\.onshape\.com/],
])('explains a refusal on the host %s', async (subdomain, expectedMessage) => {
  await renderPicker(DocumentsScreen, {
    operations: {getDocument: createFailingOperation('cad/no-access')},
  });
  pasteText(TAB_URL.replace('acme', subdomain));
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('rejects a truncated link with a message', async () => {
  await renderPicker(DocumentsScreen);
  pasteText(TAB_URL.slice(0, -4));
  expect(await screen.findByText(/isn’t a whole link/)).toBeOnTheScreen();
});

test('Retry opens a link after an outage', async () => {
  const {listOpenRefs, operations} = await renderPicker(DocumentsScreen);
  const {listElements} = operations;
  operations.listElements = createFailingOperation('cad/unavailable');
  pasteText(TAB_URL);
  const retryButton = await screen.findByLabelText('Retry');
  operations.listElements = listElements;
  fireEvent.press(retryButton);
  await waitFor(() => expect(listOpenRefs()).toHaveLength(1));
});

test('a link that was opened before opens offline', async () => {
  const context = await renderPicker(DocumentsScreen);
  const url = `${TAB_URL}?configuration=size%3D_2`;
  await openLink(context, url);
  await openLink(context, TAB_URL);
  await disconnectNetwork();
  context.cad.callOperation.mockRejectedValue({code: 'network/unreachable'});
  await openLink(context, url);
  expect(context.listOpenRefs()).toMatchObject([{configuration: 'size=_2'}]);
});

test('a slow link does not replace a later one', async () => {
  let resolveVersions;
  const versionsPromise = new Promise(resolve => {
    resolveVersions = resolve;
  });
  const context = await renderPicker(DocumentsScreen, {
    operations: {listVersions: () => versionsPromise},
  });
  pasteText(DOCUMENT_URL + VERSION_PATH + TAB_PATH);
  await openLink(context, TAB_URL);
  await act(async () =>
    resolveVersions({
      workspaces: [],
      versions: [{id: createCadId('V1'), name: 'V1'}],
    }),
  );
  await waitFor(() => expect(context.queryClient.isMutating()).toBe(0));
  expect(context.listOpenRefs()).toMatchObject([{versionId: null}]);
});

test('a link pasted in Add a model keeps the open models', async () => {
  const onClose = jest.fn();
  const {listOpenRefs, openModels} = await renderPicker(ModelPickerSheet, {
    props: {onClose},
  });
  openModels(['Workbench']);
  pasteText(TAB_URL);
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(listOpenRefs()).toMatchObject([
    {name: 'Workbench'},
    {name: 'Gear drive'},
  ]);
});

test('Open in Onshape uses the account’s host and the chosen version', async () => {
  const {links} = await renderPicker(ElementsScreen, {
    props: {route: {params: {document: DOCUMENT}}},
  });
  fireEvent.press(screen.getByLabelText('Workspace or version: Main'));
  fireEvent.press(await screen.findByText('V1'));
  await screen.findByLabelText('Open Gear drive');
  fireEvent.press(screen.getByLabelText('Open in Onshape'));
  expect(links.openUrl).toHaveBeenCalledWith(DOCUMENT_URL + VERSION_PATH);
});
