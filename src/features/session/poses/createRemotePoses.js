const AWAY_TIMEOUT_MS = 30_000;

/** Holds the latest pose of each other participant, outside React and Redux. */
export function createRemotePoses() {
  const createdAtMs = Date.now();
  const entriesByUserId = new Map();

  return {
    receivePose(pose) {
      entriesByUserId.set(pose.userId, {pose, receivedAtMs: Date.now()});
    },

    getPose: userId => entriesByUserId.get(userId)?.pose ?? null,

    /** `isAway` ignores `sentAt`, because the sender's clock can be wrong. */
    getPresence(userId) {
      const {pose, receivedAtMs = createdAtMs} =
        entriesByUserId.get(userId) ?? {};
      return {
        isAway: Date.now() - receivedAtMs >= AWAY_TIMEOUT_MS,
        modelId: pose?.modelId ?? null,
        partId: pose?.partId ?? null,
      };
    },
  };
}
