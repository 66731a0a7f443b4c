import {XrayMode} from './shaders/declarations';

// The edges of a more detailed model would accumulate to dark patches.
const MAX_BLENDED_TRIANGLE_COUNT = 50_000;

/** Returns the XrayMode for the state of a BatchedModel. */
export function chooseXrayMode({isXray, hasTints, triangleCount}) {
  if (!isXray) {
    return XrayMode.OFF;
  }
  // A tint must show also on a part inside others.
  return hasTints || triangleCount <= MAX_BLENDED_TRIANGLE_COUNT
    ? XrayMode.ALL_FACES
    : XrayMode.NEAREST_FACES;
}
