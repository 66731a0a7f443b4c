const CHECK_TIMEOUT_MS = 15_000;

function getWorkspaceKey({elementRef}) {
  return `${elementRef.documentId}:${elementRef.workspaceId}`;
}

/**
 * Asks for each open workspace's microversion, with one request per workspace
 * in flight however many models it has, and passes the outcome to its updaters.
 */
export function createWorkspaceChecker({cad, getUpdaters, onSuccess}) {
  const requestsByKey = new Map();

  async function checkWorkspace(key, {documentId, workspaceId}) {
    const request = cad.callOperation(
      'getMicroversion',
      {documentId, workspaceId},
      {timeoutMs: CHECK_TIMEOUT_MS},
    );
    requestsByKey.set(key, request);
    const {microversionId, error} = await request.catch(error => ({error}));
    if (requestsByKey.get(key) !== request) {
      return;
    }
    requestsByKey.delete(key);
    const updaters = getUpdaters().filter(
      updater => getWorkspaceKey(updater) === key,
    );
    if (error) {
      updaters.forEach(updater => updater.handleCheckError(error));
    } else {
      updaters.forEach(updater => updater.handleCheckResult(microversionId));
      onSuccess();
    }
  }

  return {
    checkWorkspaces() {
      for (const updater of getUpdaters()) {
        const key = getWorkspaceKey(updater);
        if (!requestsByKey.has(key)) {
          checkWorkspace(key, updater.elementRef);
        }
      }
    },

    /** Ignores the outcome of every request in flight. */
    discardRequests: () => requestsByKey.clear(),
  };
}
