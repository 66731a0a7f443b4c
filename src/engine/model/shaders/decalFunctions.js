import {ALPHA_MODES, WRAP_MODES, declareConstants} from './declarations';

export const decalFunctions = /* glsl */ `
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
`;
