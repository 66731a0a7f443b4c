import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {ErrorBoundary} from './ErrorBoundary';

const RENDER_ERROR = new Error('Rendering failed');

function renderFailingChild() {
  const Child = jest.fn(() => {
    throw RENDER_ERROR;
  });
  const {services} = renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return {Child, crashLog: services.crashLog};
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('records a rendering error', () => {
  const {crashLog} = renderFailingChild();
  expect(crashLog.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('Restart mounts its children again', () => {
  const {Child} = renderFailingChild();
  Child.mockImplementation(() => <Text>Documents</Text>);

  fireEvent.press(screen.getByLabelText('Restart Dryfit'));

  expect(screen.getByText('Documents')).toBeOnTheScreen();
});
