import {CURVE_NORMAL} from 'dryfit-functions/shared/geometryPackage';
import {RECORDS_PER_ROW, TEXELS_PER_RECORD} from '../PartTable';
import {declareVaryings, header} from './declarations';

export const vertexShader = /* glsl */ `${header}
uniform mat4 modelMatrix;
uniform mat4 projectionMatrix;
uniform highp sampler2D partRecords;
uniform float explode;
uniform float xray;
#ifdef WALLS
  uniform mat4 wallPlanes;
#endif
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
#ifdef SECTION
  uniform vec4 sectionPlane;
  uniform vec3 modelCameraPoint;
#endif
${declareVaryings('out')}

const vec3 SELECTION_COLOR = vec3(1.0, 0.541, 0.239);
const vec4 OUTSIDE_CLIP_VOLUME = vec4(2.0, 2.0, 2.0, 1.0);

vec4 readTexel(int record, int texel) {
  int column = record % ${RECORDS_PER_ROW} * ${TEXELS_PER_RECORD} + texel;
  return texelFetch(partRecords, ivec2(column, record / ${RECORDS_PER_ROW}), 0);
}

vec3 decodeOctahedralNormal(float bits) {
  vec2 bytes = vec2(int(bits) & 255, int(bits) >> 8);
  vec2 xy = (bytes - 256.0 * step(128.0, bytes)) / 127.0;
  float z = 1.0 - abs(xy.x) - abs(xy.y);
  return vec3(xy + min(z, 0.0) * (2.0 * step(0.0, xy) - 1.0), z);
}

vec4 getSurfaceColor(int record, int flags) {
  vec4 surface = baseColor;
  float xrayAlpha = 0.16;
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
  return vec4(surface.rgb, min(surface.a, mix(1.0, xrayAlpha, xray)));
}

// Edges fade on a part that is small on screen, which they would blacken.
vec4 getEdgeColor(vec4 surface, float screenFraction) {
  bool isNearlyBlack = max(surface.r, max(surface.g, surface.b)) < 0.22;
  vec3 solidColor = isNearlyBlack ? surface.rgb + 0.2 : surface.rgb * 0.2;
  float alpha = mix(0.15, 0.85, smoothstep(0.005, 0.08, screenFraction));
  return mix(
    vec4(solidColor, alpha),
    vec4(surface.rgb * 0.75 + 0.15, alpha * (0.5 + surface.a)),
    xray
  );
}

void main() {
  int record = int(firstRecord) + gl_InstanceID;
  vec4 explodeTexel = readTexel(record, 3);
  int flags = int(explodeTexel.w);
  bool isSelected = (flags & FLAG_SELECTED) != 0;
  color = getSurfaceColor(record, flags);

  bool isOpaque = color.a > 0.998;
  bool isSelectionPass = pass == PASS_SELECTION || pass == PASS_SELECTION_EDGES;
  bool isSkipped = (flags & FLAG_HIDDEN) != 0
    || (pass == PASS_OPAQUE && !isOpaque)
    || (pass == PASS_TRANSLUCENT && isOpaque)
    || (isSelectionPass && !isSelected);
  if (isSkipped) {
    gl_Position = OUTSIDE_CLIP_VOLUME;
    return;
  }

  bool isCurve = false;
  #ifndef DECAL
    isCurve = int(packedVertex.w) == ${CURVE_NORMAL};
    vec3 quantizedPoint = packedVertex.xyz;
    vec3 partNormal = decodeOctahedralNormal(packedVertex.w);
  #endif
  mat3x4 rows = mat3x4(readTexel(record, 0), readTexel(record, 1), readTexel(record, 2));
  vec3 modelPoint = vec4(quantizedPoint, 1.0) * rows + explode * explodeTexel.xyz;
  vec4 worldPoint = modelMatrix * vec4(modelPoint, 1.0);
  viewPoint = (viewMatrix * worldPoint).xyz;
  gl_Position = projectionMatrix * vec4(viewPoint, 1.0);
  #ifdef WALLS
    wallDistances = worldPoint * wallPlanes;
  #endif

  // The cofactor matrix keeps normals right on mirrored and stretched parts.
  float quantizationStep = length(rows[0].xyz);
  mat3 basis = mat3(rows) / quantizationStep;
  mat3 cofactors = mat3(
    cross(basis[1], basis[2]), cross(basis[2], basis[0]), cross(basis[0], basis[1])
  );
  float basisDeterminant = dot(basis[0], cofactors[0]);
  handedness = sign(basisDeterminant);
  vec3 modelNormal = handedness * (partNormal * cofactors);
  viewNormal = normalize(mat3(viewMatrix) * (mat3(modelMatrix) * modelNormal));
  outlineStrength = float(isSelected);
  #ifdef SINGLE_SIDED
    hasBackFace = float((flags & FLAG_SINGLE_SIDED) == 0);
  #endif

  // A curve has no face to outline, and keeps its own colour.
  if (pass >= PASS_EDGES && !isCurve) {
    float worldSize =
      length(readTexel(record, 4).xyz) * quantizationStep * length(modelMatrix[0].xyz);
    color = isSelected
      ? vec4(OUTLINE_COLOR, pass == PASS_EDGES ? 1.0 : 0.3)
      : getEdgeColor(color, worldSize / length(viewPoint));
  } else if (pass == PASS_SELECTION) {
    color.a = mix(0.38, 0.85, xray);
  }

  #ifdef DECAL
    decalUv = uv;
    decalModes = ivec3(modes.xyz);
    alphaCutoff = modes.w;
  #endif
  #ifdef SECTION
    sectionDistances = vec2(
      dot(sectionPlane, vec4(modelPoint, 1.0)),
      dot(sectionPlane, vec4(modelCameraPoint, 1.0))
    );
    vec3 halfSize = 0.5 * readTexel(record, 4).xyz;
    vec3 toCamera = cofactors * (modelCameraPoint - modelPoint)
      / (basisDeterminant * quantizationStep);
    boxPoint = (quantizedPoint - halfSize) / (halfSize + 1.0);
    boxCameraPoint = boxPoint + toCamera / (halfSize + 1.0);
    hatchDirection = (flags & FLAG_CLOSED) == 0 ? 0.0 : float(record % 2 * 2 - 1);
  #endif
}
`;
