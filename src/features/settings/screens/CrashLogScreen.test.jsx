import {fireEvent, screen} from '@testing-library/react-native';

import {
  confirmAction,
  pressButton,
  renderSettings,
} from '../__fixtures__/testSettings';
import {CrashLogScreen} from './CrashLogScreen';

test('shows the stack of a tapped entry', async () => {
  await renderSettings(CrashLogScreen);
  fireEvent.press(await screen.findByText('RangeError: partIndex is 17'));
  expect(screen.getByText(/testSettings\.jsx/)).toBeOnTheScreen();
});

test('shares the log file', async () => {
  const {sharing} = await renderSettings(CrashLogScreen);
  await pressButton('Share crash logs');
  expect(sharing.shareFile).toHaveBeenCalledWith(
    'memory://logs/dryfit-crash-log.json',
    'application/json',
  );
});

test('clears the log', async () => {
  await renderSettings(CrashLogScreen);
  await confirmAction('Clear crash logs', 'Clear');
  expect(await screen.findByText('No crash logs')).toBeOnTheScreen();
});
