import {createLinkQueue} from './linkQueue';

async function createTestQueue({initialUrl = null} = {}) {
  let receiveUrl;
  const queue = createLinkQueue({
    getInitialUrl: async () => initialUrl,
    subscribe: listener => (receiveUrl = listener),
  });
  await Promise.resolve();
  return {queue, receiveUrl};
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
