import {PerspectiveCamera, Raycaster, Vector2, Vector3} from 'three';

const VIEWPORT_POINTS = 400;

/**
 * What the tools use of a SpaceScene, showing one BatchedModel with the id
 * 'model' in a square viewport.
 */
export function createTestScene(model, {position, target = [0, 0, 0]}) {
  const camera = new PerspectiveCamera(50, 1, 0.001, 100);
  camera.position.fromArray(position);
  camera.lookAt(new Vector3().fromArray(target));
  camera.updateMatrixWorld();
  model.updateMatrixWorld();

  function getRay(x, y) {
    const raycaster = new Raycaster();
    const point = new Vector2(x, VIEWPORT_POINTS - y)
      .divideScalar(VIEWPORT_POINTS / 2)
      .subScalar(1);
    raycaster.setFromCamera(point, camera);
    return raycaster.ray;
  }

  return {
    getRay,
    getModelIds: () => ['model'],
    getBatchedModel: () => model,
    getPartTree: () => ({
      getPartId: partIndex => `part${partIndex}`,
      collectPartIndices: partIds =>
        partIds.map(partId => Number(partId.replace('part', ''))),
    }),
    pickPart(x, y) {
      const hit = model.pickPart(getRay(x, y));
      return hit && {...hit, modelId: 'model'};
    },
    projectPoint(worldPoint) {
      const {x, y} = worldPoint
        .clone()
        .project(camera)
        .addScalar(1)
        .multiplyScalar(VIEWPORT_POINTS / 2);
      return {x, y: VIEWPORT_POINTS - y, isVisible: true};
    },
  };
}
