// The depth between caps of consecutive ranks: two steps of a 24-bit buffer.
export const DEPTH_PER_RANK = 2 ** -23;

export const sectionVertexFunctions = /* glsl */ `
uniform vec4 sectionPlane;
uniform mat3 sectionAxes; // in the model frame; the third is the plane's normal

float getPlaneDistance(vec3 modelPoint) {
  return dot(sectionPlane, vec4(modelPoint, 1.0));
}

// Half the size of a part's box along each of the section's axes.
vec3 getSectionExtents(mat3 rows, vec3 quantizedSize) {
  mat3 axes = rows * sectionAxes;
  return (0.5 * quantizedSize + 2.0) * mat3(abs(axes[0]), abs(axes[1]), abs(axes[2]));
}

vec3 getCapCorner(vec3 boxCenter, vec2 planeOffset) {
  return boxCenter + sectionAxes * vec3(planeOffset, -getPlaneDistance(boxCenter));
}

// Stripes alternate in direction between parts, and are denser on thin walls.
vec2 getHatch(vec3 modelPoint, int record, float thickness) {
  vec2 direction = normalize(vec2(1.0, float(record % 2 * 2 - 1)));
  return vec2(
    dot((modelPoint * sectionAxes).xy, direction),
    exp2(round(log2(max(0.5 * thickness, 1e-9))))
  );
}
`;

export const sectionFragmentFunctions = /* glsl */ `
uniform vec2 viewportPixels;
uniform float pixelsPerPoint;

const float MIN_SPACING_POINTS = 4.0;
const float MAX_SPACING_POINTS = 8.0;
const float STRIPE_WIDTH_POINTS = 0.9;
const float CUT_OUTLINE_WIDTH_POINTS = 0.8;

float getChangePerPixel(float value) {
  return max(length(vec2(dFdx(value), dFdy(value))), 1e-12);
}

float getStripeCoverage(float spacing, float pixelSize) {
  float stripeDistance = abs(fract(hatch.x / spacing + 0.5) - 0.5) * spacing / pixelSize;
  return clamp(0.5 + 0.5 * STRIPE_WIDTH_POINTS * pixelsPerPoint - stripeDistance, 0.0, 1.0);
}

// Spacings are powers of two, or the stripes would crawl as the camera moves.
vec3 shadeCap(vec3 albedo) {
  float pixelSize = getChangePerPixel(hatch.x);
  float pointSize = pixelSize * pixelsPerPoint;
  float level = log2(
    clamp(hatch.y, MIN_SPACING_POINTS * pointSize, MAX_SPACING_POINTS * pointSize)
  );
  float spacing = exp2(floor(level));
  float coverage = mix(
    getStripeCoverage(spacing, pixelSize),
    getStripeCoverage(2.0 * spacing, pixelSize),
    smoothstep(0.42, 0.58, fract(level))
  );
  return mix(albedo * 0.66 + 0.31, albedo * 0.36, coverage);
}

// Returns the colour of the fragment, and writes its depth or discards it.
vec3 applySection(vec3 shaded, vec3 albedo) {
  float planeDepth = dot(sectionDepth, vec3(gl_FragCoord.xy / viewportPixels, 1.0)); // of rank 0
  if (pass == PASS_CAPS) {
    gl_FragDepth = capRank < 0.5 ? 1.0 : planeDepth + round(capRank) * ${DEPTH_PER_RANK};
    return shadeCap(albedo);
  }
  float outlinePixels = max(CUT_OUTLINE_WIDTH_POINTS * pixelsPerPoint, 1.0);
  bool isOutline = sectionDistance < outlinePixels * getChangePerPixel(sectionDistance);
  // gl_FragDepth overrides the polygon offset that puts faces behind their edges.
  float depthOffset = fwidth(gl_FragCoord.z) + 4.0 * ${DEPTH_PER_RANK};
  bool isFace = pass != PASS_DECALS && pass < PASS_EDGES;
  gl_FragDepth = isFace && isOutline
    ? min(planeDepth, gl_FragCoord.z)
    : gl_FragCoord.z + float(isFace) * depthOffset;
  if (coveredSectionDistance < 0.0) discard;
  return isFace && isOutline ? albedo * 0.2 : shaded;
}
`;
