import {
  FULL_SCALE,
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
 *
 * The model that its `surfaceScaledModelId` names goes to 1:1 on a floor or wall.
 */
export class PlacementPreview {
  constructor(scene) {
    this.scene = scene;
    this.request = null;
    this.plan = null;
    this.appliedRequest = null;
    this.surfaceDots = new SurfaceDots();
    this.surfaceDots.visible = false;
  }

  setRequest(request) {
    this.request = request;
    // A tap before the next frame must not accept the previous request's plan.
    this.plan = null;
  }

  includesModel(modelId) {
    return this.request?.kind === 'origin' || this.request?.modelId === modelId;
  }

  /**
   * Returns `{origin, modelId, changes|null, scale?}` for a tap at a viewport point,
   * or null. A tap on the preview, or beside every surface, accepts the preview.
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
    const plan = this.planAtHit(hit);
    const isFullScale =
      plan &&
      plan.modelId === request.surfaceScaledModelId &&
      hit.plane.kind !== 'table';
    return isFullScale ? {...plan, scale: FULL_SCALE} : plan;
  }

  planAtHit(hit) {
    const {request, scene} = this;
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
    if (!this.request && !this.appliedRequest) {
      return;
    }
    this.appliedRequest = this.request;
    const {width, height} = scene.getViewport();
    const plan = this.planPlacement(width / 2, height / 2);
    this.plan = plan;

    scene.spaceRoot.setPreviewOrigin(plan?.origin ?? null);
    for (const node of scene.modelNodes) {
      if (node.modelId === plan?.modelId) {
        const {changes, scale} = plan;
        const draft = scale ? {...changes, scale} : changes;
        node.setDraft('preview', draft, SMOOTHING_DURATION_MS);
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
