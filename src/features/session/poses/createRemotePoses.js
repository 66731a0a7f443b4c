const AWAY_TIMEOUT_MS = 30_000;

/** Holds the latest pose of each other participant, outside React and Redux. */
export function createRemotePoses() {
  const entriesByUserId = new Map();

  function setEntry(userId, pose) {
    entriesByUserId.set(userId, {pose, seenAtMs: Date.now()});
  }

  return {
    receivePose: pose => setEntry(pose.userId, pose),

    getPose: userId => entriesByUserId.get(userId)?.pose ?? null,

    /**
     * `isAway` ignores `sentAt`, because the sender's clock can be wrong. For a
     * participant without a message, its timeout starts at the first call.
     */
    getPresence(userId) {
      if (!entriesByUserId.has(userId)) {
        setEntry(userId, null);
      }
      const {pose, seenAtMs} = entriesByUserId.get(userId);
      return {
        isAway: Date.now() - seenAtMs >= AWAY_TIMEOUT_MS,
        modelId: pose?.modelId ?? null,
        partId: pose?.partId ?? null,
      };
    },
  };
}
