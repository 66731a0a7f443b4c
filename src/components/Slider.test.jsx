import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {Slider} from './Slider';

function adjustSlider(actionName, props) {
  const onCommit = jest.fn();
  render(
    <Slider
      label="Explode"
      formatValue={String}
      onCommit={onCommit}
      {...props}
    />,
    {wrapper: GestureHandlerRootView},
  );
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  return onCommit;
}

test.each([
  ['increment', 0.5, 0.6],
  ['decrement', 0.5, 0.4],
  ['increment', 0.95, 1],
])(
  'a screen reader’s %s takes %d to %d',
  (actionName, value, expectedValue) => {
    expect(adjustSlider(actionName, {value})).toHaveBeenCalledWith(
      expectedValue,
    );
  },
);

test('a screen reader cannot adjust a disabled slider', () => {
  const onCommit = adjustSlider('increment', {value: 0, disabled: true});
  expect(onCommit).not.toHaveBeenCalled();
});
