import {viewMatrixDeclarations} from '../ViewUniforms';
import {header} from './declarations';
import {recordFunctions} from './recordFunctions';

// Each instance is a strip that faces the camera. GL lines are one pixel wide on
// many phones, which is too faint for dashes.
const vertexShader = /* glsl */ `${header}
${viewMatrixDeclarations}
${recordFunctions}
uniform vec4 sectionPlane;
in vec2 corner; // from 0 to 1 along the line, from -1 to 1 across it
in vec3 trailPoint;
in vec2 endRecords;
out vec4 stripPoint; // dashes along, position across, section distance, opacity

uniform float maxDashMeters;
const float MIN_DASH_COUNT = 5.0;
// Of half the view's longer side: about 0.7 points.
const float HALF_WIDTH_RATIO = 0.0017;

void main() {
  vec4 startTexel = readTexel(int(endRecords.x), 3);
  vec4 endTexel = readTexel(int(endRecords.y), 3);
  vec3 start = trailPoint + getExplodeOffset(int(endRecords.x), startTexel.xyz);
  vec3 end = trailPoint + getExplodeOffset(int(endRecords.y), endTexel.xyz);
  if (((int(startTexel.w) | int(endTexel.w)) & FLAG_HIDDEN) != 0 || start == end) {
    gl_Position = OUTSIDE_CLIP_VOLUME;
    return;
  }
  vec4 modelPoint = vec4(mix(start, end, corner.x), 1.0);
  vec4 viewPoint = modelViewMatrix * modelPoint;
  vec3 toCamera = projectionMatrix[2][3] == 0.0 ? vec3(0.0, 0.0, 1.0) : -viewPoint.xyz;
  vec3 side = cross(normalize(mat3(modelViewMatrix) * (end - start)), toCamera);
  float halfViewSize = (projectionMatrix * viewPoint).w
    / min(projectionMatrix[0][0], projectionMatrix[1][1]);
  viewPoint.xyz += corner.y * HALF_WIDTH_RATIO * halfViewSize * side / max(length(side), 1e-9);
  gl_Position = projectionMatrix * viewPoint;
  float dashCount = max(distance(start, end) / maxDashMeters, MIN_DASH_COUNT);
  stripPoint = vec4(corner.x * dashCount, corner.y, dot(sectionPlane, modelPoint), opacity);
}
`;

// Dark dashes with pale gaps show on the studio backdrop and on a camera image.
const fragmentShader = /* glsl */ `
precision highp float;
in vec4 stripPoint;
out mediump vec4 fragmentColor;

const vec4 DASH_COLOR = vec4(0.09, 0.12, 0.2, 1.0) * 0.9;
const vec4 GAP_COLOR = vec4(0.55);

void main() {
  float coverage = clamp(0.5 + (1.0 - abs(stripPoint.y)) / max(fwidth(stripPoint.y), 1e-6), 0.0, 1.0);
  vec4 color = fract(stripPoint.x) < 0.6 ? DASH_COLOR : GAP_COLOR;
  fragmentColor = color * coverage * step(0.0, stripPoint.z) * stripPoint.w;
}
`;

export const TRAIL_SHADERS = {vertexShader, fragmentShader};
