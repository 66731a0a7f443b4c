import {
  createTransform,
  defineAssembly,
  fixInstance,
  placePart,
} from '../authoring.js';
import {hardwareLibrary, placeHardware} from '../hardwareLibrary.js';
import {
  defineMateGroup,
  defineRevoluteMate,
  listInstanceNames,
} from '../mates.js';
import {
  FOREARM_LENGTH,
  LINK_ELEMENTS,
  PEDESTAL_BOLT_POSITIONS,
  PEDESTAL_HEIGHT,
} from './armLinks.js';
import {GRIPPER_ELEMENTS} from './gripper.js';
import {
  JOINT_ELEMENTS,
  LARGE_JOINT,
  MEDIUM_JOINT,
  SMALL_JOINT,
} from './jointModules.js';

const ORIGIN = [0, 0, 0];

// A wrist module is driven through its branch.
const WRIST_LINK = {
  elementName: SMALL_JOINT.name,
  instanceFrame: createTransform([0, 0, SMALL_JOINT.reach], [180, 90, 0]),
  outputFrame: createTransform(
    [SMALL_JOINT.drop, 0, SMALL_JOINT.reach],
    [-90, 0, -90],
  ),
};

/**
 * The six axes from the pedestal outwards, each with the link that it turns.
 * `instanceFrame` and `outputFrame`, the next axis, are relative to the turned axis.
 */
const listAxes = ({upperArmLength}) => [
  {
    mateName: 'Base',
    paths: ['Turret/Seal', 'Pedestal'],
    angle: 0,
    limits: [-170, 170],
    name: 'Turret',
    elementName: LARGE_JOINT.name,
    instanceFrame: createTransform([0, 0, LARGE_JOINT.drop]),
    outputFrame: createTransform(
      [LARGE_JOINT.reach, 0, LARGE_JOINT.drop],
      [180, -90, 0],
    ),
  },
  {
    mateName: 'Shoulder',
    paths: ['Upper arm/Large joint/Seal', 'Turret/Joint housing'],
    angle: 15,
    limits: [-45, 90],
    elementName: 'Upper arm',
    outputFrame: createTransform([upperArmLength, 0, 0], [180, 0, 0]),
  },
  {
    mateName: 'Elbow',
    paths: ['Forearm/Medium joint/Seal', 'Upper arm/Large joint <2>/Seal'],
    angle: 90,
    limits: [-120, 120],
    elementName: 'Forearm',
    outputFrame: createTransform(
      [FOREARM_LENGTH, 0, MEDIUM_JOINT.drop - SMALL_JOINT.drop],
      [180, 0, 0],
    ),
  },
  {
    mateName: 'Wrist pitch',
    paths: ['Inner wrist/Joint housing', 'Forearm/Small joint/Seal'],
    angle: -15,
    limits: [-120, 120],
    name: 'Inner wrist',
    ...WRIST_LINK,
  },
  {
    mateName: 'Wrist yaw',
    paths: ['Outer wrist/Joint housing', 'Inner wrist/Seal'],
    angle: 0,
    limits: [-150, 150],
    name: 'Outer wrist',
    ...WRIST_LINK,
  },
  {
    mateName: 'Tool roll',
    paths: ['Gripper/Tool flange', 'Outer wrist/Seal'],
    angle: 90,
    limits: [-175, 175],
    elementName: 'Gripper',
    outputFrame: createTransform(ORIGIN),
  },
];

/** Adds to each axis its mate's `connector` and its link's `transform`. */
function poseAxes(values) {
  let nextConnector = createTransform([0, 0, PEDESTAL_HEIGHT], [0, 0, -90]);
  return listAxes(values).map(axis => {
    const {angle, outputFrame, instanceFrame = createTransform(ORIGIN)} = axis;
    const connector = nextConnector;
    const linkFrame = createTransform(ORIGIN, [0, 0, angle]).premultiply(
      connector,
    );
    nextConnector = linkFrame.clone().multiply(outputFrame);
    return {...axis, connector, transform: linkFrame.multiply(instanceFrame)};
  });
}

const defineInstances = values => [
  fixInstance(placePart('Arm parts', 'Pedestal', ORIGIN)),
  ...poseAxes(values).map(({name, elementName, transform}) => ({
    name,
    elementName,
    transform,
  })),
  ...PEDESTAL_BOLT_POSITIONS.map(xy =>
    placeHardware('Hex bolt M10', [...xy, 14]),
  ),
];

const defineFeatures = values => [
  defineMateGroup('Mounting', [
    'Pedestal',
    ...listInstanceNames('Hex bolt M10', PEDESTAL_BOLT_POSITIONS.length),
  ]),
  ...poseAxes(values).map(axis =>
    defineRevoluteMate(axis.mateName, axis.paths, axis),
  ),
];

const defineExplodedViews = ({toolChangeDistance, explodedViewCount}) =>
  [
    {
      name: 'Elbow service',
      steps: [
        ...listInstanceNames('Cap screw M4', 4).map(name => [name, 270]),
        ['Cap', 220],
        ['Servo motor', 200],
        ['Reduction gear', 160],
      ].map(([name, distance]) => ({
        path: `Upper arm/Large joint <2>/${name}`,
        translation: [0, -distance, 0],
      })),
    },
    {
      name: 'Tool change',
      steps: [
        {
          path: 'Gripper',
          translation: [0, 0, -toolChangeDistance],
          anglesDegrees: [0, 0, 90],
        },
        {
          path: 'Gripper/Tool flange',
          translation: [0, 0, toolChangeDistance / 2],
        },
      ],
    },
  ].slice(0, explodedViewCount);

export const robotArm = {
  name: 'Robot arm',
  ageMinutes: 14 * 24 * 60,
  libraries: [hardwareLibrary],
  parameters: {
    upperArmLength: {
      label: 'Upper arm length (mm)',
      value: 400,
      min: 380,
      max: 600,
    },
    toolChangeDistance: {
      label: 'Distance in the view Tool change (mm)',
      value: 120,
      min: 20,
      max: 400,
    },
    explodedViewCount: {label: 'Exploded views', value: 2, min: 0, max: 2},
  },
  elements: [
    defineAssembly('Robot arm', defineInstances, {
      defineFeatures,
      defineExplodedViews,
    }),
    ...GRIPPER_ELEMENTS,
    ...LINK_ELEMENTS,
    ...JOINT_ELEMENTS,
  ],
};
