import {AppError} from '../../shared/AppError.js';

async function readBody(response, maxBytes) {
  const chunks = [];
  let sizeBytes = 0;
  for await (const chunk of response.body ?? []) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxBytes) {
      throw new AppError(
        'model/too-large',
        `The CAD response exceeds maxBytes (${maxBytes}).`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, sizeBytes);
}

/**
 * Sends one HTTP request to `url` (a URL) and returns `{response, bytes}` for
 * any status. It follows no redirect. A network failure, a truncated body or a
 * timeout throws `cad/unavailable`.
 */
export async function sendRequest(url, {timeoutMs, maxBytes, ...init}) {
  try {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {response, bytes: await readBody(response, maxBytes)};
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    // `error.message` is left out because fetch can quote a header in it.
    throw new AppError(
      'cad/unavailable',
      `${url.pathname} failed with ${error.cause?.code ?? error.name}.`,
    );
  }
}
