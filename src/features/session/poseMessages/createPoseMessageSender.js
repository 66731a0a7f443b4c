import {createCoalescingSender} from '../createCoalescingSender';
import {hasPoseMessageChanged} from './hasPoseMessageChanged';

const MAX_MESSAGES_PER_SECOND = 15;
const HEARTBEAT_INTERVAL_MS = 10_000;
const STALL_TIMEOUT_MS = 8000;

/**
 * Sends `readMessage()` through `savePoseMessage`: at once, when it has changed after a
 * `requestSend()`, and as a heartbeat. `onStallChange` reports a write that
 * stays unacknowledged, since Firestore is slow to notice a dead connection.
 */
export function createPoseMessageSender({
  readMessage,
  savePoseMessage,
  onStallChange,
  onError,
}) {
  // Null makes the next pose message go out whether or not it has changed.
  let sentMessage = null;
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
    sentMessage = null;
    sender.requestSend();
  }

  async function sendLatest() {
    const poseMessage = readMessage();
    if (sentMessage && !hasPoseMessageChanged(sentMessage, poseMessage)) {
      return;
    }
    sentMessage = poseMessage;
    clearTimeout(heartbeatTimeoutId);
    heartbeatTimeoutId = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    stallTimeoutId = setTimeout(() => setStalled(true), STALL_TIMEOUT_MS);
    try {
      await savePoseMessage({...poseMessage, sentAt: Date.now()});
    } finally {
      clearStall();
    }
  }

  const sender = createCoalescingSender({
    sendLatest,
    minIntervalMs: Math.ceil(1000 / MAX_MESSAGES_PER_SECOND),
    onError,
  });
  sender.requestSend();

  return {
    requestSend: sender.requestSend,
    stopSending() {
      sender.stopSending();
      clearTimeout(heartbeatTimeoutId);
      clearStall();
    },
  };
}
