const CHECK_TIMEOUT_MS = 15_000;

function getWorkspaceKey({elementRef}) {
  return `${elementRef.documentId}:${elementRef.workspaceId}`;
}

/**
 * Requests the microversion of the workspaces of `getModels()`, with one request
 * per workspace in flight however many models it has. Each model gets the outcome
 * through its `sendEvent`.
 */
export function createWorkspaceChecker({cad, getModels, onSuccess}) {
  const requestsByKey = new Map();

  async function checkWorkspace(model) {
    const key = getWorkspaceKey(model);
    if (requestsByKey.has(key)) {
      return;
    }
    const {documentId, workspaceId} = model.elementRef;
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
    const event = error
      ? {type: 'checkFailed', error}
      : {type: 'checkSucceeded', microversionId};
    getModels()
      .filter(candidate => getWorkspaceKey(candidate) === key)
      .forEach(({sendEvent}) => sendEvent(event));
    if (!error) {
      onSuccess();
    }
  }

  return {
    checkWorkspaces: () => Promise.all(getModels().map(checkWorkspace)),

    /** Ignores the outcome of every request in flight. */
    discardRequests: () => requestsByKey.clear(),
  };
}
