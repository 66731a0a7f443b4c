import {isEqual} from 'es-toolkit/predicate';
import {EventEmitter} from 'eventemitter3';
import {PartPicker} from '../gestures';
import {resolvePose, serializePose} from '../kinematics';
import {createMechanismDrag} from './createMechanismDrag';
import {createPlayback} from './jointRanges';

// After a longer pause between frames, as in the background, Play resumes where it was.
const MAX_FRAME_DURATION_MS = 250;
// A quick flick ends before the mechanism has reached the finger.
const MAX_RELEASE_STEP_COUNT = 20;
const INERT_DRAG = {updateDrag() {}, endDrag() {}};

/**
 * Moves the mechanism of one model by drag, slider or Play. A motion is a draft in the
 * scene while it runs, and is committed once when it ends.
 *
 * `delegate` implements `canEditLayout()` and `isMateLocked(mate)`, and receives
 * `onCommit({mateValues, fixedPartIds})`, `onTap(hit|null)` and `onDragStart(partId)`.
 */
export class MotionController {
  constructor(scene, modelId) {
    this.scene = scene;
    this.modelId = modelId;
    this.partPicker = new PartPicker(scene);
    this.events = new EventEmitter();
    this.delegate = null;
    this.draft = null;
    // The stored `mateValues` that the draft overrides.
    this.baseMateValues = null;
    // Null, or the `{getNextPose(pose), playingJointId}` that runs in each frame.
    this.driver = null;
  }

  setDelegate(delegate) {
    this.delegate = delegate;
  }

  /** Takes the scene's touches. The returned function commits and releases them. */
  connectScene() {
    const {scene} = this;
    scene.setActiveTool({
      handleTap: point =>
        this.delegate.onTap(this.partPicker.pickTapTarget(point)),
      createDrag: point => this.createDrag(point),
    });
    const unsubscribe = scene.subscribeToFrames(() => this.advanceFrame());
    return () => {
      unsubscribe();
      scene.setActiveTool(null);
      this.commitMotion();
    };
  }

  /** `listener` runs when `getPlayingJointId` may have changed. */
  subscribeToPlayback = listener => {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  };

  getPlayingJointId = () => this.driver?.playingJointId ?? null;

  setDriver(driver) {
    this.driver = driver;
    this.events.emit('change');
    this.scene.requestFrame();
  }

  getPose() {
    const node = this.scene.getModelNode(this.modelId);
    return resolvePose(node, this.draft ?? node.storedLayout).lockMates(
      this.delegate.isMateLocked,
    );
  }

  /** Shows the result of `getNextPose(pose)`, and returns whether it differs. */
  updateDraft(getNextPose) {
    const node = this.scene.getModelNode(this.modelId);
    if (!node) {
      return false;
    }
    const pose = this.getPose();
    const nextPose = getNextPose(pose);
    if (nextPose !== pose) {
      this.baseMateValues = node.storedLayout.mateValues;
      this.draft = serializePose(nextPose, node.partTree);
      this.scene.setSliderDraft(this.modelId, this.draft);
      this.scene.requestFrame();
    }
    return nextPose !== pose;
  }

  advanceFrame() {
    const storedLayout = this.scene.getModelNode(this.modelId)?.storedLayout;
    // Reset, Undo or another phone has replaced the pose.
    if (this.draft && !isEqual(storedLayout?.mateValues, this.baseMateValues)) {
      this.discardMotion();
    } else if (this.driver) {
      this.updateDraft(this.driver.getNextPose);
    }
    if (this.getPlayingJointId()) {
      this.commitDepartureFromRest();
      // Play continues through frames in which a loop blocks the joint.
      this.scene.requestFrame();
    }
  }

  /** Without a stored pose, Reset would change nothing, and so could not end Play. */
  commitDepartureFromRest() {
    if (this.draft && isEqual(this.baseMateValues, {})) {
      this.baseMateValues = this.draft.mateValues;
      this.delegate.onCommit(this.draft);
    }
  }

  discardMotion() {
    this.draft = null;
    this.setDriver(null);
    this.scene.setSliderDraft(this.modelId, null);
  }

  /** Ends the running motion, if any, where it is. */
  commitMotion() {
    if (this.draft) {
      this.delegate.onCommit(this.draft);
    }
    this.discardMotion();
  }

  /** Shows a joint at `value`, in place of any Play, until `commitMotion`. */
  moveJoint(jointId, value) {
    if (this.driver) {
      this.setDriver(null);
    }
    this.updateDraft(pose => moveJointById(pose, jointId, value));
  }

  /** Moves `joint` through `range`, from `getJointRange`, until `commitMotion`. */
  playJoint(joint, range) {
    const getValue = createPlayback(range, this.getPose().getJointValue(joint));
    let previousMs = Date.now();
    const getNextPose = pose => {
      const deltaMs = Math.min(Date.now() - previousMs, MAX_FRAME_DURATION_MS);
      previousMs = Date.now();
      return moveJointById(pose, joint.id, getValue(deltaMs));
    };
    this.setDriver({getNextPose, playingJointId: joint.id});
  }

  createDrag(startPoint) {
    const {scene, modelId, delegate} = this;
    const hits = delegate.canEditLayout()
      ? this.partPicker.listVisibleHits(startPoint)
      : [];
    const hit = hits.find(
      other =>
        other.modelId === modelId &&
        this.getPose().isPartMovable(other.partIndex),
    );
    if (!hit) {
      // A drag that began on the selected part would pull it free.
      return this.partPicker.findSelectedIndex(hits) >= 0 ? INERT_DRAG : null;
    }
    this.commitMotion();
    const startPose = this.getPose();
    const dragToPoint = createMechanismDrag({
      scene,
      hit,
      startPoint,
      startPose,
    });
    let point = startPoint;
    const driver = {getNextPose: pose => dragToPoint(pose, point)};
    this.setDriver(driver);
    delegate.onDragStart(hit.partId);
    return {
      updateDrag: nextPoint => {
        point = nextPoint;
      },
      endDrag: isCompleted => this.endDrag(driver, isCompleted),
    };
  }

  endDrag(driver, isCompleted) {
    if (this.driver !== driver) {
      return;
    }
    if (!isCompleted) {
      this.discardMotion();
      return;
    }
    let stepCount = 0;
    while (
      stepCount < MAX_RELEASE_STEP_COUNT &&
      this.updateDraft(driver.getNextPose)
    ) {
      stepCount++;
    }
    this.commitMotion();
  }
}

/** A live update replaces the Joint objects, and can remove one. */
function moveJointById(pose, jointId, value) {
  const joint = pose.mechanism.joints.find(({id}) => id === jointId);
  return joint ? pose.moveJoint(joint, value) : pose;
}
