import {createTestStorage} from '../store/__fixtures__/testStorage';
import {createLinkQueue} from './linkQueue';

jest.useFakeTimers();

async function createTestQueue({
  initialUrl = null,
  keyValueStorage = createTestStorage(),
  onError,
} = {}) {
  let receiveUrl;
  const queue = createLinkQueue({
    links: {
      takeLaunchUrl: () => initialUrl,
      subscribe: listener => (receiveUrl = listener),
    },
    keyValueStorage,
    onError,
  });
  await jest.advanceTimersByTimeAsync(0);
  return {queue, receiveUrl, keyValueStorage};
}

/** Subscribes to every path, and returns the delivered parameters by path. */
function takeLinks({queue}) {
  const paramsByPath = {};
  for (const path of ['open', 'join', 'cad-link']) {
    queue.subscribe(path, queryParams => (paramsByPath[path] = queryParams));
  }
  return paramsByPath;
}

test('holds the launch link until its path has a listener', async () => {
  const {queue} = await createTestQueue({
    initialUrl: 'dryfit://join?code=K7M2QX',
  });
  const listener = jest.fn();
  queue.subscribe('join', listener);
  expect(listener.mock.calls).toEqual([[{code: 'K7M2QX'}]]);
});

test('delivers a link only once', async () => {
  const {queue, receiveUrl} = await createTestQueue();
  const unsubscribe = queue.subscribe('join', () => {});
  receiveUrl('dryfit://join?code=K7M2QX');
  unsubscribe();
  const secondListener = jest.fn();
  queue.subscribe('join', secondListener);
  expect(secondListener).not.toHaveBeenCalled();
});

test.each(['dryfit://cad-link?grant=1', 'not a URL'])(
  'does not deliver %s to the join listener',
  async url => {
    const {queue, receiveUrl} = await createTestQueue();
    const listener = jest.fn();
    queue.subscribe('join', listener);
    receiveUrl(url);
    expect(listener).not.toHaveBeenCalled();
  },
);

test('delivers a link that cannot be stored', async () => {
  const context = await createTestQueue({
    initialUrl: 'dryfit://open?url=tab',
    keyValueStorage: {
      ...createTestStorage(),
      setItem: () => Promise.reject(new Error('The disk is full.')),
    },
    onError: jest.fn(),
  });
  expect(takeLinks(context)).toEqual({open: {url: 'tab'}});
});

test('does not store an authorization grant', async () => {
  const {keyValueStorage} = await createTestQueue({
    initialUrl: 'dryfit://cad-link?grant=1',
  });
  expect(keyValueStorage.entries.size).toBe(0);
});

describe('after a restart', () => {
  let firstRun;
  const restartQueue = initialUrl =>
    createTestQueue({initialUrl, keyValueStorage: firstRun.keyValueStorage});

  beforeEach(async () => {
    firstRun = await createTestQueue({initialUrl: 'dryfit://open?url=tab'});
  });

  test('delivers a pending link with the redirect that started the app', async () => {
    expect(takeLinks(await restartQueue('dryfit://cad-link?grant=1'))).toEqual({
      'cad-link': {grant: '1'},
      open: {url: 'tab'},
    });
  });

  test('keeps a pending link for a further restart', async () => {
    await restartQueue();
    expect(takeLinks(await restartQueue())).toEqual({open: {url: 'tab'}});
  });

  test('does not repeat a delivered link', async () => {
    takeLinks(firstRun);
    expect(takeLinks(await restartQueue())).toEqual({});
  });

  test('delivers only the latest destination', async () => {
    expect(takeLinks(await restartQueue('dryfit://join?code=K7M2QX'))).toEqual({
      join: {code: 'K7M2QX'},
    });
  });

  test('removes a link that is an hour old', async () => {
    jest.advanceTimersByTime(3_600_000);
    expect(takeLinks(await restartQueue())).toEqual({});
    expect(firstRun.keyValueStorage.entries.size).toBe(0);
  });

  test('ignores a damaged record', async () => {
    firstRun.keyValueStorage.entries.set('dryfit/pendingLink', '{');
    expect(takeLinks(await restartQueue())).toEqual({});
  });
});
