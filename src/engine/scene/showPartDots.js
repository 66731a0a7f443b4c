import {PartDots} from './PartDots';

/**
 * Draws PartDots in the '#rrggbb' `color` on the parts and assemblies `partIds`, also
 * after a live update. Returns the function that removes them.
 */
export function showPartDots(scene, {modelId, partIds, color}) {
  const dots = new PartDots(color);
  let batchedModel;
  const unsubscribe = scene.subscribeToFrames(() => {
    const node = scene.getModelNode(modelId);
    if (node?.batchedModel !== batchedModel) {
      batchedModel = node?.batchedModel;
      dots.setParts(node, node?.partTree.collectPartIndices(partIds) ?? []);
    }
    dots.prepareDraw();
  });
  scene.add(dots);
  scene.requestFrame();
  return () => {
    unsubscribe();
    scene.remove(dots);
    dots.dispose();
    scene.requestFrame();
  };
}
