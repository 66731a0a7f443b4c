import {measureProjection} from './measureProjection';

const SAMPLE_COUNT = 5;
// Android never settles a call that finds no navigator view.
const SAMPLE_TIMEOUT_MS = 1000;

function getMedianProjection(samples) {
  const getMedian = edge =>
    samples.map(sample => sample[edge]).sort((first, second) => first - second)[
      Math.floor(samples.length / 2)
    ];
  return {
    left: getMedian('left'),
    right: getMedian('right'),
    top: getMedian('top'),
    bottom: getMedian('bottom'),
  };
}

/**
 * Measures the projection for one view size and calls `onComplete` once.
 * `takeSample` is called on camera frames, so no native call is made after they
 * stop: a late one can crash Android.
 */
export function createProjectionSampler({navigator, viewSize, onComplete}) {
  const samples = [];
  let pendingUntilMs = 0;
  let isFinished = false;

  async function takeSample() {
    if (isFinished || Date.now() < pendingUntilMs) {
      return;
    }
    pendingUntilMs = Date.now() + SAMPLE_TIMEOUT_MS;
    // iOS rejects while the view is mounting. The next frame tries again.
    const sample = await measureProjection(navigator, viewSize).catch(
      () => null,
    );
    pendingUntilMs = 0;
    if (isFinished || !sample) {
      return;
    }
    samples.push(sample);
    isFinished = samples.length === SAMPLE_COUNT;
    if (isFinished) {
      onComplete(getMedianProjection(samples));
    }
  }

  function cancelSampling() {
    isFinished = true;
  }

  return {takeSample, cancelSampling};
}
