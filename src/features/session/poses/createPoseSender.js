import {createCoalescingSender} from '../createCoalescingSender';
import {hasPoseChanged} from './hasPoseChanged';

const MAX_POSES_PER_SECOND = 15;
const HEARTBEAT_INTERVAL_MS = 10_000;
const STALL_TIMEOUT_MS = 8000;

/**
 * Sends `readPose()` through `savePoseMessage`: at once, when it has changed after a
 * `requestSend()`, and as a heartbeat. `onStallChange` reports a write that
 * stays unacknowledged, since Firestore is slow to notice a dead connection.
 */
export function createPoseSender({
  readPose,
  savePoseMessage,
  onStallChange,
  onError,
}) {
  // Null makes the next pose go out whether or not it has changed.
  let sentPose = null;
  let heartbeatTimeoutId;
  let stallTimeoutId;
  let isStalled = false;

  function setStalled(value) {
    if (value !== isStalled) {
      isStalled = value;
      onStallChange(value);
    }
  }

  function clearStall() {
    clearTimeout(stallTimeoutId);
    setStalled(false);
  }

  function sendHeartbeat() {
    sentPose = null;
    sender.requestSend();
  }

  async function sendLatest() {
    const pose = readPose();
    if (sentPose && !hasPoseChanged(sentPose, pose)) {
      return;
    }
    sentPose = pose;
    clearTimeout(heartbeatTimeoutId);
    heartbeatTimeoutId = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    stallTimeoutId = setTimeout(() => setStalled(true), STALL_TIMEOUT_MS);
    try {
      await savePoseMessage({...pose, sentAt: Date.now()});
    } finally {
      clearStall();
    }
  }

  const sender = createCoalescingSender({
    sendLatest,
    minIntervalMs: Math.ceil(1000 / MAX_POSES_PER_SECOND),
    onError,
  });
  sender.requestSend();

  return {
    requestSend: sender.requestSend,
    stop() {
      sender.stop();
      clearTimeout(heartbeatTimeoutId);
      clearStall();
    },
  };
}
