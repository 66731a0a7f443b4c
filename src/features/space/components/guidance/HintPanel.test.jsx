import {act, render} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';

import {HintPanel} from './HintPanel';

jest.mock('../../../../components/Icon', () => ({Icon: () => null}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('VoiceOver announces only a hint that lasts a second', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const {rerender} = render(<HintPanel title="Too fast" detail="Slow down" />);
  act(() => jest.advanceTimersByTime(500));
  rerender(<HintPanel title="Tap to place" detail="Surface found" />);
  act(() => jest.advanceTimersByTime(1000));

  const {calls} = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  expect(calls.map(([message]) => message)).toEqual([
    'Tap to place. Surface found',
  ]);
});
