import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  createHostLayout,
  pressButton,
  renderSession,
} from '../__fixtures__/testSession';
import {JoinForm} from './JoinForm';

jest.useFakeTimers();

test('reports a join that completes after the form has unmounted', async () => {
  const onJoined = jest.fn();
  const {services} = await renderSession(
    <JoinForm initialCode="K7M2QX" onJoined={onJoined} />,
  );
  services.sessionRepository.fetchLayout.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, 1000, createHostLayout())),
  );
  await pressButton('Join with this code');

  screen.rerender(<></>);
  await advanceTime(1000);

  expect(onJoined).toHaveBeenCalledTimes(1);
});
