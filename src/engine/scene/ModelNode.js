import {Box3, Group, Vector3} from 'three';

import {ContactShadow} from '../model';
import {
  composePivotMatrix,
  getAxisVector,
  getFootprint,
  getPivotPoint,
  getSurfaceToModelQuaternion,
} from '../placement';
import {FootprintOutline} from './FootprintOutline';
import {createModelPose, interpolatePoses, isSamePose} from './modelPose';
import {EASE_DURATION_MS, Tween} from './Tween';

/**
 * Shows one LoadedModel. Its local frame is the model frame before the lift
 * that keeps exploded parts above the surface. It dispatches `'change'` when it
 * needs a new frame.
 */
export class ModelNode extends Group {
  constructor(modelId) {
    super();
    this.modelId = modelId;
    this.matrixAutoUpdate = false;
    this.storedLayout = null;
    this.layout = null;
    this.drafts = {};
    this.pose = new Tween(null, interpolatePoses);
    this.appliedPose = null;
    this.explodedBounds = new Box3();

    this.contactShadow = new ContactShadow();
    this.footprintOutline = new FootprintOutline();
    this.footprint = new Group().add(this.contactShadow, this.footprintOutline);
    this.add(this.footprint);
    this.dispatchChange = () => this.dispatchEvent({type: 'change'});
  }

  get restBounds() {
    return this.batchedModel.restBounds;
  }

  setModel({layout, batchedModel, partTree}) {
    const isSwapped = batchedModel !== this.batchedModel;
    if (isSwapped) {
      this.detachBatchedModel();
      this.batchedModel = batchedModel;
      this.partTree = partTree;
      this.appliedPose = null;
      this.opacity = null;
      this.add(batchedModel);
      batchedModel.addEventListener('change', this.dispatchChange);
    }
    if (isSwapped || layout.hiddenPartIds !== this.storedLayout.hiddenPartIds) {
      batchedModel.setHiddenParts(
        partTree.collectPartIndices(layout.hiddenPartIds),
      );
    }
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
    const drafts = Object.values(this.drafts);
    this.layout = Object.assign({}, this.storedLayout, ...drafts);
    this.visible = this.layout.offset !== null;
    const previousPose = this.pose.targetValue;
    const pose = this.visible ? createModelPose(this.layout) : null;
    const canEase = Boolean(pose && previousPose);
    if (canEase ? !isSamePose(pose, previousPose) : pose !== previousPose) {
      this.pose.setTarget(pose, canEase ? durationMs : 0);
      this.dispatchChange();
    }
    this.applyPose();
  }

  setAppearance({opacity, isPreview}) {
    if (opacity !== this.opacity) {
      this.batchedModel.setOpacity(opacity);
    }
    this.opacity = opacity;
    this.footprintOutline.visible = isPreview;
    this.contactShadow.visible = opacity === 1 && !this.layout.quaternion;
  }

  advanceTime(deltaMs) {
    this.pose.advanceTime(deltaMs);
    this.applyPose();
  }

  applyPose() {
    const pose = this.pose.value;
    const previousPose = this.appliedPose;
    if (!pose || pose === previousPose) {
      return;
    }
    this.appliedPose = pose;

    composePivotMatrix(pose, this.matrix);
    if (pose.explode !== previousPose?.explode) {
      this.batchedModel.setExplode(pose.explode);
      this.batchedModel.getExplodedBounds(this.explodedBounds);
    }
    this.applyPartTransforms(
      pose.partTransforms,
      previousPose?.partTransforms ?? {},
    );
    if (pose.upAxis !== previousPose?.upAxis) {
      this.updateFootprint(pose);
    }
    this.updateLift(pose);
    this.updateMatrixWorld(true);
  }

  applyPartTransforms(partTransforms, previousTransforms) {
    for (const partId in {...previousTransforms, ...partTransforms}) {
      const partIndex = this.partTree.getPartIndex(partId);
      const transform = partTransforms[partId];
      if (partIndex >= 0 && transform !== previousTransforms[partId]) {
        this.batchedModel.setPartTransform(partIndex, transform ?? null);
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
    this.contactShadow.setModel(
      this.batchedModel,
      footprint.matrix.clone().invert(),
    );
  }

  updateLift({upAxis}) {
    const upVector = getAxisVector(upAxis);
    const penetrationMeters = this.footprint.position
      .clone()
      .sub(getPivotPoint(this.explodedBounds, upAxis))
      .dot(upVector);
    const liftMeters = Math.max(0, penetrationMeters);
    this.batchedModel.position.copy(upVector).multiplyScalar(liftMeters);
  }

  /** Returns the present centre of a part, about which it rotates, in the model frame. */
  getPartCenter(partIndex, target = new Vector3()) {
    return this.batchedModel.getPartBounds(partIndex).getCenter(target);
  }

  detachBatchedModel() {
    this.batchedModel?.removeEventListener('change', this.dispatchChange);
    this.batchedModel?.removeFromParent();
  }

  /** Leaves the BatchedModel to its owner. */
  dispose() {
    this.detachBatchedModel();
    this.contactShadow.dispose();
    this.footprintOutline.dispose();
    this.removeFromParent();
    super.dispose();
  }
}
