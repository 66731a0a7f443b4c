import {disableNetwork, enableNetwork} from 'firebase/firestore';

/**
 * Skips the SDK's reconnect backoff, which grows to 60 s. The two calls enter
 * its queue together, because enabling an enabled client opens a second stream
 * and fails an internal assertion.
 */
export async function reconnectFirestore(firestore) {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
