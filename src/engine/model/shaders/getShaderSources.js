import {createFragmentShader} from './fragmentShader';
import {createVertexShader} from './vertexShader';

const sourcesByVariant = new Map();

/**
 * Returns `{vertexShader, fragmentShader}` for a material's `defines`. They hold
 * no comments or unused functions, because on a model's first frame three scans
 * each source with about 15 regular expressions, which are slow on Hermes.
 */
export function getShaderSources(defines) {
  const variantKey = [defines.SECTION, defines.DECAL].join();
  if (!sourcesByVariant.has(variantKey)) {
    sourcesByVariant.set(variantKey, {
      vertexShader: stripComments(createVertexShader(defines)),
      fragmentShader: stripComments(createFragmentShader(defines)),
    });
  }
  return sourcesByVariant.get(variantKey);
}

function stripComments(source) {
  return source
    .split('\n')
    .map(line => line.split('//')[0].trim())
    .filter(Boolean)
    .join('\n');
}
