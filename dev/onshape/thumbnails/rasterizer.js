const EDGE_BRIGHTNESS = 0.3;
const EMPTY_FACE_ID = 0;

export function createFrame(width, height) {
  return {
    width,
    height,
    inverseDepths: new Float32Array(width * height),
    faceIds: new Uint32Array(width * height),
    colors: new Uint8ClampedArray(width * height * 3),
  };
}

function computeSignedArea(from, to, x, y) {
  return (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
}

/** Draws a depth-tested triangle of `{x, y, inverseDepth, color}` vertices. */
export function drawTriangle(frame, a, b, c, faceId) {
  const {width, height, inverseDepths, faceIds, colors} = frame;
  const area = computeSignedArea(a, b, c.x, c.y);
  if (area === 0) {
    return;
  }
  const minX = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)));
  const maxX = Math.min(width - 1, Math.max(a.x, b.x, c.x));
  const minY = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y)));
  const maxY = Math.min(height - 1, Math.max(a.y, b.y, c.y));
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      const weightA = computeSignedArea(b, c, x, y) / area;
      const weightB = computeSignedArea(c, a, x, y) / area;
      const weightC = 1 - weightA - weightB;
      if (weightA < 0 || weightB < 0 || weightC < 0) {
        continue;
      }
      const index = y * width + x;
      const inverseDepth =
        weightA * a.inverseDepth +
        weightB * b.inverseDepth +
        weightC * c.inverseDepth;
      if (inverseDepth <= inverseDepths[index]) {
        continue;
      }
      inverseDepths[index] = inverseDepth;
      faceIds[index] = faceId;
      for (let channel = 0; channel < 3; channel++) {
        colors[index * 3 + channel] =
          weightA * a.color[channel] +
          weightB * b.color[channel] +
          weightC * c.color[channel];
      }
    }
  }
}

/** Darkens samples within `radius` of another face: CAD edges and silhouettes. */
export function drawEdges({width, faceIds, colors}, radius) {
  const rowOffset = radius * width;
  for (let index = rowOffset; index < faceIds.length - rowOffset; index++) {
    const faceId = faceIds[index];
    if (
      faceIds[index - radius] !== faceId ||
      faceIds[index + radius] !== faceId ||
      faceIds[index - rowOffset] !== faceId ||
      faceIds[index + rowOffset] !== faceId
    ) {
      for (let channel = 0; channel < 3; channel++) {
        colors[index * 3 + channel] *= EDGE_BRIGHTNESS;
      }
    }
  }
}

/** Averages blocks of `factor`² samples into RGBA pixels; alpha is coverage. */
export function downsampleFrame({width, height, faceIds, colors}, factor) {
  const pixelWidth = width / factor;
  const sums = new Float32Array(pixelWidth * (height / factor) * 4);
  for (let index = 0; index < faceIds.length; index++) {
    if (faceIds[index] !== EMPTY_FACE_ID) {
      const row = Math.floor(index / width / factor);
      const column = Math.floor((index % width) / factor);
      const offset = (row * pixelWidth + column) * 4;
      for (let channel = 0; channel < 3; channel++) {
        sums[offset + channel] += colors[index * 3 + channel];
      }
      sums[offset + 3]++;
    }
  }
  const pixels = new Uint8ClampedArray(sums.length);
  for (let offset = 0; offset < sums.length; offset += 4) {
    const sampleCount = sums[offset + 3];
    for (let channel = 0; channel < 3 && sampleCount > 0; channel++) {
      pixels[offset + channel] = sums[offset + channel] / sampleCount;
    }
    pixels[offset + 3] = (255 * sampleCount) / factor ** 2;
  }
  return pixels;
}
