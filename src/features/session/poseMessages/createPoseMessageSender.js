import {createCoalescingSender} from '../createCoalescingSender';
import {hasPoseMessageChanged, isDeliberateChange} from './poseChanges';

const TOUCH_INTERVAL_MS = Math.ceil(1000 / 15);
// Just under 5 a second, so below a third of the rate under a finger.
const DEFAULT_INTERVAL_MS = 210;
// A movement ends inside the tolerance for tremor, so one more message corrects it.
const SETTLE_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;
const STALL_TIMEOUT_MS = 8000;

/**
 * Sends the message of `readSample()` through `savePoseMessage`: at once, when the user
 * has changed it after a `requestSend()`, and as a heartbeat. It sends at most 15 a
 * second under a finger, and otherwise 5. `onStallChange` reports a write that stays
 * unacknowledged, since Firestore is slow to notice a dead connection.
 */
export function createPoseMessageSender({
  readSample,
  savePoseMessage,
  onStallChange,
  onError,
}) {
  // Null makes the next pose message go out whether or not it has changed.
  let sentSample = null;
  let isTouching = false;
  let hasSettled = false;
  let settleTimeoutId;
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
    sentSample = null;
    sender.requestSend();
  }

  function sendSettledPose() {
    hasSettled = true;
    sender.requestSend();
  }

  async function sendSample(sample) {
    sentSample = sample;
    clearTimeout(heartbeatTimeoutId);
    heartbeatTimeoutId = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    stallTimeoutId = setTimeout(() => setStalled(true), STALL_TIMEOUT_MS);
    try {
      await savePoseMessage({...sample.message, sentAt: Date.now()});
    } finally {
      clearStall();
    }
  }

  async function sendLatest() {
    const sample = readSample();
    const isCorrectionDue = hasSettled;
    hasSettled = false;
    isTouching = sample.touchPoint !== null;
    if (!sentSample) {
      return sendSample(sample);
    }
    if (!hasPoseMessageChanged(sentSample.message, sample.message)) {
      return;
    }
    if (isDeliberateChange(sentSample, sample)) {
      clearTimeout(settleTimeoutId);
      settleTimeoutId = setTimeout(sendSettledPose, SETTLE_DELAY_MS);
      return sendSample(sample);
    }
    if (isCorrectionDue) {
      return sendSample(sample);
    }
  }

  const sender = createCoalescingSender({
    sendLatest,
    getMinIntervalMs: () =>
      isTouching ? TOUCH_INTERVAL_MS : DEFAULT_INTERVAL_MS,
    onError,
  });
  sender.requestSend();

  return {
    requestSend: sender.requestSend,
    stopSending() {
      sender.stopSending();
      clearTimeout(settleTimeoutId);
      clearTimeout(heartbeatTimeoutId);
      clearStall();
    },
  };
}
