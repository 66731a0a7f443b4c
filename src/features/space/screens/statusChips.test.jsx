import {screen} from '@testing-library/react-native';
import {DEFAULT_VIEW_STATE} from 'dryfit-functions/shared/layoutSchema';

import {
  applySharedLayout,
  selectModels,
  selectSharedLayout,
  viewStateApplied,
} from '../../models';
import {pressButton, renderPlacedModel} from '../__fixtures__/testSpaceScreen';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../models', () => ({
  ...jest.requireActual('../../models'),
  useModelLoading() {},
}));

const FULL_SECTION = {axis: 'x', position: 1, isFlipped: false};

async function renderViewState(viewState) {
  const space = await renderPlacedModel();
  await space.dispatchAction(
    viewStateApplied({modelId: space.getModel().id, viewState}),
  );
  return space;
}

describe.each([
  ['1 hidden', {hiddenPartIds: ['Lid']}],
  ['Section', {section: FULL_SECTION}],
  ['X-ray', {isXray: true}],
])('the chip "%s"', (title, viewState) => {
  const name = new RegExp(`^${title}`);

  test('clears its state, and disappears', async () => {
    const {getModel} = await renderViewState(viewState);
    await pressButton(name);
    expect(getModel().viewState).toEqual(DEFAULT_VIEW_STATE);
    expect(screen.queryByText(title)).toBeNull();
  });

  test('has no action for a guest', async () => {
    const {dispatchAction, store, tapCenter} = await renderViewState(viewState);
    await dispatchAction(
      applySharedLayout(selectSharedLayout(store.getState())),
    );
    await tapCenter();
    expect(screen.getByText(title)).toBeVisible();
    expect(screen.queryByRole('button', {name})).toBeNull();
  });
});

test.each([
  ['1 hidden', {hiddenPartIds: ['Lid']}],
  ['Section', {section: FULL_SECTION}],
])(
  'the chip "%s" is absent while Fit check draws the whole model',
  async (title, viewState) => {
    await renderViewState(viewState);
    await pressButton('Tools');
    const name = new RegExp(`^${title}\\. `);
    expect(screen.getByLabelText(name)).toBeVisible();
    await pressButton('Fit check');
    expect(screen.queryByLabelText(name)).toBeNull();
  },
);

test('Undo hides the parts that a chip has shown', async () => {
  const {getModel} = await renderViewState({hiddenPartIds: ['Lid']});
  await pressButton('1 hidden. Show');
  await pressButton('Undo');
  expect(getModel().viewState.hiddenPartIds).toEqual(['Lid']);
});

test('a part that is hidden in CAD is not counted', async () => {
  const {getModel, loadModel} = await renderViewState({
    hiddenPartIds: ['Lid'],
  });
  await loadModel({cadHiddenPartIds: ['Base']});
  expect(getModel().viewState.hiddenPartIds).toEqual(['Lid', 'Base']);
  expect(screen.getByText('1 hidden')).toBeVisible();
});

test('the chip of an inactive model names and clears that model', async () => {
  const {addModel, loadModel, store, tapCenter} = await renderViewState({
    section: FULL_SECTION,
  });
  await addModel('Second');
  await loadModel();
  await tapCenter();
  await pressButton('Section · Gearbox. Turn off');
  expect(selectModels(store.getState())[0].viewState.section).toBeNull();
});
