import {loadSampleAssembly} from './loadSample.js';

// From the pedestal outwards.
const LINK_NAMES_BY_AXIS = {
  Base: 'Turret',
  Shoulder: 'Upper arm',
  Elbow: 'Forearm',
  'Wrist pitch': 'Inner wrist',
  'Wrist yaw': 'Outer wrist',
  'Tool roll': 'Gripper',
};
const LINK_NAMES = Object.values(LINK_NAMES_BY_AXIS);

export const {parts, target} = await loadSampleAssembly('robotArm');

const features = target.element.defineFeatures(target.values);

/** The six revolute mates, as the sample defines them. */
export const AXES = Object.keys(LINK_NAMES_BY_AXIS).map(name =>
  features.find(feature => feature.name === name),
);

export function isPartTurned(partIndex, axisIndex) {
  return LINK_NAMES.indexOf(parts[partIndex].namePath[0]) >= axisIndex;
}
