import {mergeLayoutMessages} from './layoutMessages';

test('a takeover is a relocation, even if both phones have the same count', () => {
  const [firstKey, secondKey] = [0, 1].map(hostEpoch =>
    mergeLayoutMessages({
      commonMessage: {models: [], hostEpoch, relocationCount: 2},
      restrictedMessages: new Map(),
      openEntries: [],
    }).getRelocationKey('document:model'),
  );

  expect(secondKey).not.toBe(firstKey);
});
