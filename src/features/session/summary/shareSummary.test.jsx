import {QueryClient} from '@tanstack/react-query';

import {createViewsStore} from '../../views/__fixtures__/testViews';
import {shareSummary} from './shareSummary';

const THREAD = {
  id: 'cad-1',
  cadCommentId: 'cad-1',
  authorName: 'Ada',
  text: 'Wider?',
  replyCount: 1,
  replyEntries: [],
  resolution: {resolverName: 'Ben'},
};
const REPLY = {
  id: 'cad-2',
  authorName: 'Ben',
  text: 'Yes, 22 H7.',
  createdAt: 0,
};

/** Resolves to the text of the PDF for a session that opened and resolved THREAD. */
async function printSummary(callOperation, status = 'complete') {
  const {store, services} = createViewsStore({
    cad: {callOperation},
    queryClient: new QueryClient(),
  });
  await store.dispatch(
    shareSummary({
      status,
      startedAt: 0,
      endedAt: 60_000,
      attendees: [],
      documentNames: ['Gear drive'],
      opened: [THREAD],
      resolved: [THREAD],
    }),
  );
  const [html] = services.printing.savePdf.mock.lastCall;
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

test('lists a resolved thread’s replies only under Comments resolved', async () => {
  const text = await printSummary(async () => ({comments: [REPLY]}));

  expect(
    text.split('Comments resolved').map(part => part.includes(REPLY.text)),
  ).toEqual([false, true]);
});

test('counts the replies that fail to load', async () => {
  const text = await printSummary(() =>
    Promise.reject({code: 'cad/unavailable'}),
  );

  expect(text).toContain('Wider? 1 reply not included');
});

test('makes no request offline', async () => {
  const callOperation = jest.fn();

  await printSummary(callOperation, 'offline');

  expect(callOperation).not.toHaveBeenCalled();
});

test('notes that an offline summary can be incomplete', async () => {
  expect(await printSummary(jest.fn(), 'offline')).toContain(
    'comments may be missing',
  );
});
