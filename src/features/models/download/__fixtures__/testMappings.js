/** Maps an image of 1 x 1 m onto the plane z = `heightMeters`, centred on the z axis. */
export function createPlaneMapping(heightMeters) {
  return {
    planeSystem: {
      origin: {x: 0, y: 0, z: heightMeters},
      xAxis: {x: 1, y: 0, z: 0},
      yAxis: {x: 0, y: 1, z: 0},
      zAxis: {x: 0, y: 0, z: 1},
    },
    uvTransform: {m00: 1, m01: 0, m02: 0.5, m10: 0, m11: 1, m12: 0.5},
  };
}
