import {mapValues, median} from 'es-toolkit';
import {Platform} from 'react-native';
import {measureProjection} from './measureProjection';

const SAMPLE_COUNT = 5;
// After a rotation, Android can apply the new size before the new rotation, and
// reports neither.
const RESAMPLE_INTERVAL_MS = 500;
// Android never settles a call that finds no navigator view.
const SAMPLE_TIMEOUT_MS = 1000;
// At unit distance: about a third of a point on screen.
const EDGE_TOLERANCE = 0.0005;
// A camera's principal point is near the centre. One further off means that
// Viro's viewport has not caught up with a resize.
const MAX_CENTER_OFFSET_RATIO = 0.1;
// A size that is 2% off moves the measured centre by 1%.
const MIN_SIZE_ERROR_RATIO = 0.02;
const MAX_AXIS_DISAGREEMENT = 0.1;

function isSameProjection(first, second) {
  return Object.keys(first).every(
    edge => Math.abs(first[edge] - second[edge]) < EDGE_TOLERANCE,
  );
}

function isCentered({left, right, top, bottom}) {
  return (
    Math.abs(left + right) / 2 < MAX_CENTER_OFFSET_RATIO * (right - left) &&
    Math.abs(bottom + top) / 2 < MAX_CENTER_OFFSET_RATIO * (top - bottom)
  );
}

/**
 * Returns the factor from the sampled size to Viro's viewport. On iOS that is in
 * the panel's pixels, which differ from PixelRatio's on an iPhone mini and with
 * Display Zoom. Such an error shifts the centre equally along both axes.
 */
function getSizeCorrection({left, right, top, bottom}) {
  const xFactor = (-2 * left) / (right - left);
  const yFactor = (2 * top) / (top - bottom);
  // Weighted by extent: the lens's own offset matters least on the longer axis.
  const factor = (2 * (top - left)) / (right - left + top - bottom);
  const isSizeError =
    Platform.OS === 'ios' &&
    Math.abs(factor - 1) > MIN_SIZE_ERROR_RATIO &&
    Math.abs(xFactor - yFactor) < MAX_AXIS_DISAGREEMENT;
  return isSizeError ? factor : 1;
}

/**
 * Measures the projection for one view size, and calls `onChange` with the
 * rolling median whenever that changes. `takeSample` is called on camera frames,
 * so no native call is made after they stop: a late one can crash Android.
 */
export function createProjectionSampler({navigator, viewSize, onChange}) {
  let sampledSize = viewSize;
  let samples = [];
  let projection = null;
  let nextSampleMs = 0;
  let isCancelled = false;

  function addSample(sample) {
    samples = [...samples, sample].slice(-SAMPLE_COUNT);
    if (samples.length < SAMPLE_COUNT) {
      return;
    }
    const medianProjection = mapValues(sample, (_value, edge) =>
      median(samples.map(frustum => frustum[edge])),
    );
    if (!projection || !isSameProjection(projection, medianProjection)) {
      projection = medianProjection;
      onChange(projection);
    }
    // A deviating sample is an outlier or a change; the next frames decide the median.
    if (!isSameProjection(projection, sample)) {
      nextSampleMs = 0;
    }
  }

  async function takeSample() {
    if (performance.now() < nextSampleMs) {
      return;
    }
    nextSampleMs = performance.now() + SAMPLE_TIMEOUT_MS;
    const size = sampledSize;
    // iOS rejects while the view is mounting.
    const sample = await measureProjection(navigator, size).catch(() => null);
    nextSampleMs = projection ? performance.now() + RESAMPLE_INTERVAL_MS : 0;
    if (isCancelled || !sample) {
      return;
    }
    const correction = getSizeCorrection(sample);
    if (correction !== 1) {
      sampledSize = mapValues(size, lengthPixels => lengthPixels * correction);
    } else if (isCentered(sample)) {
      addSample(sample);
    }
  }

  function cancelSampling() {
    isCancelled = true;
  }

  return {takeSample, cancelSampling};
}
