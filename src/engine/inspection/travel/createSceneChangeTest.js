import {Box3, Vector3} from 'three';
import {ROOM_TOLERANCE_METERS} from '../../room';

// Tracking refines every outline all the time.
const MAX_OUTLINE_CHANGES_METERS = {
  table: 0.05,
  wall: 0.5,
  ceiling: 0.5,
  floor: Infinity,
};

function isSamePlane(plane, other) {
  const [box, otherBox] = [plane, other].map(({outline}) =>
    new Box3().setFromArray(outline.flat()),
  );
  const shiftMeters = new Vector3(...other.center)
    .sub(new Vector3(...plane.center))
    .dot(new Vector3(...plane.normal));
  return (
    Math.abs(shiftMeters) < ROOM_TOLERANCE_METERS &&
    Math.max(
      box.min.distanceTo(otherBox.min),
      box.max.distanceTo(otherBox.max),
    ) < MAX_OUTLINE_CHANGES_METERS[plane.kind]
  );
}

function isSameBox(box, other) {
  return (
    new Vector3(...box.center).distanceTo(new Vector3(...other.center)) <
    ROOM_TOLERANCE_METERS
  );
}

function areSameItems(items, otherItems, isSame) {
  return (
    items === otherItems ||
    (items.length === otherItems.length &&
      items.every(item =>
        otherItems.some(other => other.id === item.id && isSame(item, other)),
      ))
  );
}

const listModels = scene =>
  scene.getModelIds().map(id => ({id, model: scene.getBatchedModel(id)}));

const getSpaceOrigin = scene =>
  new Vector3().setFromMatrixPosition(scene.getSpaceToWorldMatrix());

/**
 * Returns `hasSceneChanged()`: whether the scene has had a model's geometry replaced since
 * this call or, with `includesRoom`, its room changed by more than tracking's noise.
 */
export function createSceneChangeTest(scene, {includesRoom}) {
  const models = listModels(scene);
  const {planes, boxes} = scene.getRoom();
  const origin = getSpaceOrigin(scene);
  const isSameRoom = () =>
    origin.distanceTo(getSpaceOrigin(scene)) < ROOM_TOLERANCE_METERS &&
    areSameItems(planes, scene.getRoom().planes, isSamePlane) &&
    areSameItems(boxes, scene.getRoom().boxes, isSameBox);
  return () =>
    !areSameItems(models, listModels(scene), (a, b) => a.model === b.model) ||
    (includesRoom && !isSameRoom());
}
