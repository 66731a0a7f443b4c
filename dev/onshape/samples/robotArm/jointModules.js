import {
  defineAssembly,
  defineStudio,
  listCorners,
  placePart,
} from '../authoring.js';
import {FINISHES} from '../finishes.js';
import {RIGID_ASSEMBLY} from '../mates.js';
import {buildCylinder} from '../shapes/basicShapes.js';
import {COARSE_MESH, defineShape} from '../shapes/defineShape.js';
import {buildGear} from '../shapes/machineShapes.js';
import {buildJointHousing, buildTurnedPart} from '../shapes/robotShapes.js';

const SEAL_HEIGHT = 5;
const CAP_HEIGHT = 14;
const GEAR_WIDTH = 16;
const SCREW_DEPTH = 8;

// A module's output face is at z = -`drop`, and its branch ends at x = `reach`.
export const LARGE_JOINT = {
  name: 'Large joint',
  radius: 60,
  drop: 66,
  reach: 74,
  branchRadius: 53,
};
export const MEDIUM_JOINT = {
  name: 'Medium joint',
  radius: 54,
  drop: 54,
  reach: 72,
  branchRadius: 38,
};
export const SMALL_JOINT = {
  name: 'Small joint',
  radius: 40,
  drop: 46,
  reach: 52,
  branchRadius: 36,
};

function defineJointElements({name, radius, drop, reach, branchRadius}) {
  const studioName = `${name} parts`;
  const halfHeight = drop - SEAL_HEIGHT;
  const cavityRadius = radius - 17;
  const cavityFloor = 10 - halfHeight;
  const screwOffset = (radius - 13) * Math.SQRT1_2;
  const screwPoints = listCorners(screwOffset, screwOffset);
  const screwHoles = screwPoints.map(xy => [...xy, 4.2]);

  const studio = defineStudio(studioName, () => [
    {
      name: 'Joint housing',
      partNumber: `RA-${2 * radius}-H`,
      ...FINISHES.whiteAluminum,
      shape: defineShape(buildJointHousing, {
        radius,
        halfHeight,
        branchRadius,
        reach,
        cavityRadius,
        cavityFloor,
        screwHoles,
        screwDepth: SCREW_DEPTH,
      }),
    },
    {
      name: 'Seal',
      ...FINISHES.blackPlastic,
      shape: defineShape(buildCylinder, {
        origin: [0, 0, -drop],
        diameter: 2 * radius - 7,
        bore: radius,
        length: SEAL_HEIGHT,
      }),
    },
    {
      name: 'Reduction gear',
      ...FINISHES.brass,
      shape: defineShape(
        buildGear,
        {
          origin: [0, 0, cavityFloor],
          toothCount: 20,
          gearModule: (cavityRadius - 1) / 11,
          width: GEAR_WIDTH,
          bore: 10,
          holeCount: 0,
        },
        COARSE_MESH,
      ),
    },
    {
      name: 'Servo motor',
      ...FINISHES.blackOxide,
      shape: defineShape(buildCylinder, {
        origin: [0, 0, cavityFloor + GEAR_WIDTH],
        diameter: 2 * cavityRadius - 2,
        length: halfHeight + 8,
        bore: 10,
        chamfer: 3,
      }),
    },
    {
      name: 'Cap',
      partNumber: `RA-${2 * radius}-C`,
      ...FINISHES.orangePlastic,
      shape: defineShape(buildTurnedPart, {
        origin: [0, 0, halfHeight],
        profile: [
          [0, 0],
          [radius, 0],
          [radius - 2, CAP_HEIGHT, 8],
          [0, CAP_HEIGHT],
        ],
        holes: screwHoles,
      }),
    },
    {
      name: 'Cap screw M4',
      ...FINISHES.steel,
      shape: defineShape(buildTurnedPart, {
        origin: [...screwPoints[0], halfHeight + CAP_HEIGHT],
        profile: [
          [0, -CAP_HEIGHT - SCREW_DEPTH],
          [2, -CAP_HEIGHT - SCREW_DEPTH],
          [2, 0],
          [3.6, 0],
          [3, 2],
          [0, 2],
        ],
      }),
    },
  ]);

  const assembly = defineAssembly(
    name,
    () => [
      placePart(studioName, 'Joint housing', [0, 0, 0]),
      placePart(studioName, 'Seal', [0, 0, -drop]),
      placePart(studioName, 'Reduction gear', [0, 0, cavityFloor]),
      placePart(studioName, 'Servo motor', [0, 0, cavityFloor + GEAR_WIDTH]),
      placePart(studioName, 'Cap', [0, 0, halfHeight]),
      ...screwPoints.map(xy =>
        placePart(studioName, 'Cap screw M4', [...xy, halfHeight + CAP_HEIGHT]),
      ),
    ],
    RIGID_ASSEMBLY,
  );
  return [assembly, studio];
}

export const JOINT_ELEMENTS = [LARGE_JOINT, MEDIUM_JOINT, SMALL_JOINT].flatMap(
  defineJointElements,
);
