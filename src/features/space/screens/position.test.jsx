import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {FLOOR, WALL} from '../../../engine/scene/__fixtures__/testScene';
import {
  applySharedLayout,
  selectModels,
  selectSharedLayout,
  updatePlacement,
} from '../../models';
import {unitsChanged} from '../../preferences';
import {pressButton, renderPlacedModel} from '../__fixtures__/testSpaceScreen';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../models', () => ({
  ...jest.requireActual('../../models'),
  useModelLoading() {},
}));

/** Opens Position on a model whose back is 1900 mm from WALL. */
async function openPosition(planes = [FLOOR, WALL]) {
  const space = await renderPlacedModel();
  await space.drawFrame(() => space.publishTracking('planes', planes));
  await pressButton('Position');
  return space;
}

async function typeValue(label, text) {
  await pressButton(new RegExp(`^${label}: `));
  await act(async () =>
    fireEvent.changeText(screen.getByPlaceholderText('0'), text),
  );
}

test('a typed gap is shown as parsed, then moves the model', async () => {
  const {getModel} = await openPosition();
  await typeValue('Gap to wall', '1 1/2 in');
  expect(screen.getByText('= 38.1 mm')).toBeVisible();
  await pressButton('Set');
  expect(getModel().placement.offset.z).toBeCloseTo(-2 + 0.0381 + 0.1, 4);
});

test('an invalid gap shows an error and changes nothing', async () => {
  const {getModel} = await openPosition();
  const {placement} = getModel();
  await typeValue('Gap to wall', '45 deg');
  await pressButton('Set');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Enter a number from 0 to/,
  );
  expect(getModel().placement).toBe(placement);
});

test('a step rounds to the next half inch', async () => {
  const {dispatchAction} = await openPosition();
  await dispatchAction(unitsChanged('in'));
  await pressButton('Decrease gap to wall');
  expect(screen.getByLabelText('Gap to wall: 74.5 in')).toBeVisible();
});

test('without a wall, the gap is disabled and a wall can be marked', async () => {
  await openPosition([FLOOR]);
  expect(screen.getByLabelText('Gap to wall: none')).toBeDisabled();
  expect(screen.getByLabelText('Mark a wall')).toBeVisible();
});

test('the 3D view disables the gap until the room is shown again', async () => {
  await openPosition();
  await pressButton('View in 3D');
  expect(screen.getByLabelText('Gap to wall: none')).toBeDisabled();
  await pressButton('Go to the room');
  expect(screen.getByLabelText('Gap to wall: 1900 mm')).toBeEnabled();
});

test('a reduced scale is named, and the gap is to the model as drawn', async () => {
  const {dispatchAction, getModel} = await openPosition();
  await dispatchAction(updatePlacement(getModel().id, {scale: 0.1}));
  expect(screen.getByText(/Room distances to the 1:10 model/)).toBeVisible();
  expect(screen.getByLabelText('Gap to wall: 1990 mm')).toBeVisible();
});

test('the gap of a mounted model includes a CAD move of its part', async () => {
  const space = await renderPlacedModel();
  await space.drawFrame(() => space.publishTracking('planes', [FLOOR, WALL]));
  await space.addModel('Conveyor');
  await space.loadModel();
  await space.tapCenter();
  await pressButton('Position');
  const getGapMillimeters = () =>
    parseFloat(
      within(screen.getByLabelText(/^Gap to wall: /))
        .getByText(/mm/)
        .children.join(''),
    );
  const expectedGap = getGapMillimeters() - 100;

  // The part is now 100 mm further along the CAD Y axis, towards WALL.
  const {id, placement} = space.getModel();
  const [x, y, z] = placement.mountPoint.modelPoint;
  const mountPoint = {...placement.mountPoint, modelPoint: [x, y - 0.1, z]};
  await space.dispatchAction(updatePlacement(id, {mountPoint}));

  expect(getGapMillimeters()).toBeCloseTo(expectedGap, 0);
});

test('Position closes, and is disabled, for a user who becomes a guest', async () => {
  const {dispatchAction, store, tapCenter} = await openPosition();
  await dispatchAction(applySharedLayout(selectSharedLayout(store.getState())));
  await tapCenter();
  expect(screen.queryByLabelText('Position panel')).toBeNull();
  await pressButton(/^Models: /);
  expect(screen.getByLabelText('Position')).toBeDisabled();
});

test('Done returns to Fit check when Position was opened from it', async () => {
  await renderPlacedModel();
  for (const label of ['Tools', 'Fit check', 'Position', 'Done']) {
    await pressButton(label);
  }
  expect(screen.getByLabelText('Fit check')).toBeSelected();
});

test('1:1 for a parent needs confirmation if a mounted model exceeds 5 m', async () => {
  const space = await renderPlacedModel();
  const parentId = space.getModel().id;
  await space.dispatchAction(updatePlacement(parentId, {scale: 0.1}));
  await space.addModel('Conveyor');
  await space.loadModel({lengthMeters: 6});
  await space.tapCenter();
  await pressButton(/^Models: /);
  for (const label of ['Gearbox', 'Close Models', 'Scale', '1:1 Full']) {
    await pressButton(label);
  }
  expect(screen.getByText(/^Conveyor is more than 5 m/)).toBeVisible();
  await pressButton('Keep it smaller');
  expect(
    selectModels(space.store.getState()).map(({placement}) => placement.scale),
  ).toEqual([0.1, 0.1]);
});
