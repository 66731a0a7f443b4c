import {openElement, selectionChanged} from '../../models';
import {
  advanceTime,
  createElementRef,
  HOST_MODEL_ID,
  renderSession,
} from '../__fixtures__/testSession';
import {exitSession, joinSession} from '../state/sessionThunks';

jest.useFakeTimers();

const SELECTION = {modelId: HOST_MODEL_ID, partIds: ['bolt', 'nut', 'washer']};

async function renderGuestWithSelection() {
  const view = await renderSession(null);
  await view.dispatchAction(joinSession('K7M2QX'));
  await view.dispatchAction(selectionChanged(SELECTION));
  await advanceTime(1000);
  return view;
}

function getSharedSelection({services}) {
  const [, message] = services.sessionRepository.saveAnnotations.mock.lastCall;
  return message.selection;
}

test('shares every part of a selection', async () => {
  const view = await renderGuestWithSelection();

  expect(getSharedSelection(view)).toEqual(SELECTION);
});

test('clears the shared selection when a guest opens their own model', async () => {
  const view = await renderGuestWithSelection();

  await view.dispatchAction(openElement(createElementRef('c')));
  await advanceTime(1000);

  expect(getSharedSelection(view)).toBeNull();
});

test('does not share a selection in a guest’s own copy of the host’s model', async () => {
  const view = await renderGuestWithSelection();

  await view.dispatchAction(openElement(createElementRef('b')));
  await view.dispatchAction(selectionChanged(SELECTION));
  await advanceTime(1000);

  expect(getSharedSelection(view)).toBeNull();
});

test('clears the shared selection after a restart', async () => {
  const view = await renderSession(null, {membership: {role: 'guest'}});

  expect(getSharedSelection(view)).toBeNull();
});

test('writes nothing to a session that the user has left', async () => {
  const view = await renderGuestWithSelection();
  const {saveAnnotations} = view.services.sessionRepository;
  saveAnnotations.mockClear();

  await view.dispatchAction(exitSession());
  await advanceTime(1000);

  expect(saveAnnotations).not.toHaveBeenCalled();
});
