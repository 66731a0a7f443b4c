import {hashCadMessage} from './cadMessage.js';

// Between our clock and Onshape's.
const MAX_CLOCK_SKEW_MS = 60_000;

/**
 * Returns a Map from CAD comment id to delivery record. Onshape has no
 * idempotency key, so a record of `userId` whose response was lost is matched to an
 * unclaimed comment with the same author and any of its messages. The latest attempt
 * chooses first, so an abandoned one cannot take the comment of a running one.
 *
 * Read `cadComments` before `records`, so that no comment lacks its record.
 */
export async function matchDeliveryRecords({
  cadComments,
  records,
  userId,
  getCadUserId,
}) {
  const recordsByCadId = new Map(
    records
      .filter(record => record.cadCommentId)
      .map(record => [record.cadCommentId, record]),
  );
  const unconfirmedRecords = records
    .filter(record => !record.cadCommentId && record.authorId === userId)
    .sort((first, second) => second.attemptedAt - first.attemptedAt);

  let cadUserId;
  for (const record of unconfirmedRecords) {
    const hashes = [record.messageHash, ...(record.editHashes ?? [])];
    const candidates = cadComments.filter(
      ({id, createdAt, message}) =>
        !recordsByCadId.has(id) &&
        createdAt >= record.createdAt - MAX_CLOCK_SKEW_MS &&
        hashes.includes(hashCadMessage(message)),
    );
    if (candidates.length > 0) {
      cadUserId ??= await getCadUserId();
    }
    const match = candidates.findLast(({user}) => user?.id === cadUserId);
    if (match) {
      recordsByCadId.set(match.id, record);
    }
  }
  return recordsByCadId;
}
