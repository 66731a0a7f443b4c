import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {QuantityField} from './QuantityField';

const RANGE = {unit: 'mm', minValue: 0, maxValue: 35};

function HeightField() {
  const [value, setValue] = useState(3);
  return (
    <QuantityField
      label="Height"
      value={value}
      step={10}
      range={RANGE}
      onChange={setValue}
    />
  );
}

const sendPressEvent = eventName =>
  fireEvent(screen.getByLabelText('Increase height'), eventName);

function advanceRepeats(repeatCount) {
  for (let index = 0; index < repeatCount; index++) {
    act(() => jest.advanceTimersByTime(120));
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(<HeightField />);
  await screen.findByLabelText('Height: 3 mm');
  sendPressEvent('longPress');
});

afterEach(() => jest.useRealTimers());

test('a held step button repeats until it is released', () => {
  advanceRepeats(2);
  sendPressEvent('pressOut');
  advanceRepeats(2);
  expect(screen.getByLabelText('Height: 20 mm')).toBeVisible();
});

test('a held step button stops at the end of the range', () => {
  advanceRepeats(6);
  expect(screen.getByLabelText('Height: 35 mm')).toBeVisible();
});
