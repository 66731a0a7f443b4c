import {NavigationContext} from '@react-navigation/native';
import {onlineManager} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {
  addElement,
  getModelKey,
  modelReducers,
  selectModels,
} from '../../models';
import {createMemoryFiles} from '../../models/__fixtures__/testFiles';
import {
  createCadId,
  createElementRef,
} from '../../models/__fixtures__/testStore';
import {commentsReducer} from '../../comments';
import {sessionReducer} from '../../session';
import {viewsReducer} from '../../views';
import {TEST_PARAMETERS} from './testParameters';

export function createDocument(name) {
  return {
    documentId: createCadId(name),
    workspaceId: createCadId('Main'),
    workspaceName: 'Main',
    name,
    modifiedAt: Date.parse('2020-12-12T12:00:00'),
  };
}

function createElement(name, kind) {
  return {elementId: createCadId(name), kind, name, microversionId: null};
}

function createRevision(name) {
  return {
    id: createCadId(name),
    name,
    createdAt: 0,
    microversionId: createCadId(`At ${name}`),
  };
}

function createOperations(documentNames) {
  const namesBySource = {
    mine: documentNames,
    shared: [],
    recent: documentNames.slice(0, 1),
    company: ['Conveyor'],
  };
  return {
    listDocuments({source, searchText, offset}) {
      const names = namesBySource[source].filter(name =>
        name.toLowerCase().includes(searchText),
      );
      return {
        documents: names.slice(offset, offset + 20).map(createDocument),
        nextOffset: offset + 20 < names.length ? offset + 20 : null,
      };
    },
    listOrganizations: () => ({
      organizations: [{id: createCadId('Acme'), kind: 'company', name: 'Acme'}],
    }),
    listConfigurableElements: () => ({elementIds: []}),
    listElements: () => ({
      elements: [
        createElement('Brackets', 'partStudio'),
        createElement('Gear drive', 'assembly'),
      ],
    }),
    listVersions: () => ({
      workspaces: ['Main', 'Lighter'].map(createRevision),
      versions: [createRevision('V1')],
    }),
    getConfiguration: () => ({parameters: Object.values(TEST_PARAMETERS)}),
    encodeConfiguration: ({values}) => ({
      configuration: String(new URLSearchParams(values)),
    }),
    getThumbnails: () => new Promise(() => {}),
  };
}

/** Renders a browsing screen against a CAD account whose `operations` can be replaced. */
export function renderBrowsing(
  Component,
  {
    documentNames = ['Gear drive', 'Workbench'],
    downloadedRefs = [],
    operations: overrides,
    preloadedState,
    props,
  } = {},
) {
  // React Query and FlashList update from timers, which then run only inside `act`.
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  const operations = {...createOperations(documentNames), ...overrides};
  const navigation = {
    addListener: () => () => {},
    isFocused: () => true,
    navigate: jest.fn(),
    popTo: jest.fn(),
  };
  const serviceOverrides = {
    cad: {
      getOrigin: () => 'https://acme.onshape.com',
      callOperation: jest.fn(async (name, parameters) =>
        operations[name](parameters),
      ),
    },
    files: createMemoryFiles(),
    links: {openUrl: jest.fn()},
    modelCache: {
      listModels: async () =>
        downloadedRefs.map(elementRef => ({
          modelKey: getModelKey(elementRef),
          elementRef,
        })),
      removeDocument: jest.fn(),
    },
    network: {
      isOnline: () => onlineManager.isOnline(),
      subscribe: onlineManager.subscribe,
    },
  };
  const {services, store} = renderWithProviders(
    <NavigationContext value={navigation}>
      <Component navigation={navigation} {...props} />
    </NavigationContext>,
    {
      services: serviceOverrides,
      preloadedState,
      reducers: {
        ...modelReducers,
        comments: commentsReducer,
        session: sessionReducer,
        views: viewsReducer,
      },
    },
  );

  return {
    ...services,
    navigation,
    operations,
    store,
    listOpenRefs: () =>
      selectModels(store.getState()).map(model => model.elementRef),
    openModels: names =>
      act(() =>
        names.forEach(name =>
          store.dispatch(addElement(createElementRef(name))),
        ),
      ),
  };
}

export function disconnectNetwork() {
  return act(async () => onlineManager.setOnline(false));
}

export function createFailingOperation(code) {
  return () => Promise.reject({code});
}
