import {QueryObserver} from '@tanstack/react-query';

import {createObservableValue} from '../features/models/__fixtures__/testStore';
import {createQueryClient} from './createQueryClient';
import {persistQueries} from './queryPersistence';
import {createRecordStorage} from './recordStorage';
import {createTestStorage} from './__fixtures__/testStorage';

const TRUE_TIME = new Date('2027-01-09');
const YEAR_AHEAD = new Date('2028-01-09');

let keyValueStorage;
let fetchList;

async function startApp() {
  const foreground = createObservableValue(true);
  const queryClient = createQueryClient({
    network: {isOnline: () => true, subscribe: () => () => {}},
    appState: {subscribe: foreground.subscribe},
  });
  const storage = createRecordStorage(keyValueStorage, 'queries/');
  await persistQueries({queryClient, storage});

  async function showList(options) {
    new QueryObserver(queryClient, {
      queryKey: ['listElements'],
      queryFn: fetchList,
      meta: {isPersisted: true},
      ...options,
    }).subscribe(() => {});
    await jest.advanceTimersByTimeAsync(0);
  }

  async function returnToForeground() {
    queryClient.mount();
    foreground.setValue(false);
    foreground.setValue(true);
    await jest.advanceTimersByTimeAsync(0);
    queryClient.unmount();
  }

  return {showList, returnToForeground};
}

async function saveListAt(savedTime, options) {
  jest.setSystemTime(savedTime);
  const app = await startApp();
  await app.showList(options);
  jest.setSystemTime(TRUE_TIME);
  fetchList.mockClear();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  keyValueStorage = createTestStorage();
  fetchList = jest.fn(async () => ['Assembly 1']);
});

test('a list saved at the true time stays fresh after a restart', async () => {
  await saveListAt(TRUE_TIME);
  await (await startApp()).showList();
  expect(fetchList).not.toHaveBeenCalled();
});

describe('a list saved with the clock a year ahead', () => {
  test('refreshes after a restart', async () => {
    await saveListAt(YEAR_AHEAD);
    await (await startApp()).showList();
    expect(fetchList).toHaveBeenCalledTimes(1);
  });

  test('refreshes when its screen opens again', async () => {
    const app = await saveListAt(YEAR_AHEAD);
    await app.showList();
    expect(fetchList).toHaveBeenCalledTimes(1);
  });

  test('refreshes on returning to the foreground', async () => {
    const app = await saveListAt(YEAR_AHEAD);
    await app.returnToForeground();
    expect(fetchList).toHaveBeenCalledTimes(1);
  });

  test('costs no request if it can never change', async () => {
    const app = await saveListAt(YEAR_AHEAD, {staleTime: Infinity});
    await app.showList({staleTime: Infinity});
    expect(fetchList).not.toHaveBeenCalled();
  });
});
