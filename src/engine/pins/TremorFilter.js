import {MathUtils, Vector3} from 'three';

import {getTrimmedMean} from './getTrimmedMean';

// Three periods of physiological tremor, which lies between 8 and 12 Hz.
const WINDOW_DURATION_MS = 400;
// A sample further from the present aim belongs to a deliberate movement.
const MAX_TREMOR_RADIANS = MathUtils.degToRad(1);

/** Averages hand tremor, and the jolt of a tap, out of an aimed `[x, y, z]`. */
export class TremorFilter {
  samples = [];

  addSample(worldPoint, timeMs) {
    this.samples = this.samples
      .filter(sample => timeMs - sample.timeMs <= WINDOW_DURATION_MS)
      .concat({worldPoint, timeMs});
  }

  /** The mean of the samples that lie near the latest one, as seen from `eyePoint`. */
  getSteadyPoint(eyePoint) {
    const eye = new Vector3(...eyePoint);
    const offsets = this.samples.map(({worldPoint}) =>
      new Vector3(...worldPoint).sub(eye),
    );
    const nearOffsets = offsets.filter(
      offset => offset.angleTo(offsets.at(-1)) <= MAX_TREMOR_RADIANS,
    );
    return getTrimmedMean(nearOffsets).add(eye).toArray();
  }
}
