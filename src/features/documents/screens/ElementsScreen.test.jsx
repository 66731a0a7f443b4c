import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  createCadId,
  createElementRef,
} from '../../models/__fixtures__/testStore';
import {sessionEntered} from '../../session/state/sessionSlice';
import {
  createDocument,
  createFailingOperation,
  disconnectNetwork,
  renderBrowsing,
} from '../__fixtures__/testBrowsing';
import {ElementsScreen} from './ElementsScreen';

const LARGE_BRACKETS_REF = {
  ...createElementRef('Gear drive'),
  elementId: createCadId('Brackets'),
  configuration: 'size=_2',
  configurationName: 'Large',
};

function renderElements(options) {
  const route = {params: {document: createDocument('Gear drive')}};
  return renderBrowsing(ElementsScreen, {props: {route}, ...options});
}

async function pressButtons(...labels) {
  for (const label of labels) {
    await userEvent.press(await screen.findByLabelText(label));
  }
}

test('lists Assemblies before Part Studios', async () => {
  renderElements();
  const [firstRow, secondRow] = await screen.findAllByRole('button', {
    name: /^Open /,
  });
  expect(firstRow).toHaveTextContent('Gear driveAssemblyOpen');
  expect(secondRow).toHaveTextContent('BracketsPart StudioOpen');
});

test('shows the empty state for a document without models', async () => {
  renderElements({operations: {listElements: () => ({elements: []})}});
  expect(await screen.findByText('No models here')).toBeOnTheScreen();
});

describe('search', () => {
  async function searchTabs(text) {
    renderElements();
    fireEvent.changeText(await screen.findByLabelText('Search tabs'), text);
  }

  test('matches words in any order', async () => {
    await searchTabs(' DRIVE  gear');
    expect(screen.getByRole('button', {name: /^Open /})).toHaveAccessibleName(
      'Open Gear drive',
    );
  });

  test('shows the empty state when nothing matches', async () => {
    await searchTabs('turbine');
    expect(screen.getByText('No results')).toBeOnTheScreen();
  });
});

describe('space', () => {
  test('a tap opens Space with only that element', async () => {
    const {listOpenRefs, navigation, openModels} = renderElements();
    openModels(['Motor']);
    await pressButtons('Open Brackets');
    expect(listOpenRefs()).toMatchObject([{name: 'Brackets'}]);
    expect(navigation.navigate).toHaveBeenCalledWith('Space');
  });

  test('"Add to space" keeps the open models', async () => {
    const {listOpenRefs, openModels} = renderElements();
    openModels(['Motor']);
    await pressButtons('Add Brackets to space');
    expect(listOpenRefs()).toMatchObject([{name: 'Motor'}, {name: 'Brackets'}]);
  });

  test('the bar with the model count navigates to Space', async () => {
    const {navigation, openModels} = renderElements();
    openModels(['Motor']);
    await pressButtons('1 of 4 models in your space');
    expect(navigation.navigate).toHaveBeenCalledWith('Space');
  });

  test('rejects a fifth model', async () => {
    const {navigation, openModels} = renderElements();
    openModels(['A', 'B', 'C', 'D']);
    await pressButtons('Add Brackets to space');
    expect(screen.getByText('Remove a model first.')).toBeOnTheScreen();
    expect(navigation.navigate).not.toHaveBeenCalled();
  });

  test.each([
    ['guest', 'Leave and open', null],
    ['host', 'Open for everyone', 'space-1'],
  ])(
    'asks a %s before replacing the session’s models',
    async (role, confirmLabel, sharedSpaceId) => {
      const {listOpenRefs, store} = renderElements();
      act(() =>
        store.dispatch(
          sessionEntered({sessionId: 'session-1', role, sharedSpaceId}),
        ),
      );

      await pressButtons('Open Brackets');
      expect(listOpenRefs()).toEqual([]);
      await pressButtons(confirmLabel);

      await waitFor(() =>
        expect(listOpenRefs()).toMatchObject([{name: 'Brackets'}]),
      );
    },
  );
});

describe('offline', () => {
  async function renderOffline() {
    const context = renderElements({
      downloadedRefs: [createElementRef('Gear drive')],
    });
    await screen.findByHintText('Assembly, downloaded');
    await disconnectNetwork();
    return context;
  }

  test('marks the element that is not downloaded', async () => {
    await renderOffline();
    expect(screen.getAllByText('Not downloaded')).toHaveLength(1);
    expect(screen.queryByLabelText('Add Brackets to space')).toBeNull();
  });

  test('opens a downloaded element', async () => {
    const {listOpenRefs} = await renderOffline();
    await pressButtons('Open Gear drive');
    expect(listOpenRefs()).toHaveLength(1);
  });

  test('shows a toast for an element that is not downloaded', async () => {
    await renderOffline();
    await pressButtons('Open Brackets');
    expect(screen.getByText(/isn’t on your phone yet/)).toBeOnTheScreen();
  });
});

describe('refused listing', () => {
  const refuseAccess = createFailingOperation('cad/no-access');

  test('purges a document that is no longer shared', async () => {
    const {modelCache} = renderElements({
      operations: {listElements: refuseAccess, getDocument: refuseAccess},
    });
    await screen.findByText('No longer available');
    await waitFor(() =>
      expect(modelCache.removeDocument).toHaveBeenCalledWith(
        createCadId('Gear drive'),
      ),
    );
  });

  test('keeps a document that is still readable', async () => {
    const getDocument = jest.fn();
    const {modelCache} = renderElements({
      operations: {listElements: refuseAccess, getDocument},
    });
    await waitFor(() => expect(getDocument).toHaveBeenCalled());
    await screen.findByLabelText('Retry');
    expect(modelCache.removeDocument).not.toHaveBeenCalled();
  });
});

describe('versions and configurations', () => {
  test.each([
    ['V1', {workspaceId: createCadId('Main'), versionId: createCadId('V1')}],
    ['Lighter', {workspaceId: createCadId('Lighter'), versionId: null}],
  ])('opens an element of %s, labelled', async (versionName, ids) => {
    const {listOpenRefs} = renderElements();
    await pressButtons(
      'Workspace or version: Main',
      versionName,
      'Open Brackets',
    );
    expect(listOpenRefs()).toMatchObject([{...ids, versionName}]);
  });

  test('marks only a configurable element, and configures it', async () => {
    const elementIds = [createCadId('Brackets')];
    const {listOpenRefs} = renderElements({
      operations: {listConfigurableElements: () => ({elementIds})},
    });
    await pressButtons(/^Configure /, 'Large', 'Open this configuration');
    await screen.findByLabelText('1 of 4 models in your space');
    expect(listOpenRefs()).toMatchObject([
      {name: 'Brackets', configurationName: 'Large'},
    ]);
  });

  test('opens a downloaded configuration offline', async () => {
    const {listOpenRefs} = renderElements({
      downloadedRefs: [LARGE_BRACKETS_REF],
    });
    await screen.findByLabelText('Open Brackets');
    await disconnectNetwork();
    await pressButtons('Open Brackets · Large');
    expect(listOpenRefs()).toMatchObject([{configuration: 'size=_2'}]);
  });

  test('omits a configuration that was downloaded for another version', async () => {
    renderElements({downloadedRefs: [LARGE_BRACKETS_REF]});
    await screen.findByText('Large');
    await pressButtons('Workspace or version: Main', 'V1');
    await screen.findByLabelText('Open Brackets');
    expect(screen.queryByText('Large')).toBeNull();
  });

  test('opens a configuration, labelled', async () => {
    const {listOpenRefs} = renderElements();
    await pressButtons(
      'Configurations',
      'Large',
      'Ribs',
      'Open this configuration',
    );
    await screen.findByLabelText('1 of 4 models in your space');
    expect(listOpenRefs()).toMatchObject([
      {configuration: 'size=_2&ribs=true', configurationName: 'Large, Ribs on'},
    ]);
  });

  test('rejects a length outside its range', async () => {
    const {listOpenRefs} = renderElements();
    await pressButtons('Configurations');
    fireEvent.changeText(await screen.findByLabelText('Length'), '900');
    await pressButtons('Open this configuration');
    await screen.findByText('Enter a number from 50 to 500 mm.');
    expect(listOpenRefs()).toEqual([]);
  });

  test('shows the empty state for an element without inputs', async () => {
    renderElements({operations: {getConfiguration: () => ({parameters: []})}});
    await pressButtons('Configurations');
    expect(await screen.findByText('No configurations')).toBeOnTheScreen();
  });
});
