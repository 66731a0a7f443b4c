import {useFrameValue} from '../../../components';

/** The detected surfaces and marked walls. */
export function useScenePlanes(scene) {
  return useFrameValue(scene, () => scene.getPlanes());
}

/** The model that the placement preview shows, or null. */
export function usePreviewModelId(scene) {
  return useFrameValue(scene, () => scene.getPreviewModelId());
}

/** Whether the placement preview is on another model. */
export function useIsPreviewMounted(scene) {
  return useFrameValue(scene, () => scene.isPreviewMounted());
}

/** The scale at which `model` is drawn, which in the preview can follow the surface. */
export function useDisplayedScale(scene, model) {
  const scale = useFrameValue(scene, () => scene.getPreviewScale(model?.id));
  return scale ?? model?.placement.scale ?? null;
}
