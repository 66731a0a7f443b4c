/**
 * Delivers the entries that `store` holds until the returned function is
 * called. The store persists them, so a restart sends them again, and
 * `sendEntry` must be idempotent.
 *
 * Each key has at most one send in flight, after which its latest entry goes.
 * Keys are independent: a Firestore write that stays unsettled while offline
 * delays only its own key. Reconnecting sends every entry at once, and a send
 * that the connection interrupted does not count as a failure.
 *
 * @param {object} options
 * @param {{getState: Function, subscribe: Function}} options.store
 * @param {{isOnline: Function, subscribe: Function}} options.connection
 * @param {(state) => object} options.selectEntries The unsent entries by key.
 *   Entries are compared by identity, so return the store's own records.
 * @param {(entry) => Promise} options.sendEntry Delivers an entry, then
 *   records the delivery in the store.
 * @param {({entry, error, failureCount}) => ?number} options.getRetryDelayMs
 *   `failureCount` counts the key's consecutive failures from 1. Null
 *   schedules no retry. A changed entry does not wait for the delay.
 * @param {({entry, error, isFinal}) => void} [options.onFailure]
 * @param {number} [options.debounceMs] How long a changed entry must stay
 *   unchanged before it is sent.
 */
export function startOutbox({
  store,
  connection,
  selectEntries,
  sendEntry,
  getRetryDelayMs,
  onFailure,
  debounceMs = 0,
}) {
  // Each is `{entry, failureCount, isSending, timerId}`. `entry` is the latest
  // one, and is undefined for a key that left the store during its send.
  const deliveriesByKey = new Map();
  let isOnline = false;
  let connectionChangeCount = 0;

  function scheduleSend(delivery, delayMs) {
    clearTimeout(delivery.timerId);
    if (!isOnline || delivery.isSending || delivery.entry === undefined) {
      return;
    }
    if (delayMs === 0) {
      sendLatestEntry(delivery);
    } else {
      delivery.timerId = setTimeout(() => sendLatestEntry(delivery), delayMs);
    }
  }

  /** Resolves to the delay before the retry, or null if none is due. */
  async function attemptSend(delivery, entry) {
    const initialChangeCount = connectionChangeCount;
    try {
      await sendEntry(entry);
      delivery.failureCount = 0;
      return null;
    } catch (error) {
      if (connectionChangeCount !== initialChangeCount) {
        return 0;
      }
      delivery.failureCount += 1;
      const {failureCount} = delivery;
      const retryDelayMs = getRetryDelayMs({entry, error, failureCount});
      onFailure?.({entry, error, isFinal: retryDelayMs === null});
      return retryDelayMs;
    }
  }

  async function sendLatestEntry(delivery) {
    const {entry} = delivery;
    delivery.isSending = true;
    const retryDelayMs = await attemptSend(delivery, entry);
    delivery.isSending = false;
    if (retryDelayMs !== null || delivery.entry !== entry) {
      scheduleSend(delivery, retryDelayMs ?? debounceMs);
    }
  }

  function handleStoreChange() {
    const entriesByKey = selectEntries(store.getState());
    for (const key of Object.keys(entriesByKey)) {
      if (!deliveriesByKey.has(key)) {
        deliveriesByKey.set(key, {failureCount: 0, isSending: false});
      }
    }
    const changedDeliveries = [];
    for (const [key, delivery] of deliveriesByKey) {
      if (delivery.entry !== entriesByKey[key]) {
        delivery.entry = entriesByKey[key];
        changedDeliveries.push(delivery);
      }
      if (delivery.entry === undefined && !delivery.isSending) {
        deliveriesByKey.delete(key);
      }
    }
    // Last, because `sendEntry` may dispatch and so re-enter this function.
    changedDeliveries.forEach(delivery => scheduleSend(delivery, debounceMs));
  }

  function setOnline(isNowOnline) {
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      connectionChangeCount += 1;
      deliveriesByKey.forEach(delivery => scheduleSend(delivery, 0));
    }
  }

  const unsubscribers = [
    store.subscribe(handleStoreChange),
    connection.subscribe(() => setOnline(connection.isOnline())),
  ];
  handleStoreChange();
  setOnline(connection.isOnline());

  return function stopOutbox() {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    setOnline(false);
  };
}
