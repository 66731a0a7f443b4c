import {SCROLLABLE_STATUS, useBottomSheetInternal} from '@gorhom/bottom-sheet';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {Sheet} from './Sheet';

const KEYBOARD_HEIGHT = 200;
const INSETS = {top: 0, right: 0, bottom: 34, left: 0};
const PORTRAIT_SIZE = {width: 390, height: 844};
const LANDSCAPE_SIZE = {width: 844, height: 390};

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(2000));
}

function setScreenSize(size) {
  const metrics = {...size, scale: 3, fontScale: 1};
  return act(async () => Dimensions.set({screen: metrics, window: metrics}));
}

function emitLayout(size) {
  const [container, handle] = screen
    .UNSAFE_getAllByType(View)
    .filter(view => view.props.onLayout);
  fireEvent(container, 'layout', {nativeEvent: {layout: size}});
  fireEvent(handle, 'layout', {nativeEvent: {layout: {height: 16}}});
  return finishAnimations();
}

/** Opens a sheet in portrait, and returns a getter of the library's state. */
async function openSheet(props) {
  const recordState = jest.fn();
  function StateRecorder() {
    recordState(useBottomSheetInternal());
    return null;
  }
  await setScreenSize(PORTRAIT_SIZE);
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet title="Structure" {...props}>
        <StateRecorder />
      </Sheet>
    </SafeAreaInsetsContext>,
    {wrapper: GestureHandlerRootView},
  );
  await emitLayout(PORTRAIT_SIZE);
  return () => recordState.mock.lastCall[0];
}

function emitKeyboardEvents(eventNames) {
  const screenY = Dimensions.get('screen').height - KEYBOARD_HEIGHT;
  const endCoordinates = {screenY, height: KEYBOARD_HEIGHT};
  for (const eventName of eventNames) {
    act(() =>
      DeviceEventEmitter.emit(eventName, {
        endCoordinates,
        duration: 250,
        easing: 'linear',
      }),
    );
  }
  return finishAnimations();
}

function showKeyboard({animatedKeyboardState}) {
  // The library ignores the keyboard until one of its inputs is the target.
  animatedKeyboardState.set(state => ({...state, target: 1}));
  return emitKeyboardEvents(['keyboardWillShow', 'keyboardDidShow']);
}

function hideKeyboard() {
  return emitKeyboardEvents(['keyboardWillHide', 'keyboardDidHide']);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('lets its content scroll at half height', async () => {
  const getSheetState = await openSheet();
  expect(getSheetState().animatedScrollableStatus.get()).toBe(
    SCROLLABLE_STATUS.UNLOCKED,
  );
});

test('extends to full height for the keyboard', async () => {
  const getSheetState = await openSheet();
  await showKeyboard(getSheetState());
  expect(getSheetState().animatedIndex.get()).toBe(1);
});

test.each([0.5, 1])(
  'returns to heightFraction %d after the keyboard hides',
  async heightFraction => {
    const getSheetState = await openSheet({heightFraction});
    await showKeyboard(getSheetState());
    await hideKeyboard();
    expect(getSheetState().animatedPosition.get()).toBe(
      PORTRAIT_SIZE.height * (1 - heightFraction),
    );
  },
);

test('measures the keyboard correctly after a rotation', async () => {
  const getSheetState = await openSheet();
  await setScreenSize(LANDSCAPE_SIZE);
  await showKeyboard(getSheetState());
  expect(getSheetState().animatedKeyboardState.get().height).toBe(
    KEYBOARD_HEIGHT,
  );
});

test('a full-height sheet keeps its height if the layout lags behind a rotation', async () => {
  const getSheetState = await openSheet({heightFraction: 1});
  await setScreenSize(LANDSCAPE_SIZE);
  await emitLayout(LANDSCAPE_SIZE);

  await setScreenSize(PORTRAIT_SIZE);
  await emitLayout(LANDSCAPE_SIZE);
  await emitLayout(PORTRAIT_SIZE);

  expect(getSheetState().animatedPosition.get()).toBe(INSETS.top);
});

test('drops the bottom inset only while the keyboard covers it', async () => {
  const getSheetState = await openSheet();
  await showKeyboard(getSheetState());
  expect(screen.getByLabelText('Structure sheet')).toHaveStyle({
    paddingBottom: 0,
  });
  await hideKeyboard();
  expect(screen.getByLabelText('Structure sheet')).toHaveStyle({
    paddingBottom: INSETS.bottom,
  });
});
