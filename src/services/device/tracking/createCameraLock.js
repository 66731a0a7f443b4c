// A native navigator outlives its React component by a screen transition.
const RELEASE_DELAY_MS = 1000;

/**
 * Admits one Viro navigator at a time, because Android crashes if a new one
 * starts before the old one is destroyed.
 */
export function createCameraLock() {
  let queue = [];

  function admitNext() {
    queue.shift();
    queue[0]?.();
  }

  /** Returns a function that releases the lock or withdraws the request. */
  function acquireLock(onAcquired) {
    queue.push(onAcquired);
    if (queue.length === 1) {
      onAcquired();
    }
    return () => {
      if (queue[0] === onAcquired) {
        setTimeout(admitNext, RELEASE_DELAY_MS);
      } else {
        queue = queue.filter(request => request !== onAcquired);
      }
    };
  }

  return {acquireLock};
}
