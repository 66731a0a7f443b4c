import {PartFlag} from '../PartTable';

/*
 * One program draws every pass, chosen by the uniform `pass`: expo-gl compiles
 * on the first frame and blocks JavaScript meanwhile. Each `#ifdef` is a
 * separate variant, so that an ordinary frame does not pay for it: a `discard`
 * disables a phone's early depth test.
 * Colours are sRGB throughout and leave premultiplied, as the canvas is
 * composited over the camera image.
 */
export const ShaderPass = {
  // Faces with lighting.
  OPAQUE: 0,
  TRANSLUCENT: 1,
  ALL_LAYERS: 2,
  NEAREST_LAYER: 3,
  SELECTION: 4,
  DECALS: 5,
  // Faces without lighting.
  HEIGHTS: 6,
  CAPS: 7,
  // Lines.
  EDGES: 8,
  SELECTION_EDGES: 9,
};
export const XrayMode = {
  OFF: 0,
  // Every face and edge blends.
  ALL_FACES: 1,
  // Only the nearest faces blend, over the edges behind them.
  NEAREST_FACES: 2,
};
// Marks the corners of a cap. No octahedral normal has a component of -128.
export const CAP_NORMAL = 0x0080;
export const WRAP_MODES = ['none', 'clamp', 'repeat', 'mirror'];
export const ALPHA_MODES = ['OPAQUE', 'MASK', 'BLEND'];

/** Returns GLSL that declares `PREFIX_NAME` for each `[name, value]` of `entries`. */
export function declareConstants(prefix, entries) {
  return entries
    .map(
      ([name, value]) =>
        `const int ${prefix}_${name.toUpperCase()} = ${value};`,
    )
    .join('\n');
}

export const header = /* glsl */ `
precision highp float;
precision highp int;
${declareConstants('PASS', Object.entries(ShaderPass))}
${declareConstants('FLAG', Object.entries(PartFlag))}
${declareConstants('XRAY', Object.entries(XrayMode))}
const vec3 OUTLINE_COLOR = vec3(1.0, 0.93, 0.84);
uniform int pass;
// One vector, because each uniform costs JavaScript time in every frame, and
// an array for the same reason as ViewUniforms.
uniform vec4 appearance[1];
#define explode appearance[0].x
#define opacity appearance[0].y
#define xrayMode int(appearance[0].z)
#define xrayDensity appearance[0].w
`;

/** `direction` is 'in' or 'out'. OpenGL ES 3.0 guarantees only these 15 varyings. */
export const declareVaryings = direction => /* glsl */ `
${direction} mediump vec4 color;
${direction} mediump vec3 viewNormal;
${direction} vec3 toCamera;
${direction} vec3 heightMapPoint;
centroid ${direction} vec3 worldPoint;
${direction} mediump float outlineStrength;
${direction} mediump float handedness;
#ifdef SINGLE_SIDED
  ${direction} mediump float hasBackFace;
#endif
#ifdef SECTION
  ${direction} float sectionDistance;
  // With multisampling, the other is extrapolated beyond a thin triangle.
  centroid ${direction} float coveredSectionDistance;
  ${direction} vec2 hatch; // coordinate across the stripes, preferred spacing
  ${direction} float capRank; // 0 on faces that only invert the stencil
#endif
#ifdef DECAL
  ${direction} vec2 decalUv;
  ${direction} mediump float alphaCutoff;
  flat ${direction} ivec3 decalModes; // wrapS, wrapT, alpha mode
#endif
`;
