// Runs inside the Hermes CLI, for frameOutputOnHermes.test.js.
import {PerspectiveCamera, Scene} from 'three';
import {createRenderer} from '../../bench/hermes/runtime/index.js';
import {
  FrameRenderer,
  ShaderPrecompiler,
} from '../../src/engine/output/index.js';

/** Lists the GL methods that each step calls. Like Android's, the context has no samples. */
export async function runEntry() {
  let methodNames = [];
  const renderer = createRenderer({onCall: name => methodNames.push(name)});
  const frameRenderer = new FrameRenderer(renderer);
  const scene = new Scene();
  const camera = new PerspectiveCamera();

  function listCalls(runStep) {
    methodNames = [];
    runStep();
    return methodNames;
  }

  return {
    firstFrame: listCalls(() => frameRenderer.drawFrame(scene, camera)),
    laterFrame: listCalls(() => frameRenderer.drawFrame(scene, camera)),
    precompilation: listCalls(() =>
      new ShaderPrecompiler(renderer).compileNextVariant(0),
    ),
  };
}
