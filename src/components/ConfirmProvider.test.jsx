import {fireEvent, render, screen} from '@testing-library/react-native';

import {darkColors, ThemeProvider} from '../theme';
import {Button} from './Button';
import {ConfirmProvider, useConfirm} from './ConfirmProvider';

function RequestButton() {
  const requestConfirmation = useConfirm();
  const options = {title: 'Remove it?', confirmTitle: 'Remove'};
  return <Button title="Ask" onPress={() => requestConfirmation(options)} />;
}

function createApp(systemScheme, children = <RequestButton />) {
  return (
    <ThemeProvider scheme={systemScheme}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ThemeProvider>
  );
}

function expectDarkDialog() {
  expect(screen.getByText('Remove it?')).toHaveStyle({color: darkColors.label});
}

test('a dark screen gets a dark dialog on a light system', () => {
  render(
    createApp(
      'light',
      <ThemeProvider scheme="dark">
        <RequestButton />
      </ThemeProvider>,
    ),
  );
  fireEvent.press(screen.getByLabelText('Ask'));
  expectDarkDialog();
});

test('an open dialog turns dark with the system', () => {
  render(createApp('light'));
  fireEvent.press(screen.getByLabelText('Ask'));
  screen.rerender(createApp('dark'));
  expectDarkDialog();
});
