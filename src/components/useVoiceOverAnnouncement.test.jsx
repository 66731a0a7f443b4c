import {render} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';

import {Banner} from './Banner';
import {TextField} from './TextField';

jest.mock('./Icon', () => ({Icon: () => null}));

function listAnnouncements() {
  const {calls} = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  return calls.map(([message]) => message);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('a field announces its error once while the user types', () => {
  const {rerender} = render(
    <TextField label="Email" value="a" error="Not an email" />,
  );
  rerender(<TextField label="Email" value="ad" error="Not an email" />);
  expect(listAnnouncements()).toEqual(['Not an email']);
});

test.each([
  ['error', ['Not saved']],
  ['warning', ['Not saved']],
  ['info', []],
])('a banner with tone %s announces %j', (tone, expectedMessages) => {
  render(<Banner tone={tone} message="Not saved" />);
  expect(listAnnouncements()).toEqual(expectedMessages);
});

test('Android relies on the live region', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<Banner tone="error" message="Not saved" />);
  expect(listAnnouncements()).toEqual([]);
});
