import {CameraAttachment} from './CameraAttachment';
import {createOrbitPinch} from './createOrbitPinch';
import {createModelDrag, createPartDrag} from './drags';
import {FitTapDetector} from './FitTapDetector';
import {PartPicker} from './PartPicker';
import {getScaleFactor, planTransform} from './twoFingerTransform';

const ORBIT_RADIANS_PER_POINT = 0.008;
// The first finger of a pinch can move this far before the second is down.
const PINCH_SLOP_POINTS = 44;

/**
 * Converts recognised touches to changes of a SpaceScene. A gesture writes
 * drafts while it runs and calls `delegate` once when it ends. Points are
 * `{x, y}` in the viewport.
 *
 * `delegate` implements `canEditLayout()`,
 * `getActiveModelId()` and `isScaleLocked(modelId)`, and receives
 * `onSurfaceTap(point)`, `onSelect(hit|null)`, `onCommit(modelId, changes)`,
 * `onLockedPinch()`, `onDetent()` and `onAttachmentChange({modelId, partId}|null)`.
 */
export class GestureController {
  constructor(scene) {
    this.scene = scene;
    this.partPicker = new PartPicker(scene);
    this.fitTapDetector = new FitTapDetector(scene, this.partPicker);
    this.delegate = null;
    this.drag = null;
    this.transform = null;
    this.cameraAttachment = null;
    // The point of a running long press that has attached nothing.
    this.pendingTapPoint = null;
    scene.addEventListener('cameraUpdate', ({deltaMs}) => {
      this.updateAttachment(deltaMs);
      this.applyDrag();
    });
  }

  get canManipulate() {
    const isPlacing = this.scene.placementPreview.request !== null;
    return this.delegate.canEditLayout() && !isPlacing;
  }

  setDelegate(delegate) {
    this.delegate = delegate;
  }

  setTouchPoint(point) {
    this.scene.touchPoint = point;
    this.scene.requestCameraFrame();
  }

  handleTap({x, y}) {
    const {delegate, scene} = this;
    const isFitTap = this.fitTapDetector.registerTap({x, y});
    if (isFitTap) {
      scene.fitOrbit();
    }
    if (scene.placementPreview.request) {
      delegate.onSurfaceTap({x, y});
    } else if (scene.activeTool) {
      scene.activeTool.handleTap({x, y});
    } else if (!this.cameraAttachment) {
      const hit = isFitTap ? null : this.partPicker.pickTapTarget({x, y});
      delegate.onSelect(hit);
    }
  }

  handleLongPress(point) {
    const {delegate, scene} = this;
    if (this.drag || this.transform) {
      return;
    }
    const canAttach =
      this.canManipulate && !this.cameraAttachment && !scene.activeTool;
    const hit = canAttach && this.partPicker.pickDragTarget(point);
    const hasSelection = scene.sceneSelection.selection !== null;
    if (!hit) {
      this.pendingTapPoint = point;
      return;
    }

    if (hasSelection) {
      delegate.onSelect(hit);
    }
    const {modelId} = hit;
    const partId = hasSelection ? hit.partId : null;
    const node = scene.getModelNode(modelId);
    this.cameraAttachment = new CameraAttachment({scene, node, partId});
    this.updateScene();
    delegate.onAttachmentChange({modelId, partId});
  }

  /** A completed long press that attached nothing and moved nothing is a tap. */
  endLongPress(isCompleted) {
    const point = this.pendingTapPoint;
    this.pendingTapPoint = null;
    if (point && isCompleted) {
      this.handleTap(point);
    }
  }

  updateAttachment(deltaMs) {
    const attachment = this.cameraAttachment;
    if (!attachment) {
      return;
    }
    if (!attachment.isValid) {
      this.releaseAttachment();
      return;
    }
    attachment.viewPosition.advanceTime(deltaMs);
    attachment.node.setDraft('attachment', attachment.getChanges(), 0);
    if (attachment.viewPosition.isRunning) {
      this.scene.requestFrame();
    }
  }

  /** Ends the attachment. With `keepsTransform`, an attached part stays where it is. */
  releaseAttachment({keepsTransform = false} = {}) {
    const attachment = this.cameraAttachment;
    if (!attachment) {
      return;
    }
    this.cameraAttachment = null;
    const isCommitted = keepsTransform && attachment.partId !== null;
    this.closeDraft(attachment.node, 'attachment', isCommitted);
    this.delegate.onAttachmentChange(null);
  }

  /** `touchPoint` chooses what is dragged. Movement counts from `point`, so nothing jumps. */
  beginDrag(touchPoint, point) {
    this.endDrag(false);
    this.pendingTapPoint = null;
    if (this.transform) {
      return;
    }
    const {scene} = this;
    const toolDrag = this.createToolDrag(touchPoint);
    const canMove = this.canManipulate && !this.cameraAttachment && !toolDrag;
    const hit = canMove ? this.partPicker.pickDragTarget(touchPoint) : null;
    const createDrag = hit && this.chooseDrag(hit);
    this.drag = {startPoint: point, point, toolDrag, node: null};
    if (createDrag) {
      const node = scene.getModelNode(hit.modelId);
      const {onDetent} = this.delegate;
      const dragContext = {scene, hit, startPoint: point, onDetent};
      const getChanges = createDrag(dragContext, node);
      this.drag = {...this.drag, node, getChanges};
    }
    this.updateScene();
  }

  createToolDrag(touchPoint) {
    const {activeTool, placementPreview} = this.scene;
    return placementPreview.request
      ? null
      : activeTool?.createDrag?.(touchPoint);
  }

  chooseDrag({modelId, partId}) {
    const {scene} = this;
    const {selection} = scene.sceneSelection;
    if (selection?.modelId === modelId && selection.partId === partId) {
      return createPartDrag;
    }
    // The 3D view centres a lone model, so a drag on it orbits instead.
    const canSlide = scene.viewMode === 'ar' || scene.modelNodes.length > 1;
    return canSlide ? createModelDrag : null;
  }

  updateDrag(point) {
    const {drag, scene} = this;
    if (!drag) {
      return;
    }
    const deltaX = point.x - drag.point.x;
    const deltaY = point.y - drag.point.y;
    drag.point = point;
    if (drag.toolDrag) {
      drag.toolDrag.updateDrag(point);
    } else if (this.cameraAttachment) {
      this.cameraAttachment.rotateByPoints(deltaX, deltaY);
    } else if (!drag.node && scene.viewMode === '3d') {
      scene.cameraRig.orbit.rotateView(
        -deltaX * ORBIT_RADIANS_PER_POINT,
        deltaY * ORBIT_RADIANS_PER_POINT,
      );
    }
    scene.requestCameraFrame();
  }

  applyDrag() {
    const {drag} = this;
    drag?.node?.setDraft('drag', drag.getChanges(drag.point), 0);
  }

  /** A drag that is not `isCompleted` was cancelled, and changes nothing. */
  endDrag(isCompleted) {
    this.applyDrag();
    const {node, toolDrag} = this.drag ?? {};
    this.drag = null;
    toolDrag?.endDrag(isCompleted);
    this.closeDraft(node, 'drag', isCompleted);
  }

  /** Ends the drag for a second finger, and commits it if it exceeds `PINCH_SLOP_POINTS`. */
  interruptDrag() {
    if (!this.drag) {
      return;
    }
    const {startPoint, point} = this.drag;
    const distancePoints = Math.hypot(
      point.x - startPoint.x,
      point.y - startPoint.y,
    );
    this.endDrag(distancePoints > PINCH_SLOP_POINTS);
  }

  /** Starts a two-finger gesture around `point`: on the active model in AR, on the camera in the 3D view. */
  beginTransform(point) {
    if (this.transform) {
      return;
    }
    this.interruptDrag();
    this.pendingTapPoint = null;
    const {delegate, scene} = this;
    const actsOnModel =
      scene.viewMode === 'ar' && this.canManipulate && !this.cameraAttachment;
    const node = actsOnModel
      ? scene.getModelNode(delegate.getActiveModelId())
      : null;
    const isScaleLocked = node !== null && delegate.isScaleLocked(node.modelId);
    this.transform = {node, isScaleLocked, pinchRatio: 1, twistRadians: 0};
    if (scene.viewMode === '3d') {
      const hit = this.partPicker.pickDragTarget(point);
      this.transform.moveOrbit = createOrbitPinch(scene, point, hit);
    }
    this.updateScene();
  }

  /** Each value is the change since the previous call. The twist is clockwise. */
  updateTransform({pinchRatio = 1, twistRadians = 0, deltaX = 0, deltaY = 0}) {
    const {scene, transform} = this;
    // Two fingers on the same point give a ratio of zero, infinity or NaN.
    const sum = Math.log(pinchRatio) + twistRadians + deltaX + deltaY;
    if (!transform || !Number.isFinite(sum)) {
      return;
    }
    transform.pinchRatio *= pinchRatio;
    transform.twistRadians += twistRadians;

    if (transform.node) {
      const {changes, twist} = planTransform(scene, transform.node, {
        pinchRatio: transform.isScaleLocked ? 1 : transform.pinchRatio,
        twistRadians: transform.twistRadians,
      });
      if (twist?.isAtDetent && !scene.twist?.isAtDetent) {
        this.delegate.onDetent();
      }
      scene.twist = twist;
      transform.node.setDraft('transform', changes, 0);
    }
    transform.moveOrbit?.({pinchRatio, twistRadians, deltaX, deltaY});
  }

  endTransform(isCompleted) {
    const {transform} = this;
    if (!transform) {
      return;
    }
    this.transform = null;
    this.scene.twist = null;
    this.closeDraft(transform.node, 'transform', isCompleted);
    if (transform.isScaleLocked && getScaleFactor(transform.pinchRatio) !== 1) {
      this.delegate.onLockedPinch();
    }
  }

  closeDraft(node, draftName, isCommitted) {
    const changes = node?.drafts[draftName];
    if (changes && this.scene.modelNodes.includes(node)) {
      if (isCommitted) {
        this.delegate.onCommit(node.modelId, changes);
      }
      node.setDraft(draftName, null);
    }
    this.updateScene();
  }

  updateScene() {
    this.scene.cameraRig.hasAttachment = this.cameraAttachment !== null;
    this.scene.isManipulating = Boolean(
      this.cameraAttachment || this.drag?.node,
    );
    this.scene.requestFrame();
  }
}
