import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

const RULES_URL = new URL('../../../firestore.rules', import.meta.url);

export const SIGNED_OUT = 'signedOut';

/** Registers hooks that give the test file an empty project under the rules. */
export function setUpRulesEnvironment() {
  const clientsByUserId = new Map();
  let environment;

  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {rules: await readFile(RULES_URL, 'utf8')},
    });
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  function getClient(userId) {
    if (!clientsByUserId.has(userId)) {
      const context =
        userId === SIGNED_OUT
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(userId);
      clientsByUserId.set(userId, context.firestore());
    }
    return clientsByUserId.get(userId);
  }

  /** Whether the rules let `userId` make `sendRequest(firestore)`. */
  async function isAllowed(userId, sendRequest) {
    try {
      await sendRequest(getClient(userId));
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') {
        return false;
      }
      throw error;
    }
  }

  /** Returns those of `userIds` who can make `sendRequest(firestore, userId)`. */
  async function listAllowedUsers(userIds, sendRequest) {
    const allowedUserIds = [];
    for (const userId of userIds) {
      if (
        await isAllowed(userId, firestore => sendRequest(firestore, userId))
      ) {
        allowedUserIds.push(userId);
      }
    }
    return allowedUserIds;
  }

  function seedDocuments(dataByPath) {
    return environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(dataByPath)) {
        batch.set(firestore.doc(path), data);
      }
      return batch.commit();
    });
  }

  return {isAllowed, listAllowedUsers, seedDocuments};
}
