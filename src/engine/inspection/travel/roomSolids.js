import {minBy, partition} from 'es-toolkit/array';
import {Box3, Vector3} from 'three';
import {listObstacles, listPrismCorners, shrinkPrism} from '../../room';
import {SUPPORT_TOLERANCE_METERS} from '../clearance/measureObstacleGaps';
import {WALL_EXTENSION_METERS} from '../clearance/measureWallGaps';

// Stands for the depth and the height of a wall, and the extent of the floor.
const UNBOUNDED_METERS = 30;

/** A convex volume of the room, with the interface of a SweptPart that never moves. */
class RoomSolid {
  constructor({id, kind, name}, prism, worldToModelMatrix) {
    this.id = id;
    this.kind = kind;
    this.name = name;
    this.prism = prism;
    this.worldToModelMatrix = worldToModelMatrix;
    this.box = new Box3().setFromPoints(this.getPiece());
    this.pieceCount = 1;
  }

  /** In the model frame, with each face moved inwards. */
  listCorners(insetMeters) {
    const {prism} = this;
    return listPrismCorners(
      insetMeters > 0 ? shrinkPrism(prism, insetMeters) : prism,
    ).map(corner => corner.applyMatrix4(this.worldToModelMatrix));
  }

  getPiece() {
    return this.listCorners(0);
  }

  getSubject() {
    return {id: this.id, kind: this.kind, name: this.name};
  }
}

function getWallPrism({center: [x, y, z], normal, outline}) {
  const front = new Vector3(normal[0], 0, normal[2]).normalize();
  const offsets = outline.map(
    point => (point[2] - z) * front.x - (point[0] - x) * front.z,
  );
  const start = Math.min(...offsets) - WALL_EXTENSION_METERS;
  const end = Math.max(...offsets) + WALL_EXTENSION_METERS;
  const getCorner = (offset, depth) => [
    x - offset * front.z - depth * front.x,
    y,
    z + offset * front.x - depth * front.z,
  ];
  return {
    outline: [
      getCorner(start, 0),
      getCorner(end, 0),
      getCorner(end, UNBOUNDED_METERS),
      getCorner(start, UNBOUNDED_METERS),
    ],
    minY: y - UNBOUNDED_METERS,
    maxY: y + UNBOUNDED_METERS,
  };
}

function getFloorPrism({center: [x, y, z]}) {
  const outline = [
    [x - UNBOUNDED_METERS, y, z],
    [x, y, z - UNBOUNDED_METERS],
    [x + UNBOUNDED_METERS, y, z],
    [x, y, z + UNBOUNDED_METERS],
  ];
  return {outline, minY: y - UNBOUNDED_METERS, maxY: y};
}

/** Whether any of the world `box` is on the visible side of a plane. */
function reachesFront({center, normal}, {min, max}) {
  const corner = new Vector3().fromArray(
    normal.map((value, axis) => (value > 0 ? max : min).getComponent(axis)),
  );
  return corner.sub(new Vector3(...center)).dot(new Vector3(...normal)) > 0;
}

/**
 * The solids of a scene's room for a model that fills `modelBox`: the `supports` below
 * it, the other `obstacles`, and the `tableSpaces` under tables, where tracking sees no
 * legs or drawers.
 */
export function listRoomSolids(room, {modelToWorldMatrix, modelBox}) {
  const worldToModelMatrix = modelToWorldMatrix.clone().invert();
  const worldBox = modelBox.clone().applyMatrix4(modelToWorldMatrix);
  const createSolid = (source, prism) =>
    new RoomSolid(source, prism, worldToModelMatrix);
  const listPlanes = kind =>
    room.planes.filter(
      plane => plane.kind === kind && reachesFront(plane, worldBox),
    );
  const floor = minBy(listPlanes('floor'), ({center}) => center[1]);
  const roomObstacles = listObstacles(room);
  const [supports, obstacles] = partition(
    [
      ...listPlanes('wall').map(wall => createSolid(wall, getWallPrism(wall))),
      ...(floor ? [createSolid(floor, getFloorPrism(floor))] : []),
      ...roomObstacles.map(obstacle =>
        createSolid(
          obstacle,
          obstacle.kind === 'table' ? obstacle.solid : obstacle.envelope,
        ),
      ),
    ],
    ({prism}) => prism.maxY < worldBox.min.y + SUPPORT_TOLERANCE_METERS,
  );
  return {
    supports,
    obstacles,
    tableSpaces: roomObstacles
      .filter(({kind}) => kind === 'table')
      .map(table =>
        createSolid(table, {...table.envelope, maxY: table.solid.minY}),
      ),
  };
}
