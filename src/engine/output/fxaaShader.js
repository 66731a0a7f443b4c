/**
 * FXAA for a premultiplied image on a transparent background. three's own FXAA
 * detects edges by luma alone, and so misses the silhouette of a black part.
 */
export const fxaaShader = /* glsl */ `
precision highp float;
uniform sampler2D sceneImage;
uniform bool isStraightAlpha;
in vec2 screenUv;
out vec4 fragmentColor;

const float MIN_EDGE_CONTRAST = 0.08;
// Below FXAA's usual 0.75, which would blur CAD edges.
const float SUBPIXEL_STRENGTH = 0.25;
const int SEARCH_STEP_COUNT = 8;

// 0 for the background, 2 for black and 3 for white, so that a silhouette
// outweighs the CAD edge that runs along it.
const vec4 SIGNAL_WEIGHTS = vec4(0.299, 0.587, 0.114, 2.0);

float readSignal(vec2 uv) {
  return dot(textureLod(sceneImage, uv, 0.0), SIGNAL_WEIGHTS);
}

// Returns the distance in pixels to the end of the edge, and the change of signal there.
vec2 findEdgeEnd(vec2 edgeUv, vec2 stepUv, float edgeSignal, float threshold) {
  vec2 edgeEnd = vec2(0.0);
  for (int i = 0; i < SEARCH_STEP_COUNT; i++) {
    edgeEnd.x += max(1.0, float(i - 2));
    edgeEnd.y = readSignal(edgeUv + stepUv * edgeEnd.x) - edgeSignal;
    if (abs(edgeEnd.y) >= threshold) {
      break;
    }
  }
  // The edge ends at the near side of the last pixel read.
  return edgeEnd - vec2(0.5, 0.0);
}

vec4 getSmoothedColor() {
  vec2 pixelUv = 1.0 / vec2(textureSize(sceneImage, 0));
  vec2 xStep = vec2(pixelUv.x, 0.0);
  vec2 yStep = vec2(0.0, pixelUv.y);
  vec4 color = textureLod(sceneImage, screenUv, 0.0);
  float center = dot(color, SIGNAL_WEIGHTS);
  float left = readSignal(screenUv - xStep);
  float right = readSignal(screenUv + xStep);
  float bottom = readSignal(screenUv - yStep);
  float top = readSignal(screenUv + yStep);
  float contrast = max(center, max(max(left, right), max(bottom, top)))
    - min(center, min(min(left, right), min(bottom, top)));
  if (contrast < MIN_EDGE_CONTRAST) {
    return color;
  }

  float bottomLeft = readSignal(screenUv - xStep - yStep);
  float bottomRight = readSignal(screenUv + xStep - yStep);
  float topLeft = readSignal(screenUv - xStep + yStep);
  float topRight = readSignal(screenUv + xStep + yStep);
  float yCurvature = abs(topLeft + bottomLeft - 2.0 * left)
    + 2.0 * abs(top + bottom - 2.0 * center)
    + abs(topRight + bottomRight - 2.0 * right);
  float xCurvature = abs(topLeft + topRight - 2.0 * top)
    + 2.0 * abs(left + right - 2.0 * center)
    + abs(bottomLeft + bottomRight - 2.0 * bottom);
  bool isHorizontal = yCurvature >= xCurvature;

  vec2 gradients = (isHorizontal ? vec2(bottom, top) : vec2(left, right)) - center;
  bool isNegativeSide = abs(gradients.x) >= abs(gradients.y);
  float gradient = isNegativeSide ? gradients.x : gradients.y;
  vec2 normalStep = (isHorizontal ? yStep : xStep) * (isNegativeSide ? -1.0 : 1.0);
  vec2 tangentStep = isHorizontal ? xStep : yStep;

  vec2 edgeUv = screenUv + 0.5 * normalStep;
  float edgeSignal = center + 0.5 * gradient;
  float threshold = 0.25 * abs(gradient);
  vec2 firstEnd = findEdgeEnd(edgeUv, -tangentStep, edgeSignal, threshold);
  vec2 secondEnd = findEdgeEnd(edgeUv, tangentStep, edgeSignal, threshold);
  vec2 nearestEnd = firstEnd.x < secondEnd.x ? firstEnd : secondEnd;
  float edgeBlend = nearestEnd.y * gradient > 0.0
    ? 0.5 - nearestEnd.x / (firstEnd.x + secondEnd.x)
    : 0.0;

  float average = (2.0 * (left + right + bottom + top)
    + bottomLeft + bottomRight + topLeft + topRight) / 12.0;
  float subpixelContrast = smoothstep(0.0, 1.0, abs(average - center) / contrast);
  float subpixelBlend = SUBPIXEL_STRENGTH * subpixelContrast * subpixelContrast;
  return textureLod(sceneImage, screenUv + normalStep * max(edgeBlend, subpixelBlend), 0.0);
}

void main() {
  fragmentColor = getSmoothedColor();
  if (isStraightAlpha && fragmentColor.a > 0.0) {
    fragmentColor.rgb /= fragmentColor.a;
  }
}
`;
