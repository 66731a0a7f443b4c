const SLOW_THRESHOLD_MS = 4000;
const UNREACHABLE_THRESHOLD_MS = 15_000;
const HEALTHY_INTERVAL_MS = 15_000;
const RECOVERY_INTERVAL_MS = 5000;

/**
 * Classifies Firestore's read latency, because the SDK needs up to a minute
 * to detect a lost connection. Calls `onStatus` with 'responsive',
 * 'slow' or 'unreachable'.
 */
export function createConnectionMonitor({spaceRepository, onStatus}) {
  let timers = [];
  let currentProbe = null;

  function stopProbing() {
    timers.forEach(timer => clearTimeout(timer));
    timers = [];
    currentProbe = null;
  }

  async function probeAfterReset() {
    await spaceRepository.resetConnection();
    await spaceRepository.probeConnection();
  }

  function startProbing({isRecovering = false} = {}) {
    stopProbing();
    // While the SDK waits to reconnect, it rejects a read without trying.
    const probe = isRecovering
      ? probeAfterReset()
      : spaceRepository.probeConnection().catch(probeAfterReset);
    currentProbe = probe;

    function finishProbe(isReachable) {
      if (probe !== currentProbe) {
        return;
      }
      stopProbing();
      timers.push(
        setTimeout(
          () => startProbing({isRecovering: !isReachable}),
          isReachable ? HEALTHY_INTERVAL_MS : RECOVERY_INTERVAL_MS,
        ),
      );
      onStatus(isReachable ? 'responsive' : 'unreachable');
    }

    if (!isRecovering) {
      timers.push(setTimeout(() => onStatus('slow'), SLOW_THRESHOLD_MS));
    }
    timers.push(setTimeout(() => finishProbe(false), UNREACHABLE_THRESHOLD_MS));
    probe.then(
      () => finishProbe(true),
      () => finishProbe(false),
    );
  }

  return {startProbing, stopProbing};
}
