/** AsyncStorage's interface on a Map, which tests read as `entries`. */
export function createTestStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async key => entries.delete(key),
  };
}
