import {getButton} from './fixtures.js';
import {convertPartToScreen} from './modelView.js';
import {startWithPlacedModel} from './space.js';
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
