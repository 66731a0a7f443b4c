import {RECORDS_PER_ROW, TEXELS_PER_RECORD} from '../PartTable';

/** Reads the records of a PartTable in a vertex shader. */
export const recordFunctions = /* glsl */ `
uniform highp sampler2D partRecords;

const vec4 OUTSIDE_CLIP_VOLUME = vec4(2.0, 2.0, 2.0, 1.0);

vec4 readTexel(int record, int texel) {
  int column = record % ${RECORDS_PER_ROW} * ${TEXELS_PER_RECORD} + texel;
  return texelFetch(partRecords, ivec2(column, record / ${RECORDS_PER_ROW}), 0);
}

// The weights are those of getExplodeWeights.
vec3 getExplodeOffset(int record, vec3 fullOffset) {
  if (explode == 0.0) {
    return vec3(0.0);
  }
  return 2.0 * min(explode, 1.0 - explode) * readTexel(record, 6).xyz
    + max(0.0, 2.0 * explode - 1.0) * fullOffset;
}
`;
