/** For a host whose End has not reached the server. */
export const PENDING_END_MESSAGE =
  'The session ends for everyone when this phone is back online.';
