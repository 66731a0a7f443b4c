import {isEqual} from 'es-toolkit/predicate';
import {Box3, Group, Vector3} from 'three';

import {resolveMovedPose} from '../kinematics';
import {ContactShadow} from '../model';
import {
  composePivotMatrix,
  getAxisVector,
  getFootprint,
  getPivotPoint,
  getSurfaceToModelQuaternion,
} from '../placement';
import {FootprintOutline} from './FootprintOutline';
import {getLiftMeters} from './getLiftMeters';
import {
  createKeyframe,
  interpolateKeyframes,
  isSameKeyframe,
  replaceShownPose,
} from './keyframes';
import {ModelAppearance} from './ModelAppearance';
import {ModelExplode} from './ModelExplode';
import {RoomOcclusion} from './RoomOcclusion';
import {EASE_DURATION_MS, Tween} from './Tween';
import {VisibleExtents} from './VisibleExtents';

// Measuring this many parts for the 3D view's fit takes about 1 ms on Hermes.
const MAX_PARTS_MEASURED_PER_FRAME = 500;

/**
 * Shows one SceneModel. Its local frame is the model frame before the lift
 * that keeps exploded parts above the surface. It dispatches `'change'` when it
 * needs a new frame.
 */
export class ModelNode extends Group {
  constructor(modelId) {
    super();
    this.modelId = modelId;
    this.matrixAutoUpdate = false;
    this.storedLayout = null;
    // With every draft but 'mount', which derives from it.
    this.ownLayout = null;
    this.layout = null;
    this.drafts = {};
    this.tween = new Tween(null, interpolateKeyframes);
    this.appliedKeyframe = null;
    this.appliedPartTransforms = {};
    this.modelExplode = new ModelExplode(() => {
      this.applyKeyframe();
      this.dispatchChange();
    });
    this.explodedBounds = new Box3();
    this.hasSectionChangedSinceFit = false;

    this.contactShadow = new ContactShadow();
    this.footprintOutline = new FootprintOutline();
    this.footprint = new Group().add(this.contactShadow, this.footprintOutline);
    this.footprint.matrixAutoUpdate = false;
    this.add(this.footprint);
    this.dispatchChange = ({isReplayable = false} = {}) =>
      this.dispatchEvent({type: 'change', isReplayable});
  }

  get restBounds() {
    return this.batchedModel.restBounds;
  }

  get isEasing() {
    return this.tween.isRunning || this.modelExplode.tween.isRunning;
  }

  /**
   * Whether the 3D view fits only what the section retains. Once the section
   * changes it fits the whole model, so that the camera does not follow the slider.
   */
  get isFitClipped() {
    return Boolean(this.layout.section) && !this.hasSectionChangedSinceFit;
  }

  /** Whether the whole model follows a camera, on its own or on its parent. */
  get isAttached() {
    return Boolean(this.ownLayout.quaternion || this.layout.isParentAttached);
  }

  get hasPoseDraft() {
    return this.layout.mateValues !== this.storedLayout.mateValues;
  }

  /**
   * Whether a fit in each frame of the running animation would visit too many parts,
   * or make the camera follow a moving mechanism.
   */
  get isFitDeferred() {
    const {isRunning, startValue, targetValue} = this.tween;
    if (
      this.hasPoseDraft ||
      (isRunning && startValue.mechanismPose !== targetValue.mechanismPose)
    ) {
      return true;
    }
    return (
      isRunning &&
      this.batchedModel.partCount > MAX_PARTS_MEASURED_PER_FRAME &&
      (this.isFitClipped ||
        startValue.partTransforms !== targetValue.partTransforms ||
        !startValue.quaternion.equals(targetValue.quaternion))
    );
  }

  setModel(model) {
    const {
      layout,
      batchedModel,
      partTree,
      manifest,
      decals,
      effects = [],
    } = model;
    const isSwapped = batchedModel !== this.batchedModel;
    if (isSwapped) {
      this.detachBatchedModel();
      this.batchedModel = batchedModel;
      this.partTree = partTree;
      this.manifest = manifest;
      replaceShownPose(this);
      this.appliedKeyframe = null;
      this.appliedPartTransforms = {};
      this.opacity = null;
      this.appearance = new ModelAppearance(batchedModel, partTree);
      this.visibleExtents = new VisibleExtents(batchedModel);
      this.roomOcclusion = new RoomOcclusion(this);
      batchedModel.matrixAutoUpdate = false;
      this.add(batchedModel);
      batchedModel.addEventListener('change', this.dispatchChange);
    }
    this.appearance.setDecals(decals);
    const previousChangeCount = batchedModel.partChangeCount;
    this.appearance.setParts(layout, effects);
    if (batchedModel.partChangeCount !== previousChangeCount) {
      this.visibleExtents.clearCache();
    }
    this.modelExplode.setModel(model);
    this.storedLayout = layout;
    this.updateLayout(EASE_DURATION_MS);
  }

  /**
   * Overrides layout fields without a store update, until `changes` is null.
   * A `quaternion` field takes the model off its surface.
   */
  setDraft(draftName, changes, durationMs = EASE_DURATION_MS) {
    if (!changes && !this.drafts[draftName]) {
      return;
    }
    this.drafts[draftName] = changes;
    this.updateLayout(durationMs);
  }

  updateLayout(durationMs) {
    const {mount, ...ownDrafts} = this.drafts;
    const changes = Object.values(ownDrafts);
    this.ownLayout = Object.assign({}, this.storedLayout, ...changes);
    const layout = {...this.ownLayout, ...mount};
    if (this.layout && !isEqual(layout.section, this.layout.section)) {
      this.hasSectionChangedSinceFit = true;
    }
    this.layout = layout;
    this.visible = this.layout.offset !== null;
    this.appearance.setSection(this.layout.section);
    const previousKeyframe = this.tween.targetValue;
    const keyframe = this.visible
      ? createKeyframe(layout, resolveMovedPose(this, layout))
      : null;
    const canEase = Boolean(keyframe && previousKeyframe);
    if (
      canEase
        ? !isSameKeyframe(keyframe, previousKeyframe)
        : keyframe !== previousKeyframe
    ) {
      this.tween.setTarget(keyframe, canEase ? durationMs : 0);
      this.dispatchChange({isReplayable: canEase});
    }
    if (layout.explode > 0) {
      this.modelExplode.updatePlan();
    }
    this.applyKeyframe();
  }

  setFading({opacity, isPreview}) {
    if (opacity !== this.opacity) {
      this.batchedModel.setOpacity(opacity);
    }
    this.opacity = opacity;
    this.footprintOutline.visible = isPreview;
    this.contactShadow.visible = opacity === 1;
    const {elevationMeters, parentModelId, quaternion} = this.ownLayout;
    const isOnSurface = !quaternion && elevationMeters <= 0;
    const surfaceKind = parentModelId ? 'model' : 'room';
    this.contactShadow.setSurfaceKind(isOnSurface ? surfaceKind : null);
  }

  /** Updates the uniforms that a replayed frame also reads. */
  prepareDraw(camera, room) {
    const {materials, matrixWorld} = this.batchedModel;
    materials.setCamera(camera, matrixWorld);
    // An attachment's distance fits it to the screen, regardless of the room.
    const isInRoom = !this.isAttached && !this.drafts.attachment;
    this.roomOcclusion.setRoom(isInRoom ? room : null);
  }

  advanceTime(deltaMs) {
    this.tween.advanceTime(deltaMs);
    this.modelExplode.tween.advanceTime(deltaMs);
    this.applyKeyframe();
  }

  applyKeyframe() {
    const keyframe = this.tween.value;
    const previousKeyframe = this.appliedKeyframe;
    const {plan} = this.modelExplode;
    const isPlanNew = plan !== this.batchedModel.explodePlan;
    if (!keyframe || (keyframe === previousKeyframe && !isPlanNew)) {
      return;
    }
    this.appliedKeyframe = keyframe;

    composePivotMatrix(keyframe, this.matrix);
    if (isPlanNew) {
      this.batchedModel.setExplodePlan(plan);
      this.visibleExtents.clearCache();
    }
    if (isPlanNew || keyframe.explode !== previousKeyframe?.explode) {
      this.batchedModel.setExplode(keyframe.explode);
      this.modelExplode.getBounds(this.explodedBounds);
    }
    if (keyframe.mechanismPose !== previousKeyframe?.mechanismPose) {
      this.batchedModel.setMechanismPose(keyframe.mechanismPose);
      this.visibleExtents.clearCache();
    }
    this.applyPartTransforms(this.modelExplode.addRotations(keyframe));
    if (keyframe.upAxis !== previousKeyframe?.upAxis) {
      this.updateFootprint(keyframe);
    }
    this.updateLift(keyframe);
    this.updateMatrixWorld(true);
  }

  applyPartTransforms(partTransforms) {
    const previousTransforms = this.appliedPartTransforms;
    this.appliedPartTransforms = partTransforms;
    for (const partId in {...previousTransforms, ...partTransforms}) {
      const partIndex = this.partTree.getPartIndex(partId);
      const transform = partTransforms[partId];
      if (partIndex >= 0 && transform !== previousTransforms[partId]) {
        this.batchedModel.setPartTransform(partIndex, transform ?? null);
        this.visibleExtents.clearCache();
      }
    }
  }

  updateFootprint({upAxis}) {
    const {footprint, restBounds} = this;
    const {widthMeters, depthMeters} = getFootprint(restBounds, upAxis);
    this.footprintOutline.setFootprint(widthMeters, depthMeters);
    footprint.position.copy(getPivotPoint(restBounds, upAxis));
    footprint.quaternion.copy(getSurfaceToModelQuaternion(upAxis));
    footprint.updateMatrix();
    this.contactShadow.setModel(this.batchedModel);
  }

  updateLift({upAxis}) {
    this.batchedModel.position
      .copy(getAxisVector(upAxis))
      .multiplyScalar(getLiftMeters(this, upAxis));
    this.batchedModel.updateMatrix();
  }

  /** Returns the current centre of a part, about which it rotates, in the model frame. */
  getPartCenter(partIndex, target = new Vector3()) {
    return this.batchedModel.getPartBounds(partIndex).getCenter(target);
  }

  detachBatchedModel() {
    this.batchedModel?.removeEventListener('change', this.dispatchChange);
    this.batchedModel?.removeFromParent();
  }

  /** Leaves the BatchedModel to its owner. */
  dispose() {
    this.modelExplode.cancelPlanning();
    this.detachBatchedModel();
    this.contactShadow.dispose();
    this.footprintOutline.dispose();
    this.removeFromParent();
    super.dispose();
  }
}
