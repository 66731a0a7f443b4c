import {screen} from '@testing-library/react-native';

import {getErrorMessage} from '../../../errors';
import {
  confirmAction,
  pressButton,
  renderSettings,
} from '../__fixtures__/testSettings';
import {UnsentCommentsScreen} from './UnsentCommentsScreen';

const COMMENT = {
  id: 'comment-1',
  type: 'comment',
  documentName: 'Gear drive',
  text: 'The bore is too tight.',
  partName: 'Housing',
  createdAt: 0,
  errorCode: 'cad/no-access',
};

function renderUnsentComment(syncState) {
  const outbox = {[COMMENT.id]: {...COMMENT, syncState}};
  return renderSettings(UnsentCommentsScreen, {
    preloadedState: {comments: {outbox}},
  });
}

describe.each(['pending', 'failed'])('a %s comment', syncState => {
  test('can be copied', async () => {
    const {sharing} = await renderUnsentComment(syncState);
    await pressButton('Copy');
    expect(sharing.copyText).toHaveBeenCalledWith(COMMENT.text);
  });

  test('can be discarded', async () => {
    await renderUnsentComment(syncState);
    await confirmAction('Discard', 'Discard comment');
    expect(screen.getByText('No unsent comments')).toBeOnTheScreen();
  });

  test('stays when discarding is cancelled', async () => {
    await renderUnsentComment(syncState);
    await confirmAction('Discard', 'Cancel');
    expect(screen.getByText(COMMENT.text)).toBeOnTheScreen();
  });
});

test('names the document', async () => {
  await renderUnsentComment('pending');
  expect(screen.getByText('Gear drive')).toBeOnTheScreen();
});

test('shows why a comment failed', async () => {
  await renderUnsentComment('failed');
  expect(
    screen.getByText(getErrorMessage({code: COMMENT.errorCode})),
  ).toBeOnTheScreen();
});

test('a retried comment becomes pending', async () => {
  await renderUnsentComment('failed');
  await pressButton('Retry');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});
