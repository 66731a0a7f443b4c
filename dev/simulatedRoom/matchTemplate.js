import {buildPyramid, sampleImage} from './grayImage';

const LEVEL_COUNT = 3;
const COARSE_ANGLE_COUNT = 36;
const CANDIDATE_COUNTS_BY_LEVEL = [2, 8, 48];
const MIN_VISIBLE_RATIO = 0.85;
const MIN_STEP_PIXELS = 0.05;

/** Normalized cross-correlation, or -1 where either image is blank or too much lacks data. */
function computeCorrelation(image, template, {x, y, angle}) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const size = template.width;
  let count = size * size;
  let imageSum = 0;
  let imageSquareSum = 0;
  let templateSum = 0;
  let templateSquareSum = 0;
  let productSum = 0;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const offsetX = column + 0.5 - size / 2;
      const offsetY = row + 0.5 - size / 2;
      const imageValue = sampleImage(
        image,
        x + offsetX * cosine - offsetY * sine,
        y + offsetX * sine + offsetY * cosine,
      );
      if (Number.isNaN(imageValue)) {
        if (--count < MIN_VISIBLE_RATIO * size * size) {
          return -1;
        }
        continue;
      }
      const templateValue = template.values[row * size + column];
      imageSum += imageValue;
      imageSquareSum += imageValue * imageValue;
      templateSum += templateValue;
      templateSquareSum += templateValue * templateValue;
      productSum += imageValue * templateValue;
    }
  }
  const imageVariance = imageSquareSum / count - (imageSum / count) ** 2;
  const templateVariance =
    templateSquareSum / count - (templateSum / count) ** 2;
  if (Math.min(imageVariance, templateVariance) < 1) {
    return -1;
  }
  const covariance = productSum / count - (imageSum * templateSum) / count ** 2;
  return covariance / Math.sqrt(imageVariance * templateVariance);
}

function scoreCandidate(image, template, {x, y, angle}) {
  return {
    x,
    y,
    angle,
    correlation: computeCorrelation(image, template, {x, y, angle}),
  };
}

function selectBest(candidates, count) {
  return candidates
    .sort((first, second) => second.correlation - first.correlation)
    .slice(0, count);
}

function listCandidates(image, template) {
  const candidates = [];
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      if (Number.isNaN(sampleImage(image, x, y))) {
        continue;
      }
      for (let index = 0; index < COARSE_ANGLE_COUNT; index++) {
        const angle = (2 * Math.PI * index) / COARSE_ANGLE_COUNT;
        const candidate = scoreCandidate(image, template, {x, y, angle});
        if (candidate.correlation > 0) {
          candidates.push(candidate);
        }
      }
    }
  }
  return candidates;
}

/** Hill-climbs position and angle, halving the step at each local maximum. */
function refineCandidate(image, template, start) {
  let best = scoreCandidate(image, template, start);
  let stepPixels = 0.5;
  while (stepPixels > MIN_STEP_PIXELS) {
    const {x, y, angle} = best;
    const neighbors = [-stepPixels, stepPixels]
      .flatMap(step => [
        {x: x + step, y, angle},
        {x, y: y + step, angle},
        {x, y, angle: angle + (2 * step) / template.width},
      ])
      .map(neighbor => scoreCandidate(image, template, neighbor));
    const [bestNeighbor] = selectBest(neighbors, 1);
    if (bestNeighbor.correlation > best.correlation) {
      best = bestNeighbor;
    } else {
      stepPixels /= 2;
    }
  }
  return best;
}

/**
 * Finds a square gray `template` in a gray `image` of the same scale, coarse to
 * fine. Returns its centre in pixels, its clockwise `angle` in radians and the
 * `correlation`, or null if it fits nowhere.
 */
export function matchTemplate(image, template) {
  const images = buildPyramid(image, LEVEL_COUNT);
  const templates = buildPyramid(template, LEVEL_COUNT);
  let candidates = listCandidates(images.at(-1), templates.at(-1));
  for (let level = LEVEL_COUNT - 1; level >= 0; level--) {
    const scale = level === LEVEL_COUNT - 1 ? 1 : 2;
    candidates = selectBest(candidates, CANDIDATE_COUNTS_BY_LEVEL[level]).map(
      ({x, y, angle}) =>
        refineCandidate(images[level], templates[level], {
          x: x * scale,
          y: y * scale,
          angle,
        }),
    );
  }
  return selectBest(candidates, 1)[0] ?? null;
}
