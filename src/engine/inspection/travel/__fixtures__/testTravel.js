import {MathUtils} from 'three';
import {
  createMate,
  createMechanism,
} from '../../../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {loadTestPose} from '../../../kinematics/__fixtures__/testPoses';
import {runInSlices} from '../../../model';
import {createTestModel} from '../../../model/__fixtures__/testModels';
import {checkTravel} from '../checkTravel';

// The model frame is the world frame, and "Base" is out of every part's way.
const BASE = {
  id: 'Base',
  size: [0.01, 0.01, 0.01],
  position: [0, 0, 0.9],
};
export const BLOCK = {id: 'Block', size: [0.04, 0.04, 0.04]};
/** It spans x from 0 to 100 mm, and is 10 mm wide. */
export const ARM = {id: 'Arm', size: [0.1, 0.01, 0.01], position: [0.05, 0, 0]};

/** The mate "Joint", which slides "Block" along `zAxis`. */
export function createSlide([limitZMin, limitZMax], zAxis = [1, 0, 0]) {
  return createMate('Joint', 'SLIDER', ['Block', 'Base'], {
    zAxis,
    limits: {limitZMin, limitZMax},
  });
}

/** An entry of checkTravel's `otherModels`. */
export async function createOtherModel(parts, fields) {
  return {modelId: 'other', model: await createTestModel(parts), ...fields};
}

/**
 * Checks the mate "Joint" of a mechanism of BASE and `parts`, from `startValue`. A part
 * without a mate is fixed. Adds to the TravelResult its `contactValues` and `gapsMm`, in
 * millimetres or degrees, rounded to 0.1.
 */
export async function checkTestTravel(
  parts,
  features,
  {startValue = 0, axisName, ...options} = {},
) {
  const allParts = [BASE, ...parts];
  const matedIds = features.flatMap(({featureData}) =>
    (featureData.matedEntities ?? []).map(entity => entity.matedOccurrence[0]),
  );
  const fixedIds = allParts
    .map(({id}) => id)
    .filter(id => id === BASE.id || !matedIds.includes(id));
  const definition = createMechanism(
    allParts.map(({id, position}) => ({id, position})),
    features,
    {fixedIds},
  );
  const {pose, findJoint} = loadTestPose(definition).moveJoint(
    'Joint',
    startValue,
    axisName,
  );
  const joint = findJoint('Joint', axisName);
  const model = await createTestModel(allParts);
  const result = await runInSlices(
    checkTravel({modelId: 'model', model, pose, joint, ...options}),
  );
  const roundTenths = value => Math.round(value * 10) / 10 + 0;
  const convertValue = ({value}) =>
    roundTenths(
      joint.axis.isRotation ? MathUtils.radToDeg(value) : value * 1000,
    );
  return {
    ...result,
    contactValues: result.contacts.map(convertValue),
    gapValues: result.gaps.map(convertValue),
    gapsMm: result.gaps.map(gap => roundTenths(gap.gapMeters * 1000)),
  };
}
