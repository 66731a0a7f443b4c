function matchesOrigin(url, trustedOrigin) {
  const [scheme, parentHost] = trustedOrigin.split('://*.');
  return parentHost
    ? url.protocol === `${scheme}:` && url.host.endsWith(`.${parentHost}`)
    : url.origin === trustedOrigin;
}

/**
 * Returns whether `url` (a URL) is on one of `trustedOrigins`. An entry is an
 * exact origin, or `scheme://*.host` for every subdomain of a host.
 */
export function isTrustedUrl(url, trustedOrigins) {
  return trustedOrigins.some(origin => matchesOrigin(url, origin));
}
