// What the oracle tests use of the app. engine.js bundles it for Node.
export {explodeByAssembly} from '../../../src/engine/explode/__fixtures__/testAssemblies.js';
export * from '../../../src/engine/inspection/index.js';
export {createTestAssets} from '../../../src/engine/inspection/__fixtures__/testAssets.js';
export {createTestScene} from '../../../src/engine/inspection/__fixtures__/testScene.js';
export {loadTestPose} from '../../../src/engine/kinematics/__fixtures__/testPoses.js';
export {
  createBatchedModel,
  runInSlices,
} from '../../../src/engine/model/index.js';
