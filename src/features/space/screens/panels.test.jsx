import {fireEvent, screen, within} from '@testing-library/react-native';
import {StatusBar} from 'expo-status-bar';
import {Dimensions, ScrollView} from 'react-native';

import {InspectionPanel} from '../../inspection';
import {applySharedLayout, removeModel, selectSharedLayout} from '../../models';
import {pressButton, renderPlacedModel} from '../__fixtures__/testSpaceScreen';
import {BottomControls} from '../components/BottomControls';
import {ToolRail} from '../components/controls/ToolRail';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../models', () => ({
  ...jest.requireActual('../../models'),
  useModelLoading() {},
}));

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({window: DEFAULT_WINDOW}));

const listSliderNames = () =>
  ['Scale', 'Explode'].filter(name => screen.queryByRole('adjustable', {name}));

/** Reports `height` to the nearest ancestor of `element` that has `onLayout`. */
function reportHeight(element, height) {
  fireEvent(element, 'layout', {nativeEvent: {layout: {width: 300, height}}});
}

describe('the dock', () => {
  test.each([
    [[], []],
    [['Scale'], ['Scale']],
    [['Scale', 'Explode'], ['Explode']],
    [['Explode', 'Explode'], []],
  ])('after taps on %j has the panels %j open', async (tabNames, expected) => {
    await renderPlacedModel();
    for (const name of tabNames) {
      fireEvent.press(screen.getByRole('button', {name}));
    }
    expect(listSliderNames()).toEqual(expected);
  });

  test('closes its panel on Android back', async () => {
    const {pressBack} = await renderPlacedModel();
    await pressButton('Scale');
    await pressBack();
    expect(listSliderNames()).toEqual([]);
  });

  test('leaves Android back to navigation while an empty state hides its panel', async () => {
    const {dispatchAction, getModel, services} = await renderPlacedModel();
    await pressButton('Scale');
    await dispatchAction(removeModel(getModel().id));
    expect(services.backButton.listeners.size).toBe(0);
  });

  test('closes its panel when the user becomes a guest', async () => {
    const {dispatchAction, store, tapCenter} = await renderPlacedModel();
    await pressButton('Scale');
    await dispatchAction(
      applySharedLayout(selectSharedLayout(store.getState())),
    );
    await tapCenter();
    expect(screen.getByLabelText('Structure')).toBeVisible();
    expect(listSliderNames()).toEqual([]);
  });
});

describe('the rail', () => {
  test('labels each button', async () => {
    await renderPlacedModel();
    const rail = within(screen.UNSAFE_getByType(ToolRail));
    expect(rail.getAllByText(/^\w+$/).map(text => text.props.children)).toEqual(
      ['3D', 'Pin', 'Tools', 'Views', 'Reset'],
    );
  });

  test('is hidden only while a panel is tall', async () => {
    await renderPlacedModel();
    await pressButton('Tools');
    reportHeight(screen.UNSAFE_getByType(InspectionPanel), 600);
    expect(screen.queryByLabelText('Reset')).toBeNull();
    reportHeight(screen.UNSAFE_getByType(InspectionPanel), 200);
    expect(screen.getByLabelText('Reset')).toBeVisible();
  });

  test.each([
    [400, 5, 48],
    [240, 5, 46],
    [229, 4, 48],
    [160, 3, 46],
  ])(
    'within %i pt shows %i whole buttons of %i pt',
    async (availableHeight, visibleCount, buttonHeight) => {
      await renderPlacedModel();
      const rail = screen.UNSAFE_getByType(ToolRail);
      reportHeight(rail, availableHeight);
      expect(within(rail).UNSAFE_getByType(ScrollView).props).toMatchObject({
        style: {height: visibleCount * buttonHeight},
        contentContainerStyle: {height: 5 * buttonHeight},
      });
    },
  );

  test('is hidden without room for three buttons', async () => {
    await renderPlacedModel();
    reportHeight(screen.UNSAFE_getByType(ToolRail), 140);
    expect(screen.queryByLabelText('Reset')).toBeNull();
  });
});

test('a toast is laid out with the bottom controls', async () => {
  await renderPlacedModel();
  await pressButton('Reset');
  const controls = within(screen.UNSAFE_getByType(BottomControls));
  expect(controls.getByText('All parts are back in place.')).toBeVisible();
});

test('above a dock panel on a small phone, a toast is laid out beside the rail', async () => {
  Dimensions.set({window: {...DEFAULT_WINDOW, width: 320, height: 568}});
  await renderPlacedModel();
  await pressButton('Scale');
  await pressButton('Reset');
  const railRow = within(screen.UNSAFE_getByType(ToolRail).parent);
  expect(railRow.getByText('All parts are back in place.')).toBeVisible();
});

test('Android back returns from Turn through Position and the tools to the dock', async () => {
  const {pressBack} = await renderPlacedModel();
  for (const name of ['Tools', 'Fit check', 'Position', 'Turn']) {
    await pressButton(name);
  }
  for (const expectedLabel of ['Turn', 'Close tools', 'Structure']) {
    expect(screen.queryByLabelText(expectedLabel)).toBeNull();
    await pressBack();
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  }
});

describe('the status bar', () => {
  const getStyle = () => screen.UNSAFE_getByType(StatusBar).props.style;

  test('is dark over the backdrop of the 3D view', async () => {
    await renderPlacedModel();
    expect(getStyle()).toBe('light');
    await pressButton('View in 3D');
    expect(getStyle()).toBe('dark');
  });

  test('is light when an empty state covers that backdrop', async () => {
    const {dispatchAction, getModel} = await renderPlacedModel();
    await pressButton('View in 3D');
    await dispatchAction(removeModel(getModel().id));
    expect(getStyle()).toBe('light');
  });
});
