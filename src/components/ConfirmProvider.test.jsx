import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {isTouchBlocked} from '../__fixtures__/isTouchBlocked';
import {darkColors, ThemeProvider} from '../theme';
import {Button} from './Button';
import {ConfirmProvider, useConfirm} from './ConfirmProvider';
import {Dialog} from './Dialog';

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

test('touches are not blocked before any modal has closed', () => {
  render(createApp('light'));
  expect(isTouchBlocked(screen.getByLabelText('Ask'))).toBe(false);
});

test('a second tap on Cancel does not reach the screen under the dialog', () => {
  render(createApp('light'));
  fireEvent.press(screen.getByLabelText('Ask'));
  fireEvent.press(screen.getByLabelText('Cancel'));
  expect(isTouchBlocked(screen.getByLabelText('Ask'))).toBe(true);
});

describe('with another modal', () => {
  const createModalApp = isModalOpen =>
    createApp(
      'light',
      <>
        <RequestButton />
        {isModalOpen && <Dialog title="Picture" />}
      </>,
    );
  const advanceTime = durationMs =>
    act(() => jest.advanceTimersByTime(durationMs));

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('touches are blocked for only a moment after that modal closes', () => {
    render(createModalApp(true));
    screen.rerender(createModalApp(false));
    advanceTime(300);
    expect(isTouchBlocked(screen.getByLabelText('Ask'))).toBe(true);
    advanceTime(200);
    expect(isTouchBlocked(screen.getByLabelText('Ask'))).toBe(false);
  });

  test('a confirmation waits while that modal is open', () => {
    render(createModalApp(true));
    fireEvent.press(screen.getByLabelText('Ask'));
    advanceTime(5000);
    expect(screen.queryByText('Remove it?')).toBeNull();
  });

  test('a waiting confirmation opens after the dismissal animation', () => {
    render(createModalApp(true));
    fireEvent.press(screen.getByLabelText('Ask'));
    screen.rerender(createModalApp(false));
    expect(screen.queryByText('Remove it?')).toBeNull();
    advanceTime(1000);
    expect(screen.getByText('Remove it?')).toBeVisible();
  });

  test('an open confirmation stays open', () => {
    render(createModalApp(false));
    fireEvent.press(screen.getByLabelText('Ask'));
    screen.rerender(createModalApp(true));
    expect(screen.getByText('Remove it?')).toBeVisible();
  });
});
