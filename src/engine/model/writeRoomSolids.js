import {
  FIRST_SIDE_OFFSET,
  MAX_SOLID_COUNT,
  VALUES_PER_SOLID,
} from './shaders/roomFunctions';

function writePlane({normal, constant}, values, offset) {
  normal.toArray(values, offset);
  values[offset + 3] = constant;
}

/** Writes the first MAX_SOLID_COUNT RoomSolids to the `values` of the uniform `roomSolids`. */
export function writeRoomSolids(solids, values) {
  // A front plane of zeros ends the list.
  values.fill(0);
  solids.slice(0, MAX_SOLID_COUNT).forEach((solid, solidIndex) => {
    const start = solidIndex * VALUES_PER_SOLID;
    // Every point is behind the plane (0, 0, 0, -1), which fills unused columns.
    for (let offset = 3; offset < VALUES_PER_SOLID; offset += 4) {
      values[start + offset] = -1;
    }
    writePlane(solid.frontPlane, values, start);
    writePlane(solid.backPlane, values, start + 4);
    solid.sidePlanes.forEach((plane, sideIndex) =>
      writePlane(plane, values, start + FIRST_SIDE_OFFSET + 4 * sideIndex),
    );
  });
}
