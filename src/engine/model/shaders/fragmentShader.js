import {viewVectorDeclarations} from '../ViewUniforms';
import {decalFunctions} from './decalFunctions';
import {declareVaryings, header} from './declarations';
import {lightingFunctions} from './lightingFunctions';
import {roomFunctions} from './roomFunctions';
import {sectionFragmentFunctions} from './sectionFunctions';

/** Returns the GLSL of every pass, for the variant that `defines` selects. */
export const createFragmentShader = defines => /* glsl */ `${header}
${viewVectorDeclarations}
uniform mat4 wallPlanes;
${declareVaryings('in')}
out mediump vec4 fragmentColor;

const vec3 PENETRATION_TINT = vec3(1.0, 0.2, 0.2);
const float OCCLUDED_OPACITY = 0.25;
// Of the depth range, across one pixel.
const float MAX_EDGE_DEPTH_SLOPE = 0.02;

${lightingFunctions}
${roomFunctions}
${defines.DECAL ? decalFunctions : ''}
${defines.SECTION ? sectionFragmentFunctions : ''}

// The alpha of layerCount equal layers.
float compoundAlpha(float alpha, float layerCount) {
  return 1.0 - pow(max(1.0 - alpha, 1e-4), layerCount);
}

float getFaceAlpha(float alpha, float grazing, bool isOutside) {
  bool isBlended = pass >= PASS_TRANSLUCENT && pass <= PASS_NEAREST_LAYER;
  if (isBlended && xrayMode != XRAY_OFF) {
    // X-ray is clear where a face points at the camera, and dense on silhouettes.
    alpha = compoundAlpha(alpha, 0.6 + alpha + 2.5 * grazing * grazing * grazing);
  } else if (isBlended && pass != PASS_TRANSLUCENT) {
    alpha = compoundAlpha(alpha, pass == PASS_ALL_LAYERS ? 0.3 : 0.8);
  }
  bool isFaint = !isOutside && (pass == PASS_TRANSLUCENT || pass == PASS_SELECTION);
  return isFaint ? 0.45 * alpha : alpha;
}

// The channels of HeightMap.
vec4 encodeHeight(float height, float alpha) {
  vec3 shadows = exp(-height * vec3(24.0, 3.0, 0.6));
  return vec4(step(0.998, alpha) * height, alpha * shadows);
}

// Returns the premultiplied colour: tinted inside the room's solids, and dimmed behind them.
vec4 applyRoom(vec3 shaded) {
  vec2 effects = getRoomEffects(worldPoint);
  bool isBehindWall = any(lessThan(vec4(worldPoint, 1.0) * wallPlanes, vec4(0.0)));
  float penetration = max(effects.y, float(isBehindWall));
  return vec4(mix(shaded, PENETRATION_TINT, 0.72 * penetration), 1.0)
    * mix(1.0, OCCLUDED_OPACITY, effects.x * (1.0 - penetration));
}

void main() {
  vec4 surface = color;
  #ifdef DECAL
    surface *= sampleDecal();
  #endif
  bool isOutside = gl_FrontFacing == (handedness > 0.0);
  vec3 shaded = surface.rgb;
  if (pass <= PASS_DECALS && surface.a > 0.0) {
    vec3 normal = normalize(isOutside ? viewNormal : -viewNormal);
    vec3 viewDirection = normalize(toCamera);
    float grazing = 1.0 - clamp(dot(normal, viewDirection), 0.0, 1.0);
    shaded = shadeSurface(shaded, normal, viewDirection, grazing);
    surface.a = getFaceAlpha(surface.a, grazing, isOutside);
  }
  // A segment far shorter than a pixel can get a steep depth slope. Multisampling
  // extrapolates it, which would show a hidden edge through the face before it.
  if (pass >= PASS_EDGES) {
    surface.a *= float(fwidth(gl_FragCoord.z) < MAX_EDGE_DEPTH_SLOPE);
  }

  #ifdef SECTION
    shaded = applySection(shaded, surface.rgb);
    if (pass == PASS_CAPS) surface.a = (xrayMode == XRAY_ALL_FACES ? 0.7 : 1.0) * step(0.5, capRank);
  #endif
  #ifdef SINGLE_SIDED
    bool isCulled = pass < PASS_HEIGHTS && !isOutside && hasBackFace < 0.5;
    if (isCulled) discard;
  #endif
  fragmentColor = pass == PASS_HEIGHTS
    ? encodeHeight(gl_FragCoord.z, surface.a)
    : applyRoom(shaded) * surface.a * opacity;
}
`;
