import {
  ALPHA_MODES,
  WRAP_MODES,
  declareConstants,
  declareVaryings,
  header,
} from './declarations';

export const fragmentShader = /* glsl */ `${header}
${declareVaryings('in')}
out mediump vec4 fragmentColor;

const vec3 KEY_LIGHT_OFFSET = vec3(-0.5, 0.1, 0.55); // from overhead, in the view frame
const vec3 WALL_TINT = vec3(1.0, 0.2, 0.2);

// Satin finish under a sky light, a key light and a fill light at the camera.
vec3 shadeSurface(vec3 albedo, vec3 normal) {
  vec3 toCamera = normalize(-viewPoint);
  vec3 up = viewMatrix[1].xyz;
  vec3 toKeyLight = normalize(0.8 * up + KEY_LIGHT_OFFSET);
  float facing = clamp(dot(normal, toCamera), 0.0, 1.0);
  float diffuse = 0.29 + 0.12 * dot(normal, up)
    + 0.5 * max(dot(normal, toKeyLight), 0.0)
    + 0.3 * facing;
  // The selection glows, so that it keeps the accent colour in shade.
  diffuse = mix(diffuse, 1.08, 0.55 * outlineStrength);
  float highlight = max(dot(normal, normalize(toKeyLight + toCamera)), 0.0);
  float grazing = pow(1.0 - facing, 4.0);
  vec3 linearAlbedo = albedo * albedo;
  vec3 specular = (0.05 + 0.22 * linearAlbedo) * (pow(highlight, 28.0) + 0.25 * grazing);
  vec3 shaded = sqrt(min((linearAlbedo + 0.004) * diffuse + specular, 1.0));
  return mix(shaded, OUTLINE_COLOR, 0.7 * outlineStrength * grazing * grazing);
}

#ifdef DECAL
  ${declareConstants(
    'WRAP',
    WRAP_MODES.map((mode, index) => [mode, index]),
  )}
  ${declareConstants(
    'ALPHA',
    ALPHA_MODES.map((mode, index) => [mode, index]),
  )}
  uniform mediump sampler2D decalImage;

  float wrapCoordinate(float value, int mode) {
    if (mode == WRAP_REPEAT) return fract(value);
    if (mode == WRAP_MIRROR) return 1.0 - abs(mod(value, 2.0) - 1.0);
    return mode == WRAP_CLAMP ? clamp(value, 0.0, 1.0) : value;
  }

  vec4 sampleDecal() {
    vec2 uv = vec2(
      wrapCoordinate(decalUv.x, decalModes.x), wrapCoordinate(decalUv.y, decalModes.y)
    );
    vec4 texel = textureGrad(decalImage, uv, dFdx(decalUv), dFdy(decalUv));
    if (decalModes.z == ALPHA_OPAQUE) texel.a = 1.0;
    if (decalModes.z == ALPHA_MASK) texel.a = step(alphaCutoff, texel.a);
    return uv == clamp(uv, 0.0, 1.0) ? texel : vec4(0.0);
  }
#endif

#ifdef SECTION
  uniform mat4 viewToHatchMatrix; // z is the plane's normal; one unit a stripe

  // A back face seen through the cut is the inside of a solid, and is painted
  // as the point at which its view ray crosses the plane.
  bool isCutFace(bool isOutside, float crossing) {
    vec3 cutPoint = abs(mix(boxPoint, boxCameraPoint, crossing));
    return !isOutside && pass < PASS_DECALS && abs(hatchDirection) > 0.5
      && sectionDistances.y < 0.0
      && max(cutPoint.x, max(cutPoint.y, cutPoint.z)) <= 1.0;
  }

  vec3 shadeCutFace(vec3 albedo, float crossing) {
    vec4 hatchPoint = viewToHatchMatrix * vec4(viewPoint * (1.0 - crossing), 1.0);
    float phase = hatchPoint.x + hatchDirection * hatchPoint.y;
    float blur = max(0.6 * fwidth(phase), 1e-4);
    float stripe = 1.0 - smoothstep(0.13 - blur, 0.13 + blur, abs(fract(phase) - 0.5));
    return mix(albedo * 0.55 + 0.42, albedo * 0.45, stripe);
  }
#endif

void main() {
  vec4 surface = color;
  #ifdef DECAL
    surface *= sampleDecal();
  #endif
  bool isOutside = gl_FrontFacing == (handedness > 0.0);
  vec3 shaded = surface.rgb;
  if (pass < PASS_EDGES) {
    shaded = shadeSurface(shaded, normalize(isOutside ? viewNormal : -viewNormal));
    if (!isOutside && (pass == PASS_TRANSLUCENT || pass == PASS_SELECTION)) {
      surface.a *= 0.45;
    }
  }

  #ifdef SECTION
    float crossing = sectionDistances.x / (sectionDistances.x - sectionDistances.y);
    bool isCut = isCutFace(isOutside, crossing);
    vec3 cutColor = shadeCutFace(surface.rgb, crossing);
    bool isCutEdge = sectionDistances.x < 1.2 * fwidth(sectionDistances.x);
    shaded = isCutEdge ? surface.rgb * 0.3 : isCut ? cutColor : shaded;
    // In place of the polygon offset: faces move behind their edges, and a cut
    // face in front of the edges and neighbours that touch its back face.
    float depthOffset = fwidth(gl_FragCoord.z) + 2.0 / 65535.0;
    float offsetSign = pass >= PASS_DECALS ? 0.0 : isCut ? -1.0 : 1.0;
    gl_FragDepth = gl_FragCoord.z + offsetSign * depthOffset;
    if (sectionDistances.x < 0.0) discard;
  #endif

  #ifdef SINGLE_SIDED
    if (pass < PASS_EDGES && !isOutside && hasBackFace < 0.5) discard;
  #endif
  #ifdef WALLS
    if (any(lessThan(wallDistances, vec4(0.0)))) {
      shaded = mix(shaded, WALL_TINT, 0.72);
    }
  #endif
  fragmentColor = vec4(shaded, 1.0) * surface.a * opacity;
}
`;
