import {screen} from '@testing-library/react-native';

import {Button} from '../../../components';
import {useSpaceActions} from '../../documents/hooks/useSpaceActions';
import {selectModels} from '../../models';
import {resumeSession, startSession} from '../state/sessionThunks';
import {
  advanceTime,
  createElementRef,
  createHostLayout,
  HOST_MODEL_ID,
  pressButton,
  renderSession,
  SESSION_ID,
  SESSION_LIFETIME_MS,
} from '../__fixtures__/testSession';

jest.useFakeTimers();

function OpenButton() {
  const {openInSpace} = useSpaceActions(() => {});
  const elementRef = {...createElementRef(), name: 'Motor mount'};
  return <Button title="Open" onPress={() => openInSpace(elementRef)} />;
}

async function renderSecondPhone() {
  const view = await renderSession(<OpenButton />, {
    membership: {role: 'host'},
  });
  await view.dispatchAction(resumeSession());
  return view;
}

test('"Open for everyone" on the second phone shares its model', async () => {
  const {changeModel, services} = await renderSecondPhone();
  services.callFunction.mockResolvedValue({
    sessionId: SESSION_ID,
    hostEpoch: 1,
    remainingMs: SESSION_LIFETIME_MS,
  });

  await pressButton('Open');
  await pressButton('Open for everyone');
  await changeModel({scale: 1});
  await advanceTime(1000);

  expect(services.sessionRepository.saveLayout.mock.lastCall[1]).toMatchObject({
    hostEpoch: 1,
    models: [{elementRef: {name: 'Motor mount'}}],
  });
});

test('a failed takeover keeps the session’s models open', async () => {
  const {services, store} = await renderSecondPhone();
  services.callFunction.mockRejectedValue({code: 'network/unreachable'});

  await pressButton('Open');
  await pressButton('Open for everyone');

  expect(selectModels(store.getState())).toMatchObject([{id: HOST_MODEL_ID}]);
});

test('the first phone receives the layout after a takeover', async () => {
  const view = await renderSession(null);
  await view.openModel();
  await view.dispatchAction(startSession());

  await view.emitSession({hostEpoch: 1, documents: 'b'});
  await view.emitLayout(createHostLayout());

  expect(screen.getByText(/other phone now hosts/)).toBeOnTheScreen();
  expect(selectModels(view.store.getState())).toMatchObject([
    {id: HOST_MODEL_ID},
  ]);
});
