import {isEqual} from 'es-toolkit/predicate';
import {Matrix4, Quaternion, Vector3} from 'three';

import {ExplodeStyle, planAssemblyExplode, planExplodedView} from '../explode';
import {resolveMovedPose} from '../kinematics';
import {
  assertNotAborted,
  createMoveMatrix,
  createStillPlan,
  runInSlices,
} from '../model';
import {IDENTITY_PART_TRANSFORM, interpolatePartTransforms} from './keyframes';
import {EASE_DURATION_MS, Tween} from './Tween';

// Easing between two plans visits every part in each frame.
const MAX_EASED_PART_COUNT = 1000;
const IDENTITY_MATRIX = new Matrix4();

function interpolatePlans(start, end, fraction) {
  const interpolateOffsets = field =>
    start[field].map(
      (value, index) => value + (end[field][index] - value) * fraction,
    );
  return {
    halfwayOffsets: interpolateOffsets('halfwayOffsets'),
    fullOffsets: interpolateOffsets('fullOffsets'),
    partRotations: interpolatePartTransforms(
      start.partRotations,
      end.partRotations,
      fraction,
    ),
    trails: end.trails,
  };
}

function createPoseQuery(model) {
  const pose = resolveMovedPose(model, model.layout);
  return partIndex => pose?.getPartMotion(partIndex) ?? IDENTITY_MATRIX;
}

function hasSamePlan(first, second) {
  return (
    first.batchedModel === second.batchedModel &&
    first.loadedView === second.loadedView &&
    ['explodeStyle', 'mateValues', 'fixedPartIds'].every(field =>
      isEqual(first.layout[field], second.layout[field]),
    )
  );
}

/**
 * Holds the ExplodePlan of one SceneModel's style. A new plan is computed in slices
 * while the previous one stays, and then eases in. `onChange` runs when a computation
 * starts and when a plan is ready.
 */
export class ModelExplode {
  constructor(onChange) {
    this.onChange = onChange;
    this.tween = new Tween(null, interpolatePlans);
    this.model = null;
    this.plannedModel = null;
    // The AbortController of the running computation.
    this.planning = null;
  }

  get plan() {
    return this.tween.value;
  }

  setModel(model) {
    const {batchedModel, layout} = model;
    if (batchedModel !== this.model?.batchedModel) {
      this.cancelPlanning();
      // A rebuild usually has the same parts, which then stay apart meanwhile.
      if (layout.explodeStyle === ExplodeStyle.RADIAL) {
        this.tween.setTarget(batchedModel.radialPlan, 0);
      } else if (
        batchedModel.partCount !== this.model?.batchedModel.partCount
      ) {
        this.tween.setTarget(createStillPlan(batchedModel.partCount), 0);
      }
    }
    this.model = model;
  }

  /** Starts to plan if the plan is outdated. An assembled model need not call it. */
  updatePlan() {
    const {model, plannedModel} = this;
    if (plannedModel && hasSamePlan(model, plannedModel)) {
      return;
    }
    this.cancelPlanning();
    this.plannedModel = model;
    const {batchedModel, partTree, layout, loadedView} = model;
    const createInputs = () => ({
      batchedModel,
      partTree,
      getPoseMatrix: createPoseQuery(model),
    });
    const isViewSettled = loadedView?.explodeStyle === layout.explodeStyle;
    if (layout.explodeStyle === ExplodeStyle.ASSEMBLY) {
      this.runPlanning(planAssemblyExplode(createInputs()));
    } else if (isViewSettled && loadedView.explodedView) {
      this.runPlanning(
        planExplodedView(createInputs(), loadedView.explodedView),
      );
    } else if (isViewSettled || layout.explodeStyle === ExplodeStyle.RADIAL) {
      this.showPlan(batchedModel.radialPlan);
    }
  }

  async runPlanning(steps) {
    this.planning = new AbortController();
    const {signal} = this.planning;
    this.onChange();
    try {
      const plan = await runInSlices(steps, signal);
      assertNotAborted(signal);
      this.planning = null;
      this.showPlan(plan);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  }

  showPlan(plan) {
    const {explode, partCount} = this.model.batchedModel;
    if (plan !== this.tween.targetValue) {
      const canEase = explode > 0 && partCount <= MAX_EASED_PART_COUNT;
      this.tween.setTarget(plan, canEase ? EASE_DURATION_MS : 0);
      this.onChange();
    }
  }

  cancelPlanning() {
    this.planning?.abort();
    this.planning = null;
    this.plannedModel = null;
  }

  /** As BatchedModel's `getExplodedBounds`, with the parts that the plan turns. */
  getBounds(target) {
    const {batchedModel, partTree} = this.model;
    const {explode} = batchedModel;
    batchedModel.getExplodedBounds(target);
    for (const [partId, turn] of Object.entries(
      this.addRotations({partTransforms: {}, explode}),
    )) {
      const partIndex = partTree.getPartIndex(partId);
      if (partIndex >= 0) {
        const box = batchedModel.getPartRestBounds(partIndex);
        box.applyMatrix4(createMoveMatrix(turn, box.getCenter(new Vector3())));
        target.union(
          box.translate(
            batchedModel.getExplodeOffset(partIndex, new Vector3()),
          ),
        );
      }
    }
    return target;
  }

  /** Returns the user's `partTransforms` after the plan's rotations at `explode`. */
  addRotations({partTransforms, explode}) {
    const rotatedEntries = Object.entries(
      explode > 0 ? this.plan.partRotations : {},
    ).map(([partId, fullTurn]) => {
      const {translation, rotation} =
        partTransforms[partId] ?? IDENTITY_PART_TRANSFORM;
      const turn = new Quaternion().slerp(
        new Quaternion(...fullTurn.rotation),
        explode,
      );
      return [
        partId,
        {
          translation,
          rotation: new Quaternion(...rotation).multiply(turn).toArray(),
        },
      ];
    });
    return {...partTransforms, ...Object.fromEntries(rotatedEntries)};
  }
}
