import {encodePath, encodeRevisionPath} from '../encodePath.js';

/**
 * Returns `{microversionId, result}`, where `result` is `readState(statePath)`
 * for the immutable state that `pendingMicroversionId` resolves to. The read
 * starts at once for a version or an `expectedMicroversionId`, and is repeated
 * if the workspace turns out to be at another microversion.
 */
export async function readDocumentState({
  revision,
  expectedMicroversionId,
  pendingMicroversionId,
  readState,
}) {
  if (revision.versionId) {
    const [microversionId, result] = await Promise.all([
      pendingMicroversionId,
      readState(encodeRevisionPath(revision)),
    ]);
    return {microversionId, result};
  }
  const readMicroversion = id =>
    readState(encodePath`/d/${revision.documentId}/m/${id}`);
  const speculativeRead = expectedMicroversionId
    ? readMicroversion(expectedMicroversionId)
    : null;
  // Prevents an unhandled rejection when the speculative result is not used.
  speculativeRead?.catch(() => {});
  const microversionId = await pendingMicroversionId;
  const result = await (microversionId === expectedMicroversionId
    ? speculativeRead
    : readMicroversion(microversionId));
  return {microversionId, result};
}
