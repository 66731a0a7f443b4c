/**
 * Returns `deduplicateCall(key, sendCall)`. While a call with `key` is in flight,
 * it returns that call's promise instead of running `sendCall`.
 */
export function createCallDeduplicator() {
  const callsByKey = new Map();
  return function deduplicateCall(key, sendCall) {
    if (!callsByKey.has(key)) {
      callsByKey.set(
        key,
        sendCall().finally(() => callsByKey.delete(key)),
      );
    }
    return callsByKey.get(key);
  };
}
