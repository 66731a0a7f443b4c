const AWAY_TIMEOUT_MS = 30_000;

/** Holds the latest pose message of each other participant, outside React and Redux. */
export function createPoseMessageCache() {
  const entriesByUserId = new Map();

  function setEntry(userId, poseMessage) {
    entriesByUserId.set(userId, {poseMessage, seenAtMs: Date.now()});
  }

  return {
    receiveMessage: poseMessage => setEntry(poseMessage.userId, poseMessage),

    getMessage: userId => entriesByUserId.get(userId)?.poseMessage ?? null,

    /**
     * `isAway` ignores `sentAt`, because the sender's clock can be wrong. For a
     * participant without a message, its timeout starts at the first call.
     */
    getPresence(userId) {
      if (!entriesByUserId.has(userId)) {
        setEntry(userId, null);
      }
      const {poseMessage, seenAtMs} = entriesByUserId.get(userId);
      return {
        isAway: Date.now() - seenAtMs >= AWAY_TIMEOUT_MS,
        modelId: poseMessage?.modelId ?? null,
        partId: poseMessage?.partId ?? null,
      };
    },
  };
}
