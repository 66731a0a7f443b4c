import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {assertLeaseExpired, deliveryRecords} from './deliveryRecords.js';

// A gateway or a timeout sends these while Onshape may still be processing the request.
const INCONCLUSIVE_STATUSES = [408, 499, 502, 504];

function hasRequestEnded(error) {
  const status = error.details?.status;
  return status !== undefined && !INCONCLUSIVE_STATUSES.includes(status);
}

/**
 * Returns the result of `sendWrite`, or throws `comment/lease-held` while an earlier
 * `writeName` of `recordId` may be in flight. Onshape can apply a request after its
 * timeout, so a read that shows no effect does not prove that a repeat is safe.
 * Only a failure that ends the request releases the lease before it expires.
 */
export async function runWithWriteLease(recordId, writeName, sendWrite) {
  const ref = deliveryRecords.doc(recordId);
  const fieldPath = `writeStartTimes.${writeName}`;
  await firestore.runTransaction(async transaction => {
    const startTime = (await transaction.get(ref)).get(fieldPath);
    if (startTime) {
      assertLeaseExpired(startTime, recordId);
    }
    transaction.update(ref, fieldPath, Timestamp.now());
  });
  try {
    return await sendWrite();
  } catch (error) {
    if (hasRequestEnded(error)) {
      await ref.update(fieldPath, FieldValue.delete());
    }
    throw error;
  }
}
