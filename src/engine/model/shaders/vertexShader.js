import {CURVE_NORMAL} from 'dryfit-functions/shared/geometryPackage';
import {viewMatrixDeclarations} from '../ViewUniforms';
import {CAP_NORMAL, declareVaryings, header} from './declarations';
import {recordFunctions} from './recordFunctions';
import {sectionVertexFunctions} from './sectionFunctions';

/** Returns the GLSL of every pass, for the variant that `defines` selects. */
export const createVertexShader = defines => /* glsl */ `${header}
${viewMatrixDeclarations}
${recordFunctions}
uniform mat4 heightMapMatrices[1];
#define modelToHeightMapMatrix heightMapMatrices[0]
in vec4 baseColor;
in float firstRecord;
#ifdef DECAL
  in vec3 quantizedPoint;
  in vec3 partNormal;
  in vec2 uv;
  in vec4 modes;
#else
  in vec4 packedVertex;
#endif
${declareVaryings('out')}

const vec3 SELECTION_COLOR = vec3(1.0, 0.541, 0.239);
const vec3 COVERED_SELECTION_ALPHAS = vec3(0.38, 0.85, 0.6); // by XrayMode
// X-ray has pale faces behind dark edges, which then show on any background.
const vec3 XRAY_FACE_COLOR = vec3(0.8, 0.9, 1.0);
const vec3 XRAY_EDGE_COLOR = vec3(0.0, 0.03, 0.12);
// Of half the view's height: about half a point.
const float MAX_DEPTH_BIAS_RATIO = 0.0012;
const float DEPTH_BIAS_PER_THICKNESS = 0.3;
// Of half the view's height: edges this far apart have their full strength.
const float CLEAR_EDGE_SPACING_RATIO = 0.009;

vec3 decodeOctahedralNormal(float bits) {
  vec2 bytes = vec2(int(bits) & 255, int(bits) >> 8);
  vec2 xy = (bytes - 256.0 * step(128.0, bytes)) / 127.0;
  float z = 1.0 - abs(xy.x) - abs(xy.y);
  return vec3(xy + min(z, 0.0) * (2.0 * step(0.0, xy) - 1.0), z);
}

vec4 getSurfaceColor(int record, int flags) {
  vec4 surface = baseColor;
  float value = max(surface.r, max(surface.g, surface.b));
  bool isXray = xrayMode != XRAY_OFF;
  surface.rgb = mix(surface.rgb, XRAY_FACE_COLOR, isXray ? mix(0.9, 0.2, value) : 0.0);
  float xrayAlpha = xrayMode == XRAY_NEAREST_FACES ? 0.5 : 0.34 * sqrt(xrayDensity);
  if ((flags & FLAG_TINTED) != 0) {
    ivec3 tint = ivec3(readTexel(record, 4).w) >> ivec3(16, 8, 0) & 255;
    surface.rgb = mix(surface.rgb, vec3(tint) / 255.0, 0.92);
    // A colour marks a part and stays prominent; grey only mutes one.
    bool isGrey = all(equal(tint, tint.gbr));
    xrayAlpha = isGrey ? xrayAlpha : 0.55;
  }
  if ((flags & FLAG_SELECTED) != 0) {
    float amount = pass == PASS_DECALS ? 0.3 : 1.0;
    return vec4(mix(surface.rgb, SELECTION_COLOR, amount), max(surface.a, 0.7));
  }
  return vec4(surface.rgb, isXray ? min(surface.a, xrayAlpha) : surface.a);
}

// Edges fade where they are dense on screen and would blacken their part.
vec4 getEdgeColor(vec3 albedo, float screenSpacing) {
  bool isNearlyBlack = max(albedo.r, max(albedo.g, albedo.b)) < 0.22;
  float alpha = mix(0.2, 0.7, smoothstep(0.0, CLEAR_EDGE_SPACING_RATIO, screenSpacing));
  return vec4(isNearlyBlack ? albedo * 0.5 + 0.42 : albedo * 0.22, alpha);
}

// In X-ray the edges of all parts overlap, so they need wider spacing and are paler
// in a large assembly. They fade with depth, which separates front from back.
vec4 getXrayEdgeColor(vec3 albedo, float screenSpacing, float depthFraction) {
  float clarity = screenSpacing * pow(xrayDensity, 1.3) / CLEAR_EDGE_SPACING_RATIO;
  float depthFade = mix(0.95, 0.4, smoothstep(0.3, 0.75, depthFraction));
  return vec4(
    albedo * mix(0.3, 0.16, xrayDensity) + XRAY_EDGE_COLOR,
    clamp(clarity, 0.2 * xrayDensity * xrayDensity, 1.0) * depthFade
  );
}

// These edges write depth, so only the nearest shows in a pixel. They fade to the
// colour of their faces instead of to transparent, which would leave gaps in those.
vec4 getNearestXrayEdgeColor(vec3 albedo, float screenSpacing, float depthFraction) {
  float clarity = mix(0.4, 1.0, smoothstep(0.0, CLEAR_EDGE_SPACING_RATIO, 2.0 * screenSpacing));
  float depthFade = mix(1.0, 0.55, smoothstep(0.35, 0.75, depthFraction));
  return vec4(mix(albedo, 0.16 * albedo + XRAY_EDGE_COLOR, clarity * depthFade), 0.9);
}

// Rasterization cannot order faces that are a fraction of a pixel apart. Each
// part recedes by less than its own thickness, so a sheet covers the slab under
// it, and nothing shows through a wall.
float getBiasedClipZ(vec3 viewPoint, float biasMeters) {
  vec4 biasedPoint = projectionMatrix * vec4(viewPoint - vec3(0.0, 0.0, biasMeters), 1.0);
  return biasMeters > 0.0 ? biasedPoint.z * gl_Position.w / biasedPoint.w : gl_Position.z;
}

${defines.SECTION ? sectionVertexFunctions : ''}

void main() {
  int record = int(firstRecord) + gl_InstanceID;
  // This pass has each instance twice, and GL draws instances in order: the first
  // half only writes depth, so that the second blends only the nearest face.
  bool isDepthOnly = false;
  if (pass == PASS_NEAREST_LAYER) {
    int instanceCount = int(readTexel(int(firstRecord), 5).w);
    isDepthOnly = gl_InstanceID < instanceCount;
    record -= isDepthOnly ? 0 : instanceCount;
  }
  vec4 explodeTexel = readTexel(record, 3);
  int flags = int(explodeTexel.w);
  bool isSelected = (flags & FLAG_SELECTED) != 0;
  color = getSurfaceColor(record, flags);

  bool isOpaque = color.a > 0.998;
  bool isSelectionPass = pass == PASS_SELECTION || pass == PASS_SELECTION_EDGES;
  bool isSkipped = (flags & FLAG_HIDDEN) != 0
    || (pass == PASS_OPAQUE && !isOpaque)
    || (pass >= PASS_TRANSLUCENT && pass <= PASS_NEAREST_LAYER && isOpaque)
    || (isSelectionPass && !isSelected);
  if (isSkipped) {
    gl_Position = OUTSIDE_CLIP_VOLUME;
    return;
  }

  bool isCurve = false;
  bool isCapCorner = false;
  #ifndef DECAL
    isCurve = int(packedVertex.w) == ${CURVE_NORMAL};
    isCapCorner = int(packedVertex.w) == ${CAP_NORMAL};
    vec3 quantizedPoint = packedVertex.xyz;
    vec3 partNormal = decodeOctahedralNormal(packedVertex.w);
  #endif
  mat3x4 rows = mat3x4(readTexel(record, 0), readTexel(record, 1), readTexel(record, 2));
  vec3 explodeOffset = getExplodeOffset(record, explodeTexel.xyz);
  vec3 modelPoint = vec4(quantizedPoint, 1.0) * rows + explodeOffset;
  float quantizationStep = length(rows[0].xyz);
  float modelScale = length(modelViewMatrix[0].xyz);
  #ifdef SECTION
    if (pass == PASS_CAPS) {
      vec3 boxSize = readTexel(record, 4).xyz;
      vec3 boxCenter = vec4(0.5 * boxSize, 1.0) * rows + explodeOffset;
      vec3 extents = getSectionExtents(mat3(rows), boxSize);
      if ((flags & FLAG_CLOSED) == 0 || abs(getPlaneDistance(boxCenter)) > extents.z) {
        gl_Position = OUTSIDE_CLIP_VOLUME;
        return;
      }
      if (isCapCorner) {
        modelPoint = getCapCorner(boxCenter, extents.xy * (2.0 * quantizedPoint.xy - 1.0));
      }
    }
  #endif

  // A float32 world point would make a magnified detail of a reduced model jitter.
  vec3 viewPoint = (modelViewMatrix * vec4(modelPoint, 1.0)).xyz;
  gl_Position = projectionMatrix * vec4(viewPoint, 1.0);
  float halfViewHeight = gl_Position.w / projectionMatrix[1][1];
  vec4 shapeTexel = readTexel(record, 5);
  float thickness = shapeTexel.x;
  gl_Position.z = getBiasedClipZ(viewPoint, min(
    MAX_DEPTH_BIAS_RATIO * halfViewHeight,
    DEPTH_BIAS_PER_THICKNESS * thickness * modelScale
  ));
  bool isParallelProjection = projectionMatrix[2][3] == 0.0;
  toCamera = isParallelProjection ? vec3(0.0, 0.0, 1.0) : -viewPoint;
  worldPoint = (modelMatrix * vec4(modelPoint, 1.0)).xyz;

  // The cofactor matrix keeps normals right on mirrored and stretched parts.
  mat3 basis = mat3(rows) / quantizationStep;
  mat3 cofactors = mat3(
    cross(basis[1], basis[2]), cross(basis[2], basis[0]), cross(basis[0], basis[1])
  );
  float basisDeterminant = dot(basis[0], cofactors[0]);
  handedness = sign(basisDeterminant);
  vec3 modelNormal = handedness * (partNormal * cofactors);
  viewNormal = normalize(mat3(modelViewMatrix) * modelNormal);
  // A step along the normal keeps a wall from shading itself.
  heightMapPoint = 0.5 + 0.5 * (modelToHeightMapMatrix * vec4(modelPoint, 1.0)).xyz
    + 0.04 * normalize(mat3(modelToHeightMapMatrix) * modelNormal);
  outlineStrength = float(isSelected);
  #ifdef SINGLE_SIDED
    hasBackFace = float((flags & FLAG_SINGLE_SIDED) == 0);
  #endif

  // A curve has no face to outline, and keeps its own colour.
  if (pass >= PASS_EDGES && !isCurve) {
    float worldSize = length(readTexel(record, 4).xyz) * quantizationStep * modelScale;
    float screenSpacing = worldSize / (abs(halfViewHeight) * sqrt(shapeTexel.z));
    float farClipW =
      isParallelProjection ? 1.0 : projectionMatrix[3][2] / (projectionMatrix[2][2] + 1.0);
    float depthFraction = 0.5 * (gl_Position.z + gl_Position.w) / farClipW;
    if (isSelected) {
      color = vec4(OUTLINE_COLOR, pass == PASS_EDGES ? 1.0 : 0.3);
    } else if (xrayMode == XRAY_NEAREST_FACES) {
      color = getNearestXrayEdgeColor(color.rgb, screenSpacing, depthFraction);
    } else if (xrayMode == XRAY_ALL_FACES) {
      color = getXrayEdgeColor(color.rgb, screenSpacing, depthFraction);
    } else {
      color = getEdgeColor(color.rgb, screenSpacing);
    }
  } else if (pass == PASS_SELECTION) {
    color.a = COVERED_SELECTION_ALPHAS[xrayMode];
  } else if (isDepthOnly) {
    color.a = 0.0;
  }

  #ifdef DECAL
    decalUv = uv;
    decalModes = ivec3(modes.xyz);
    alphaCutoff = modes.w;
  #endif
  #ifdef SECTION
    // One more step is removed, so that a face on the plane does not flicker.
    sectionDistance = getPlaneDistance(modelPoint) - quantizationStep;
    coveredSectionDistance = sectionDistance;
    hatch = getHatch(modelPoint, record, thickness);
    capRank = isCapCorner ? quantizedPoint.z * shapeTexel.y : 0.0;
    // The far plane stands in for the section plane: unlike a discard, it clips
    // each sample. The near plane then clips none of the faces to be counted.
    if (pass == PASS_CAPS && !isCapCorner) {
      float depthPerMeter = isParallelProjection ? -0.5 * projectionMatrix[2][2] : 0.25;
      gl_Position.z = gl_Position.w - depthPerMeter * modelScale * sectionDistance;
    }
  #endif
}
`;
