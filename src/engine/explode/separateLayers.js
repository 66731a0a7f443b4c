import {Vector3} from 'three';
import {BoxTree} from './BoxTree';
import {getGapMeters, listOccupiedShapes} from './components';
import {
  findClearDistance,
  hasShapeContact,
  translateShape,
} from './findClearDistance';
import {CONTACT_TOLERANCE_METERS} from './OrientedBox';

const MAX_NEIGHBOR_COUNT = 16;

function translateComponent(component, offset) {
  const {root} = new BoxTree(listOccupiedShapes(component));
  return translateShape(root, offset);
}

/** The offset across `axis` that separates `mount` from the equal ones in `layerTree` that it touches. */
function* findSpreadOffset(mount, layerTree, {axis, lengthMeters}) {
  const {component} = mount;
  const {assembledShape, size} = component;
  const equalShape = new BoxTree(
    layerTree
      .findEntries(mount.bounds, MAX_NEIGHBOR_COUNT)
      .filter(other => other !== mount && other.component.size === size)
      .map(other => other.component.assembledShape),
  ).root;
  const direction = component.box.center
    .clone()
    .sub(layerTree.root.bounds.getCenter(new Vector3()))
    .projectOnPlane(axis);
  if (
    direction.length() < CONTACT_TOLERANCE_METERS ||
    !(yield* hasShapeContact(assembledShape, equalShape))
  ) {
    return new Vector3();
  }
  const distance = yield* findClearDistance(assembledShape, equalShape, {
    direction: direction.normalize(),
    gapMeters: getGapMeters(component, lengthMeters),
  });
  // Its neighbours cover the other half.
  return direction.multiplyScalar(distance / 2);
}

/** How much farther along `axis` a mount must move to have its gap from `placedTree`. */
function* findExtraDistance(
  {component, offset},
  placedTree,
  {axis, lengthMeters},
) {
  const gapMeters = getGapMeters(component, lengthMeters);
  const distance = yield* findClearDistance(
    translateComponent(
      component,
      offset.clone().addScaledVector(axis, -gapMeters),
    ),
    placedTree.root,
    {direction: axis, gapMeters},
  );
  return distance - gapMeters;
}

/** Moves each of `layers` along `motion.axis`, at least as far as the one before it. */
function* placeLayers(layers, placedTree, motion) {
  const {axis} = motion;
  let layerDistance = 0;
  for (const layer of layers) {
    const layerTree = new BoxTree();
    for (const mount of layer) {
      layerTree.insertEntry(mount);
      yield;
    }
    let extraDistance = 0;
    for (const mount of layer) {
      mount.offset
        .copy(yield* findSpreadOffset(mount, layerTree, motion))
        .addScaledVector(axis, layerDistance);
      extraDistance = Math.max(
        extraDistance,
        yield* findExtraDistance(mount, placedTree, motion),
      );
      yield;
    }
    layerDistance += extraDistance;
    for (const mount of layer) {
      mount.offset.addScaledVector(axis, extraDistance);
      // One that lies inside another of its layer, as a bearing does, moves on alone.
      mount.offset.addScaledVector(
        axis,
        yield* findExtraDistance(mount, placedTree, motion),
      );
      placedTree.insertEntry(translateComponent(mount.component, mount.offset));
      yield;
    }
  }
}

/**
 * A generator that sets the `offset` of a Stack's mounts, so that its layers move away
 * from that of `base` and keep their order. Returns the ShapeNode of the result.
 */
export function* separateLayers({axis, layers}, base, lengthMeters) {
  const baseIndex = layers.findIndex(layer => layer.includes(base));
  const placedTree = new BoxTree();
  yield* placeLayers(layers.slice(baseIndex), placedTree, {axis, lengthMeters});
  yield* placeLayers(layers.slice(0, baseIndex).reverse(), placedTree, {
    axis: axis.clone().negate(),
    lengthMeters,
  });
  return placedTree.root;
}
