import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppError} from 'dryfit-functions/shared/AppError';
import {RefreshControl} from 'react-native';

import {attemptFailed} from '../commentsSlice';
import {
  createSavedComment,
  flushUpdates,
  getField,
  pressButton,
  renderSheet,
  sendComment,
} from './__fixtures__/testCommentsSheet';

const REPLY = createSavedComment({id: 'cad-2', text: 'Done in Main.'});

async function waitForVisibleRows() {
  await flushUpdates(500);
  await flushUpdates();
}

beforeEach(() => jest.useFakeTimers());

test('a reply is posted to its thread without the selected part', async () => {
  const {getOutbox, selectBracket} = await renderSheet({
    comments: [createSavedComment()],
  });
  selectBracket();
  await pressButton('Reply');
  await sendComment('Yes');
  expect(getOutbox()).toMatchObject([{threadId: 'cad-1', partId: null}]);
});

test('cancelling a reply keeps the typed text', async () => {
  await renderSheet({comments: [createSavedComment()]});
  await pressButton('Reply');
  fireEvent.changeText(getField(), 'Yes');
  await pressButton('Cancel reply');
  expect(getField()).toHaveDisplayValue('Yes');
});

test('Resolve moves a thread to the Resolved list', async () => {
  await renderSheet({comments: [createSavedComment()]});
  await pressButton('Resolve');
  expect(screen.getByText('No open comments')).toBeOnTheScreen();
  await pressButton('Resolved 1');
  expect(screen.getByText(/Resolved by Designer/)).toBeOnTheScreen();
});

test('Undo reopens a resolved thread', async () => {
  await renderSheet({comments: [createSavedComment()]});
  await pressButton('Resolve');
  await pressButton('Undo');
  expect(screen.getByText('We stock 10 mm.')).toBeOnTheScreen();
});

test('a double tap on Resolve resolves one thread', async () => {
  const {getOutbox} = await renderSheet({
    comments: [
      createSavedComment(),
      createSavedComment({id: 'cad-2', cadCommentId: 'cad-2'}),
    ],
  });
  fireEvent.press(screen.getAllByLabelText('Resolve')[0]);
  await flushUpdates(100);
  await pressButton('Resolve');
  expect(getOutbox()).toHaveLength(1);
});

test('offers no Resolve where Onshape does not allow it', async () => {
  await renderSheet({comments: [createSavedComment({canResolve: false})]});
  expect(screen.getByLabelText('Reply')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Resolve')).toBeNull();
});

test('a comment behind a rate-limited resolution offers Send now for it', async () => {
  const {store, getOutbox} = await renderSheet({
    comments: [createSavedComment()],
  });
  await pressButton('Resolve');
  const failure = {id: getOutbox()[0].id, errorCode: 'cad/rate-limited'};
  act(() => store.dispatch(attemptFailed(failure)));
  await sendComment('Too thin');
  await pressButton('Send now');
  expect(getOutbox()[0]).toMatchObject({attemptCount: 0, errorCode: null});
});

test('reloads replies after a failed listing', async () => {
  const listReplies = jest
    .fn(async () => ({comments: [REPLY]}))
    .mockRejectedValueOnce(new AppError('cad/unavailable', 'HTTP 503'));
  await renderSheet({
    comments: [createSavedComment({replyCount: 1})],
    listReplies,
  });
  await waitForVisibleRows();
  await pressButton('Reload replies');
  expect(screen.getByText('Done in Main.')).toBeOnTheScreen();
});

test.each([
  ['an empty', []],
  ['a filled', [createSavedComment()]],
])('pulling %s list shows a new comment', async (_title, comments) => {
  const listComments = jest
    .fn(async () => ({comments: [createSavedComment({text: 'New'})]}))
    .mockResolvedValueOnce({comments});
  await renderSheet({listComments});
  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  await flushUpdates();
  expect(screen.getByText('New')).toBeOnTheScreen();
});
