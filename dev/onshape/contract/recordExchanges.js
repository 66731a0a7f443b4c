/** Runs `runCalls` and returns each exchange that it had with `apiUrl`. */
export async function recordExchanges(apiUrl, runCalls) {
  const exchanges = [];
  const originalFetch = globalThis.fetch;

  async function fetchAndRecord(resource, {method = 'GET', ...options} = {}) {
    const response = await originalFetch(resource, {method, ...options});
    const {origin, pathname, searchParams} = new URL(resource);
    const url = origin + pathname;
    if (url.startsWith(apiUrl)) {
      const isJson = response.headers.get('content-type')?.includes('json');
      exchanges.push({
        method,
        path: url.slice(apiUrl.length),
        queryEntries: [...searchParams],
        requestJson:
          typeof options.body === 'string'
            ? JSON.parse(options.body)
            : undefined,
        status: response.status,
        responseJson: isJson ? await response.clone().json() : undefined,
      });
    }
    return response;
  }

  globalThis.fetch = fetchAndRecord;
  try {
    await runCalls();
  } finally {
    globalThis.fetch = originalFetch;
  }
  return exchanges;
}
