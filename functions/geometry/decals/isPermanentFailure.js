const PERMANENT_ERROR_CODES = [
  'cad/no-access',
  'cad/bad-request',
  'model/too-large',
];

/** Whether repeating the CAD call that threw `error` would fail again. */
export function isPermanentFailure(error) {
  return PERMANENT_ERROR_CODES.includes(error.code);
}
