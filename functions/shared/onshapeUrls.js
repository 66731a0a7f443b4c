import {configurationSchema, explodedViewIdSchema} from './cadSchemas.js';

export const PUBLIC_ONSHAPE_ORIGIN = 'https://cad.onshape.com';

const MAX_TEXT_LENGTH = 32_768;
const ID = '[0-9a-f]{24}';
// Captures the host, the path and the query.
const URL_PATTERN =
  /(?:^|[^\w.@%-])((?:[a-z0-9-]{1,63}\.)?onshape\.com)(\/[a-z0-9/%]*)(?:\?([^\s<>"“”»。，|\]#]*))?/gi;
// Mail filters, redirects and Dryfit's own hand-over page carry a URL in a query parameter.
const WRAPPED_URL_PATTERN =
  /=(https(?:%3A%2F%2F|:\/\/)[\w.-]{0,64}onshape\.com[^\s&]+)/gi;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?)'’*`]{1,8}$/;
const PATH_PATTERN = new RegExp(
  `^/documents/(${ID})(?:/w/(${ID})|/v/(${ID}))?(?:/m/(${ID}))?(?:/e/(${ID}))?/?$`,
);
const PUBLIC_HOST_PATTERN =
  /^(?:(?:cad|www|oauth|api|cad-[a-z]+\d+)\.)?onshape\.com$/;

/**
 * What an Onshape URL names. Each part that it lacks is null.
 *
 * @typedef {object} OnshapeLink
 * @property {string} origin
 * @property {string} documentId
 * @property {?string} workspaceId
 * @property {?string} versionId
 * @property {?string} historyId The microversion id of a point in the history.
 * @property {?string} elementId
 * @property {string} configuration The query value, decoded once; empty if absent.
 * @property {?string} explodedViewId
 */

/** As `decodeURIComponent`, but returns `text` if its escapes are malformed. */
export function decodePercentEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

// URLSearchParams would replace the `+` of an exploded view id with a space.
function getQueryValue(query, name) {
  const pair = query
    .split(/&(?:amp;)?/)
    .find(candidate => candidate.startsWith(`${name}=`));
  return pair ? decodePercentEscapes(pair.slice(name.length + 1)) : '';
}

/** A wrapper escapes each `=`, so a `url` that has one is not escaped. */
function unwrapUrl(url) {
  return url.includes('=') ? url : decodePercentEscapes(url);
}

function listUrlMatches(text) {
  const searchedText = text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(WRAPPED_URL_PATTERN, (_match, url) => ` ${unwrapUrl(url)}`);
  return [...searchedText.matchAll(URL_PATTERN)];
}

function parseUrlMatch([, host, path, queryText = '']) {
  const query = queryText.replace(TRAILING_PUNCTUATION_PATTERN, '');
  const pathMatch = PATH_PATTERN.exec(path.toLowerCase());
  const configuration = getQueryValue(query, 'configuration');
  if (!pathMatch || !configurationSchema.safeParse(configuration).success) {
    return null;
  }
  const [documentId, workspaceId, versionId, historyId, elementId] = pathMatch
    .slice(1)
    .map(id => id ?? null);
  const explodedView = getQueryValue(query, 'explodedView');
  return {
    origin: `https://${host.toLowerCase()}`,
    documentId,
    workspaceId,
    versionId,
    historyId,
    elementId,
    configuration,
    explodedViewId: explodedViewIdSchema.safeParse(explodedView).data ?? null,
  };
}

/** Returns whether `text` contains a URL on onshape.com, with any path. */
export function hasOnshapeUrl(text) {
  return listUrlMatches(text).length > 0;
}

/** Returns the OnshapeLink of the first document URL in `text`, or null. */
export function parseOnshapeLink(text) {
  return listUrlMatches(text).map(parseUrlMatch).find(Boolean) ?? null;
}

/** Also escapes the last character if the parser would drop it as a sentence's punctuation. */
function encodeQueryValue(value) {
  return encodeURIComponent(value).replace(
    /[.!)'*]$/,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
}

/** Returns the URL of an ElementRef or an OnshapeLink on `origin`. */
export function formatOnshapeUrl(origin, target) {
  const {documentId, workspaceId, versionId, historyId, elementId} = target;
  const path = [
    `/documents/${documentId}`,
    versionId ? `/v/${versionId}` : workspaceId && `/w/${workspaceId}`,
    historyId && `/m/${historyId}`,
    elementId && `/e/${elementId}`,
  ]
    .filter(Boolean)
    .join('');
  const query = Object.entries({
    configuration: target.configuration,
    explodedView: target.explodedViewId,
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeQueryValue(value)}`)
    .join('&');
  return `${origin}${path}${query && `?${query}`}`;
}

/** Returns the host of an enterprise's `origin`, or null for the public service. */
export function getEnterpriseHost(origin) {
  const {host} = new URL(origin);
  return host.endsWith('.onshape.com') && !PUBLIC_HOST_PATTERN.test(host)
    ? host
    : null;
}
