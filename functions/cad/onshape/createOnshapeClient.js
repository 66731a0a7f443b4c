import {AppError} from '../../shared/AppError.js';
import {assertExportPermission} from './assertExportPermission.js';
import {createStatusError} from './createStatusError.js';
import {isTrustedUrl} from './isTrustedUrl.js';
import {parseJsonBody} from './parseResponse.js';
import {sendRequest} from './sendRequest.js';

const JSON_TYPE = 'application/json';
const JSON_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const DEFAULT_MAX_BYTES = 128 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const EXPORT_PATH_PATTERN = /^\/\w+\/d\/(?<documentId>\w+)\/.+\/gltf$/;

function createUrl(apiUrl, path, query = {}) {
  const url = new URL(`${apiUrl}${path}`);
  for (const [name, values] of Object.entries(query)) {
    for (const value of [values].flat()) {
      if (value !== undefined && value !== null && value !== '') {
        url.searchParams.append(name, value);
      }
    }
  }
  return url;
}

/**
 * Returns an Onshape API client that acts with `accessToken`. Paths are
 * relative to `apiUrl`. In a query, an array repeats its parameter, and null,
 * undefined and '' are left out. Every failure is an AppError.
 */
export function createOnshapeClient({apiUrl, trustedOrigins, accessToken}) {
  const allowedOrigins = [new URL(apiUrl).origin, ...trustedOrigins];

  // Exports redirect to another origin, where fetch would drop the
  // Authorization header, so redirects are followed here.
  async function fetchBytes(url, options, redirectCount = 0) {
    if (!isTrustedUrl(url, allowedOrigins)) {
      throw new AppError(
        'cad/unavailable',
        `${url.origin} is not in CAD_TRUSTED_ORIGINS.`,
      );
    }
    const {response, bytes} = await sendRequest(url, {
      ...options,
      headers: {...options.headers, Authorization: `Bearer ${accessToken}`},
    });
    if (response.ok) {
      return bytes;
    }
    const location = response.headers.get('location');
    const canFollow =
      options.method === 'GET' &&
      REDIRECT_STATUSES.includes(response.status) &&
      redirectCount < MAX_REDIRECT_COUNT &&
      location !== null &&
      URL.canParse(location, url);
    if (!canFollow) {
      throw createStatusError(response);
    }
    return fetchBytes(new URL(location, url), options, redirectCount + 1);
  }

  async function fetchJson(method, url, {body, headers} = {}) {
    const bytes = await fetchBytes(url, {
      method,
      headers: {Accept: JSON_TYPE, ...headers},
      body,
      timeoutMs: JSON_TIMEOUT_MS,
      maxBytes: DEFAULT_MAX_BYTES,
    });
    return parseJsonBody(bytes);
  }

  function getJson(path, query) {
    return fetchJson('GET', createUrl(apiUrl, path, query));
  }

  /**
   * Returns a Buffer. Throws `model/too-large` past `maxBytes`, and
   * `cad/export-not-permitted` for a mesh that the user may only view.
   */
  async function getBytes(
    path,
    query,
    {accept = '*/*', maxBytes = DEFAULT_MAX_BYTES} = {},
  ) {
    try {
      return await fetchBytes(createUrl(apiUrl, path, query), {
        method: 'GET',
        headers: {Accept: accept},
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        maxBytes,
      });
    } catch (error) {
      const exportMatch = EXPORT_PATH_PATTERN.exec(path);
      if (exportMatch && error.details?.status === 403) {
        await assertExportPermission(
          {getJson},
          query?.linkDocumentId ?? exportMatch.groups.documentId,
        );
      }
      throw error;
    }
  }

  return {
    getJson,
    postJson: (path, body, query) =>
      fetchJson('POST', createUrl(apiUrl, path, query), {
        body: JSON.stringify(body),
        headers: {'Content-Type': JSON_TYPE},
      }),
    postForm: (path, formData) =>
      fetchJson('POST', createUrl(apiUrl, path), {body: formData}),
    deleteResource: path => fetchJson('DELETE', createUrl(apiUrl, path)),
    getBytes,
  };
}
