import {getButton} from './fixtures.js';
import {
  convertPartToRoom,
  convertPartToScreen,
  moveCamera,
} from './modelView.js';
import {getRoomScreenPoint, startWithPlacedModel} from './space.js';
import {tapAt} from './touch.js';

export const PLATE_VIEW = {positionMm: [30, -90, 120], targetMm: [0, 0, 0]};

function getPanel(page) {
  return page.getByRole('group', {name: 'Inspection tools'});
}

/** The open tool's answer and the line under it. */
export function getReadout(page) {
  return getPanel(page).getByRole('status');
}

/** The open tool's row of that `title`. */
export function getDetailRow(page, title) {
  return getPanel(page).getByRole('listitem', {name: `${title}: `});
}

/** Taps a tab of the panel, or its X-ray toggle. */
export function selectTool(page, toolName) {
  return getButton(getPanel(page), toolName).tap();
}

export async function openTool(page, toolName) {
  await getButton(page, 'Tools').tap();
  await selectTool(page, toolName);
}

export async function startWithTestShape(startApp, elementName) {
  return (
    await startWithPlacedModel(startApp, {sample: 'testShapes', elementName})
  ).page;
}

export async function tapPartPoint(page, partPointMm) {
  await tapAt(page, await convertPartToScreen(page, partPointMm));
}

/** Taps `pointMm` of a part from `cameraOffsetMm` away, both in that part's frame. */
export async function tapFeature(page, {partName, pointMm, cameraOffsetMm}) {
  const positionMm = pointMm.map((value, axis) => value + cameraOffsetMm[axis]);
  const target = await convertPartToRoom(page, pointMm, partName);
  const position = await convertPartToRoom(page, positionMm, partName);
  await moveCamera(page, {position, target});
  await tapAt(page, await getRoomScreenPoint(page, target));
}

/** Taps the ends of the Gear drive's two shafts. */
export async function measureShafts(page) {
  for (const [partName, endMm] of [
    ['Output shaft', 104],
    ['Input shaft', 34],
  ]) {
    await tapFeature(page, {
      partName,
      pointMm: [0, 0, endMm],
      cameraOffsetMm: [0, 0, 350],
    });
  }
}
