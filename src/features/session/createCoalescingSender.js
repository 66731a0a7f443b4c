import {delay} from 'es-toolkit';

/**
 * Calls `sendLatest` after each `requestSend()`, with one call in flight and at
 * least `getMinIntervalMs()` between the starts of two calls. Requests made
 * meanwhile merge into one, so a slow link lowers the rate instead of building
 * a queue. `sendLatest` is async and reads the value to send when it runs.
 */
export function createCoalescingSender({
  sendLatest,
  getMinIntervalMs,
  onError,
}) {
  let isRequested = false;
  let isSending = false;
  let isStopped = false;

  function reportError(error) {
    if (!isStopped) {
      onError(error);
    }
  }

  async function sendWhileRequested() {
    isSending = true;
    while (isRequested && !isStopped) {
      isRequested = false;
      await Promise.all([
        sendLatest().catch(reportError),
        delay(getMinIntervalMs()),
      ]);
    }
    isSending = false;
  }

  return {
    requestSend() {
      isRequested = true;
      if (!isSending) {
        sendWhileRequested();
      }
    },

    stopSending() {
      isStopped = true;
    },
  };
}
