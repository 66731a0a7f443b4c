import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {Screen} from './Screen';

const INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const SCREEN_LAYOUT = {x: 0, y: 0, width: 390, height: 844};
const KEYBOARD_FRAME = {screenY: 544, height: 300};

test('counts the bottom inset towards the padding for the keyboard', async () => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen />
    </SafeAreaInsetsContext>,
  );
  await act(async () => {
    fireEvent(screen.root, 'layout', {
      persist: jest.fn(),
      nativeEvent: {layout: SCREEN_LAYOUT},
    });
    for (const eventName of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(eventName, {endCoordinates: KEYBOARD_FRAME});
    }
  });
  expect(screen.root).toHaveStyle({
    paddingBottom: KEYBOARD_FRAME.height - INSETS.bottom,
  });
});
