/** Estimates from a depth image how much of each pixel's hemisphere is open. */
export const visibilityShader = /* glsl */ `
precision highp float;
precision highp int;
uniform highp sampler2D depthImage;
uniform mat4 clipToViewMatrix;
uniform float radiusPixels;
out vec4 fragmentColor;

const int SAMPLE_COUNT = 20;
const float GOLDEN_ANGLE = 2.39996;
const float STRENGTH = 1.7;
// The sine of the least elevation that counts, above that of a tessellation's facets.
const float MIN_ELEVATION = 0.12;

vec3 unprojectPixel(ivec2 pixel, float depth) {
  vec2 uv = (vec2(pixel) + 0.5) / vec2(textureSize(depthImage, 0));
  vec4 point = clipToViewMatrix * vec4(2.0 * vec3(uv, depth) - 1.0, 1.0);
  return point.xyz / point.w;
}

float readDepth(ivec2 pixel) {
  return texelFetch(depthImage, clamp(pixel, ivec2(0), textureSize(depthImage, 0) - 1), 0).r;
}

vec3 readViewPoint(ivec2 pixel) {
  return unprojectPixel(pixel, readDepth(pixel));
}

// The side on which depth continues linearly lies on the same face.
vec3 getTangent(ivec2 pixel, ivec2 axis, float depth, vec3 point) {
  float forwardError = 2.0 * readDepth(pixel + axis) - readDepth(pixel + 2 * axis) - depth;
  float backwardError = 2.0 * readDepth(pixel - axis) - readDepth(pixel - 2 * axis) - depth;
  return normalize(abs(forwardError) < abs(backwardError)
    ? readViewPoint(pixel + axis) - point
    : point - readViewPoint(pixel - axis));
}

void main() {
  ivec2 pixel = ivec2(gl_FragCoord.xy);
  float depth = readDepth(pixel);
  fragmentColor = vec4(1.0);
  if (depth == 1.0) return;

  vec3 point = unprojectPixel(pixel, depth);
  float pixelSize = distance(point, unprojectPixel(pixel + ivec2(1, 0), depth));
  vec3 normal = normalize(cross(
    getTangent(pixel, ivec2(1, 0), depth, point), getTangent(pixel, ivec2(0, 1), depth, point)
  ));
  // Each pixel of a 4 x 4 tile samples another spiral. The composite averages them.
  int tileIndex = (pixel.x & 3) + 4 * (pixel.y & 3);
  float startAngle = radians(22.5) * float(tileIndex * 7 % 16);
  float occlusion = 0.0;
  for (int i = 0; i < SAMPLE_COUNT; i++) {
    float fraction = (float(i) + float(tileIndex) / 16.0) / float(SAMPLE_COUNT);
    float radius = 2.0 + radiusPixels * fraction * fraction;
    float angle = startAngle + GOLDEN_ANGLE * float(i);
    ivec2 samplePixel = pixel + ivec2(round(radius * vec2(cos(angle), sin(angle))));
    float sampleDepth = readDepth(samplePixel);
    vec3 offset = (unprojectPixel(samplePixel, sampleDepth) - point) / pixelSize;
    float elevation = (dot(offset, normal) - 1.0) / length(offset);
    // A face far in front of this one casts no halo on it.
    float weight = 1.0 - smoothstep(0.7, 2.2, length(offset) / radiusPixels);
    occlusion += float(sampleDepth < 1.0) * weight * max(elevation - MIN_ELEVATION, 0.0);
  }
  fragmentColor = vec4(exp(-STRENGTH * occlusion / float(SAMPLE_COUNT)));
}
`;

/** Four bilinear taps average one 4 x 4 tile of the visibility image. */
export const compositeShader = /* glsl */ `
precision highp float;
uniform mediump sampler2D visibilityImage;
in vec2 screenUv;
out vec4 fragmentColor;

float readVisibility(float x, float y) {
  return texture(visibilityImage, screenUv + vec2(x, y) / vec2(textureSize(visibilityImage, 0))).r;
}

void main() {
  fragmentColor = vec4(0.25 * (
    readVisibility(-1.0, -1.0) + readVisibility(1.0, -1.0)
      + readVisibility(-1.0, 1.0) + readVisibility(1.0, 1.0)
  ));
}
`;
