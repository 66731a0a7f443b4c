const AWAY_TIMEOUT_MS = 30_000;

/** Of a message that two channels deliver, only one copy has the pointer. */
function isSuperseded(poseMessage, current) {
  return (
    poseMessage.savedAt < current.savedAt ||
    (poseMessage.savedAt === current.savedAt && !poseMessage.pointer)
  );
}

/** Holds the latest pose message of each other participant, outside React and Redux. */
export function createPoseMessageCache() {
  const entriesByUserId = new Map();
  const getMessage = userId => entriesByUserId.get(userId)?.poseMessage ?? null;

  return {
    getMessage,

    /**
     * A listener also delivers a message that was saved long ago. Its age is taken
     * from the server's `savedAt`, because the sender's clock can be wrong.
     * `clockOffsetMs` is how far the server's clock is ahead of this phone's.
     */
    receiveMessage(poseMessage, clockOffsetMs) {
      const {userId, savedAt} = poseMessage;
      const current = getMessage(userId);
      if (!current || !isSuperseded(poseMessage, current)) {
        const seenAtMs = Math.min(Date.now(), savedAt - clockOffsetMs);
        entriesByUserId.set(userId, {poseMessage, seenAtMs});
      }
    },

    /** For a participant without a message, the timeout starts at the first call. */
    getPresence(userId) {
      if (!entriesByUserId.has(userId)) {
        entriesByUserId.set(userId, {poseMessage: null, seenAtMs: Date.now()});
      }
      const {poseMessage, seenAtMs} = entriesByUserId.get(userId);
      return {
        isAway: Date.now() - seenAtMs >= AWAY_TIMEOUT_MS,
        modelId: poseMessage?.modelId ?? null,
        partId: poseMessage?.partId ?? null,
        followedUserId: poseMessage?.followedUserId ?? null,
      };
    },
  };
}
