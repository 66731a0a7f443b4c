import pLimit from 'p-limit';
import {z} from 'zod';

const LOG_PATH = 'logs/dryfit-crash-log.json';
const SCHEMA_VERSION = 1;
const MAX_ENTRY_COUNT = 50;
const MAX_TEXT_LENGTH = 4000;
const REDACTED = '[redacted]';

const logSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  entries: z.array(
    z.object({recordedAt: z.number(), message: z.string(), stack: z.string()}),
  ),
});

const LABELLED_SECRET_PATTERN =
  /(Bearer\s+|[?&](?:code|state)=|(?:token|secret|password|grant)\\?["']?\s*[:=]\s*\\?["']?)[^\s"'&,\\]+/gi;
const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g;
const LONG_WORD_PATTERN = /[\w+/-]{20,}={0,2}/g;

/** A long word with a digit or base64 padding is a token or an id, not a name. */
function redactOpaqueWord(word) {
  return /[\d=]/.test(word) ? REDACTED : word;
}

function redactSecrets(text) {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(LABELLED_SECRET_PATTERN, `$1${REDACTED}`)
    .replace(EMAIL_PATTERN, REDACTED)
    .replace(LONG_WORD_PATTERN, redactOpaqueWord);
}

/** Keeps the latest errors in a file on the phone, without tokens or emails. */
export function createCrashLog({files}) {
  const enqueueOperation = pLimit(1);

  async function readEntries() {
    try {
      const json = await files.readText(LOG_PATH);
      return logSchema.parse(JSON.parse(json)).entries;
    } catch {
      // Missing or damaged: the next error starts a new log.
      return [];
    }
  }

  async function prependEntry(entry) {
    const entries = [entry, ...(await readEntries())].slice(0, MAX_ENTRY_COUNT);
    const log = {schemaVersion: SCHEMA_VERSION, entries};
    await files.writeText(LOG_PATH, JSON.stringify(log, null, 2));
  }

  return {
    /** Never rejects, because its callers are already handling an error. */
    recordError(error) {
      const entry = {
        recordedAt: Date.now(),
        message: redactSecrets(String(error)),
        stack: redactSecrets(String(error?.stack ?? '')),
      };
      return enqueueOperation(prependEntry, entry).catch(() => {});
    },

    /** Newest first. */
    listEntries: () => enqueueOperation(readEntries),

    clearEntries: () => enqueueOperation(() => files.removePath(LOG_PATH)),

    getFileUri: () => files.getUri(LOG_PATH),
  };
}
