export const MAX_SOLID_COUNT = 12;
export const MAX_SIDE_COUNT = 8;
// Three matrices whose columns are planes: the front and back, then the sides.
export const VALUES_PER_SOLID = 3 * 16;
export const FIRST_SIDE_OFFSET = 16;

/*
 * The room is a list of convex solids. Each fragment clips its line of sight by
 * them, which needs no depth, and so holds for edges, caps and blended faces.
 */
export const roomFunctions = /* glsl */ `
uniform mat4 roomSolids[${3 * MAX_SOLID_COUNT}];

// Both effects fade in over a distance, so that a noisy surface does not flicker.
const float OCCLUSION_FADE_METERS = 0.015;
const float PENETRATION_FADE_METERS = 0.004;

float getMaxComponent(vec4 values) {
  return max(max(values.x, values.y), max(values.z, values.w));
}

// Narrows span, two fractions of a segment, to where it is behind four planes.
// start and end are the distances of its ends from those.
vec2 clipSpan(vec2 span, vec4 start, vec4 end) {
  vec4 slope = mix(end - start, vec4(1e-9), equal(start, end));
  vec4 crossings = -start / slope;
  bvec4 isEntry = lessThan(slope, vec4(0.0));
  return vec2(
    max(span.x, getMaxComponent(mix(vec4(0.0), crossings, isEntry))),
    min(span.y, -getMaxComponent(-mix(crossings, vec4(1.0), isEntry)))
  );
}

// Returns how far point is behind a solid (x) and inside one (y), from 0 to 1.
vec2 getRoomEffects(vec3 point) {
  vec4 start = vec4(cameraWorldPoint, 1.0);
  vec4 end = vec4(point, 1.0);
  float spanFraction = 0.0;
  float depthMeters = 0.0;
  for (int i = 0; i < ${3 * MAX_SOLID_COUNT} && roomSolids[i][0] != vec4(0.0); i += 3) {
    vec2 span = vec2(0.0, 1.0);
    float outsideMeters = -1.0;
    for (int j = i; j < i + 3 && span.x < span.y; j++) {
      vec4 endDistances = end * roomSolids[j];
      span = clipSpan(span, start * roomSolids[j], endDistances);
      outsideMeters = max(outsideMeters, getMaxComponent(endDistances));
    }
    // A camera inside a solid shows that the estimate of the solid is too large.
    spanFraction = max(spanFraction, span.x > 0.0 ? span.y - span.x : 0.0);
    depthMeters = max(depthMeters, -outsideMeters);
  }
  return vec2(
    smoothstep(0.0, OCCLUSION_FADE_METERS, spanFraction * distance(start, end)),
    smoothstep(0.0, PENETRATION_FADE_METERS, depthMeters)
  );
}
`;
