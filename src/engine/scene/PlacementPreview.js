import {
  getViewerHeadingDegrees,
  isWallNormal,
  planModelPlacement,
  planOriginPlacement,
  raycastPlanes,
} from '../placement';
import {SurfaceDots} from './SurfaceDots';
import {SMOOTHING_DURATION_MS} from './Tween';

/**
 * Shows what a tap at the centre of the screen would place. `request` is null or
 * - `{kind: 'model', modelId}`: one model,
 * - `{kind: 'origin', canChangeSurface}`: all placed models, offsets unchanged,
 * - `{kind: 'surfaces'}`: nothing but the dots on detected surfaces.
 */
export class PlacementPreview {
  constructor(scene) {
    this.scene = scene;
    this.request = null;
    this.plan = null;
    this.surfaceDots = new SurfaceDots();
  }

  includesModel(modelId) {
    return this.request?.kind === 'origin' || this.request?.modelId === modelId;
  }

  /**
   * Returns `{origin, modelId, changes|null}` for a tap at a viewport point, or
   * null. A tap on the preview, or beside every surface, accepts the preview.
   */
  planTap(x, y) {
    const {plan, scene} = this;
    const previewModel = scene.getBatchedModel(plan?.modelId);
    if (previewModel?.pickPart(scene.getRay(x, y))) {
      return plan;
    }
    return this.planPlacement(x, y) ?? plan;
  }

  planPlacement(x, y) {
    const {request, scene} = this;
    const isTracking = scene.cameraRig.trackedCamera && !scene.isTrackingLost;
    if (!request || !isTracking) {
      return null;
    }
    const hit = raycastPlanes(scene.getRay(x, y), scene.getPlanes());
    if (!hit) {
      return null;
    }
    const target = {
      hit,
      viewerHeadingDegrees: getViewerHeadingDegrees(scene.camera.quaternion),
    };
    if (request.kind === 'origin') {
      return this.planOrigin(target);
    }
    const node = scene.getModelNode(request.modelId);
    return node && this.planModel(node, scene.spaceRoot.storedOrigin, target);
  }

  planModel({modelId, storedLayout: layout, restBounds}, origin, target) {
    return {
      modelId,
      ...planModelPlacement({layout, restBounds, origin, ...target}),
    };
  }

  planOrigin(target) {
    const placedNodes = this.scene.modelNodes.filter(
      node => node.storedLayout.offset,
    );
    const anchorNode = placedNodes.find(
      node =>
        isWallNormal(node.storedLayout.surfaceNormal) ===
        isWallNormal(target.hit.normal),
    );
    if (anchorNode) {
      const {modelId, storedLayout: layout} = anchorNode;
      const origin = planOriginPlacement({layout, ...target});
      return {modelId, origin, changes: null};
    }
    return this.request.canChangeSurface && placedNodes.length === 1
      ? this.planModel(placedNodes[0], null, target)
      : null;
  }

  updatePlan() {
    const {scene} = this;
    const {width, height} = scene.getViewport();
    const plan = this.planPlacement(width / 2, height / 2);
    this.plan = plan;

    scene.spaceRoot.setPreviewOrigin(plan?.origin ?? null);
    for (const node of scene.modelNodes) {
      if (node.modelId === plan?.modelId) {
        node.setDraft('preview', plan.changes, SMOOTHING_DURATION_MS);
      } else {
        node.setDraft('preview', null);
      }
    }
    this.updateSurfaceDots(width / 2, height / 2);
  }

  // Nothing real hides dots, so those of the floor would show through a desk.
  updateSurfaceDots(x, y) {
    const {request, scene, surfaceDots} = this;
    const planes = scene.getPlanes();
    surfaceDots.visible =
      request !== null && planes.length > 0 && !scene.isTrackingLost;
    if (!surfaceDots.visible) {
      return;
    }
    const aimedPlane = raycastPlanes(scene.getRay(x, y), planes)?.plane;
    surfaceDots.setPlanes(aimedPlane ? [aimedPlane] : planes);
  }
}
