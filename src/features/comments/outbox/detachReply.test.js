import {AppError} from 'dryfit-functions/shared/AppError';

import {createElementRef} from '../../models/__fixtures__/testStore';
import {startTestOutbox} from './__fixtures__/testOutbox';
import {detachReply} from './detachReply';

const DELETED_THREAD = {id: 'cad-0', cadCommentId: 'cad-0'};

jest.useFakeTimers();

test('sends a detached reply only once its new id is stored', async () => {
  const requests = [];
  const app = await startTestOutbox(async ({id, threadId}) => {
    if (threadId) {
      throw new AppError('comment/deleted', threadId);
    }
    const storedText = [...app.storage.entries.values()].join();
    requests.push({isIdStored: storedText.includes(id)});
    return {cadCommentId: 'cad-1'};
  });
  const {id} = await app.writeComment('Yes', createElementRef('Gear drive'), {
    thread: DELETED_THREAD,
  });
  await jest.advanceTimersByTimeAsync(0);

  await app.store.dispatch(detachReply(id));

  expect(requests).toEqual([{isIdStored: true}]);
});
