import {
  FULL_SCALE,
  getFootprint,
  getSurfaceKind,
  getViewerHeadingDegrees,
  listMountedEntries,
  listSupportedEntries,
  planModelPlacement,
  planOriginPlacement,
  raycastPlanes,
} from '../placement';
import {pickMountingFace} from '../position';
import {listNodeEntries} from './mountedNodes';
import {SurfaceDots} from './SurfaceDots';
import {SMOOTHING_DURATION_MS} from './Tween';

// The preview would jump between smaller faces, such as a gear's teeth.
const MIN_FACE_TO_FOOTPRINT_RATIO = 0.25;

/**
 * Shows what a tap at the centre of the screen would place. `request` is null or
 * - `{kind: 'model', modelId}`: one model, on a surface or on another model's face,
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
    const {request, scene} = this;
    if (request?.kind !== 'model') {
      return request?.kind === 'origin';
    }
    return (
      request.modelId === modelId ||
      listMountedEntries(
        listNodeEntries(scene.modelNodes),
        request.modelId,
      ).some(({id}) => id === modelId)
    );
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
    const hit = this.pickSurface(scene.getRay(x, y));
    if (!hit) {
      return null;
    }
    const plan = this.planAtHit(hit);
    const isFullScale =
      plan &&
      plan.modelId === request.surfaceScaledModelId &&
      hit.plane?.kind !== 'table';
    return isFullScale ? {...plan, scale: FULL_SCALE} : plan;
  }

  /** The nearest tracked plane on `worldRay`, or a nearer face that can hold the model. */
  pickSurface(worldRay) {
    const {request, scene} = this;
    const planeHit = raycastPlanes(worldRay, scene.getPlanes());
    const node = scene.getModelNode(request.modelId);
    if (!node) {
      return planeHit;
    }
    const {scale, upAxis} = node.storedLayout;
    const {widthMeters, depthMeters} = getFootprint(node.restBounds, upAxis);
    const faceHit = pickMountingFace(
      scene.getPlacedNodes(),
      worldRay,
      Math.min(widthMeters, depthMeters) * scale * MIN_FACE_TO_FOOTPRINT_RATIO,
    );
    const planeDistanceMeters = planeHit?.distanceMeters ?? Infinity;
    return faceHit?.distanceMeters < planeDistanceMeters ? faceHit : planeHit;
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
    const entries = listSupportedEntries(
      listNodeEntries(this.scene.modelNodes),
    );
    const anchor = entries.find(
      ({placement}) =>
        getSurfaceKind(placement.surfaceNormal) ===
        getSurfaceKind(target.hit.normal),
    );
    if (anchor) {
      const origin = planOriginPlacement({layout: anchor.placement, ...target});
      return {modelId: anchor.id, origin, changes: null};
    }
    return this.request.canChangeSurface && entries.length === 1
      ? this.planModel(entries[0].node, null, target)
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
