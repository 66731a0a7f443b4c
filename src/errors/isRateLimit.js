/** Such an error, from Onshape or from our server, has `details.retryAfterMs`. */
export function isRateLimit({code}) {
  return code === 'cad/rate-limited' || code === 'request/rate-limited';
}
