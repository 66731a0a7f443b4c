// From a move to the start of a scene computation.
export const THROTTLE_INTERVAL_MS = 200;
export const PARTIAL_RESULT_INTERVAL_MS = 300;
