import {screen} from '@testing-library/react-native';

import {renderSettings} from '../__fixtures__/testSettings';
import {PrivacyScreen} from './PrivacyScreen';

test('counts the crash logs', async () => {
  await renderSettings(PrivacyScreen);
  expect(await screen.findByText('1 log')).toBeOnTheScreen();
});

test('discloses that ARCore sends diagnostics', async () => {
  await renderSettings(PrivacyScreen);
  await screen.findByText('1 log');
  expect(
    screen.getByText(/sends Google its own diagnostics/),
  ).toBeOnTheScreen();
});
