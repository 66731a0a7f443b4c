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
  OPAQUE: 0,
  TRANSLUCENT: 1,
  SELECTION: 2,
  DECALS: 3,
  EDGES: 4,
  SELECTION_EDGES: 5,
};
export const WRAP_MODES = ['none', 'clamp', 'repeat', 'mirror'];
export const ALPHA_MODES = ['OPAQUE', 'MASK', 'BLEND'];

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
const vec3 OUTLINE_COLOR = vec3(1.0, 0.93, 0.84);
uniform int pass;
uniform float opacity;
uniform mat4 viewMatrix;
`;

export const declareVaryings = direction => /* glsl */ `
${direction} mediump vec4 color;
${direction} mediump vec3 viewNormal;
${direction} vec3 viewPoint;
${direction} mediump float outlineStrength;
${direction} mediump float handedness;
#ifdef SINGLE_SIDED
  ${direction} mediump float hasBackFace;
#endif
#ifdef WALLS
  ${direction} vec4 wallDistances;
#endif
#ifdef SECTION
  ${direction} vec2 sectionDistances; // of the vertex and of the camera
  ${direction} vec3 boxPoint; // -1..1 within the part's own box
  ${direction} vec3 boxCameraPoint;
  ${direction} mediump float hatchDirection; // 0 for a part without volume
#endif
#ifdef DECAL
  ${direction} vec2 decalUv;
  ${direction} mediump float alphaCutoff;
  flat ${direction} ivec3 decalModes; // wrapS, wrapT, alpha mode
#endif
`;
