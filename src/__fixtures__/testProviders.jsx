import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {cleanup, configure, render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';

import {ConfirmProvider, ToastProvider} from '../components';
import {preferencesReducer} from '../features/preferences';
import {ServicesContext} from '../services';
import {createStore} from '../store/createStore';

const queryClients = [];

configure({asyncUtilTimeout: 30_000});

// Clearing cancels the garbage collection timers that would keep Jest running.
afterEach(() => {
  cleanup();
  queryClients.splice(0).forEach(queryClient => queryClient.clear());
});

function createSubscribeMock() {
  return jest.fn(() => () => {});
}

function createTestAuth() {
  const state = {
    user: {id: 'user-1', displayName: 'Designer', email: 'user@example.com'},
    isRestoring: false,
  };
  return {
    getState: () => state,
    subscribe: createSubscribeMock(),
    changeDisplayName: jest.fn(),
    signOut: jest.fn(),
  };
}

function createTestServices(overrides) {
  let uuidCount = 0;
  return {
    user: {id: 'user-1'},
    appState: {
      isForeground: () => true,
      isActive: () => true,
      subscribe: createSubscribeMock(),
      subscribeToActive: createSubscribeMock(),
    },
    auth: createTestAuth(),
    backButton: {subscribe: createSubscribeMock()},
    crashLog: {recordError: jest.fn()},
    createUuid: () => `uuid-${(uuidCount += 1)}`,
    flushState: async () => {},
    haptics: {
      playSelection: jest.fn(),
      playImpact: jest.fn(),
      playSuccess: jest.fn(),
    },
    linkQueue: {subscribe: createSubscribeMock()},
    network: {isOnline: () => true, subscribe: createSubscribeMock()},
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {retry: false, gcTime: Infinity},
        mutations: {gcTime: Infinity},
      },
    }),
    ...overrides,
  };
}

/** Renders `element` under the app's providers. `services` extends the defaults. */
export function renderWithProviders(
  element,
  {services: overrides, reducers, preloadedState} = {},
) {
  const services = createTestServices(overrides);
  queryClients.push(services.queryClient);
  const store = createStore({
    reducer: {preferences: preferencesReducer, ...reducers},
    preloadedState,
    services,
  });

  function TestProviders({children}) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <Provider store={store}>
            <QueryClientProvider client={services.queryClient}>
              <ToastProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ToastProvider>
            </QueryClientProvider>
          </Provider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  return {...render(element, {wrapper: TestProviders}), store, services};
}
