import {act, screen} from '@testing-library/react-native';
import {Vector3} from 'three';
import {
  createMate,
  createMechanism,
  createPivot,
} from '../../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {Slider} from '../../../components';
import {runInSlices} from '../../../engine/model';
import {roundValues} from '../../../engine/model/__fixtures__/testModels';
import {openTool} from './testInspection';

const CUBE = [0.04, 0.04, 0.04];
export const FRONT_CENTER = [0, -0.02, 0];
export const PARTS = [
  {name: 'Frame', size: [0.06, 0.04, 0.04]},
  {name: 'Drawer', size: CUBE, position: [0.1, 0, 0]},
  {name: 'Lid', size: CUBE, position: [0, 0, 0.1]},
];

export const createSlide = (limitZMax = 0.08) =>
  createMate('Slide', 'SLIDER', ['Drawer', 'Frame'], {
    zAxis: [1, 0, 0],
    limits: {limitZMin: 0, limitZMax},
  });
export const createHinge = () => createPivot('Hinge', ['Lid', 'Frame']);

export function createCabinet(
  features = [createSlide(), createHinge()],
  parts = PARTS,
) {
  return createMechanism(
    parts.map(({name, position}) => ({id: name, position})),
    features,
  );
}

export function openMotion(definition = createCabinet()) {
  return openTool('Motion', {models: [{parts: PARTS, definition}]});
}

export const listSliders = () =>
  screen.UNSAFE_getAllByType(Slider).map(({props}) => props);
export const getSlider = name =>
  listSliders().find(({label}) => label === name);
export const getMateValues = tool => tool.getModels()[0].viewState.mateValues;

export async function moveSlider(tool, label, fraction) {
  act(() => getSlider(label).onCommit(fraction));
  await tool.settleScene();
}

export function getPartCenter({scene, modelId}, partId) {
  const partIndex = scene.getPartTree(modelId).getPartIndex(partId);
  return roundValues(
    scene
      .getBatchedModel(modelId)
      .getPartBounds(partIndex)
      .getCenter(new Vector3()),
  );
}

export function getScreenPoint({scene, modelId}, partId, partPoint) {
  return scene.projectPoint(
    scene.getPartWorldPoint({modelId, partId, partPoint}),
  );
}

export async function dragDrawer(tool, {isCompleted}) {
  const [start, end] = [0, 0.03].map(x =>
    getScreenPoint(tool, 'Drawer', [x, -0.02, 0]),
  );
  act(() => {
    const drag = tool.scene.activeTool.createDrag(start);
    drag.updateDrag(end);
    tool.scene.prepareFrame(Date.now());
    drag.endDrag(isCompleted);
  });
  await tool.settleScene();
}

export async function playFrames({scene}, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 125) {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(125);
      scene.prepareFrame(Date.now());
    });
  }
}

export async function runSteps(steps) {
  const [result] = await act(() =>
    Promise.all([runInSlices(steps), jest.advanceTimersByTimeAsync(100)]),
  );
  return result;
}
