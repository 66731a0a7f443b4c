import {isEqual} from 'es-toolkit';

import {createCoalescingSender} from '../createCoalescingSender';

function createWriter(channel, {saveMessage, minIntervalMs, onError}) {
  let latestMessage = null;
  const sender = createCoalescingSender({
    sendLatest: async () => saveMessage(channel, latestMessage),
    getMinIntervalMs: () => minIntervalMs,
    onError,
  });
  return {
    channel,
    stopSending: sender.stopSending,
    writeMessage(message) {
      if (!isEqual(message, latestMessage)) {
        latestMessage = message;
        sender.requestSend();
      }
    },
  };
}

/**
 * `publishValue(value)` calls `saveMessage(channel, message)` for each of `channels`
 * whose `createMessage(value, channel)` has changed, at most once in `minIntervalMs`.
 */
export function createChannelPublisher({channels, createMessage, ...options}) {
  const writers = channels.map(channel => createWriter(channel, options));
  let latestValue = null;
  return {
    publishValue(value) {
      if (value !== latestValue) {
        latestValue = value;
        for (const {channel, writeMessage} of writers) {
          writeMessage(createMessage(value, channel));
        }
      }
    },
    stopPublishing: () => writers.forEach(writer => writer.stopSending()),
  };
}
