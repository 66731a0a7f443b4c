import {freeze} from '@reduxjs/toolkit';
import * as fc from 'fast-check';

import {
  INITIAL_LOAD_STATE,
  describeLoadState,
  isLoadRunning,
  needsChecks,
} from './loadState';
import {reduceLoadState} from './reduceLoadState';

const ERROR = {code: 'cad/unavailable'};
const SHOWN = {type: 'partsShown'};
const FINISHED = {type: 'loadFinished', microversionId: 'm1'};
const FAILED = {type: 'loadFailed', error: ERROR};
const REFUSED = {type: 'loadFailed', error: {code: 'model/too-large'}};
const UNCHANGED = {type: 'checkSucceeded', microversionId: 'm1'};
const EDITED = {type: 'checkSucceeded', microversionId: 'm2'};
const PARTLY_FINISHED = {...FINISHED, error: ERROR};
const CACHED = {...FINISHED, isFromCache: true};
const RETRY = {type: 'retryRequested'};

// A frozen state makes any mutation throw.
function applyEvent(state, event) {
  return reduceLoadState(freeze(state, true), {timestamp: 1000, ...event});
}

test.each([
  ['the first parts', [SHOWN], 'streaming'],
  ['a complete download', [SHOWN, FINISHED], 'current'],
  ['a failed studio', [SHOWN, PARTLY_FINISHED], 'incomplete'],
  [
    'a check after a failed studio',
    [SHOWN, PARTLY_FINISHED, UNCHANGED],
    'streaming',
  ],
  [
    'an edit after a failed studio',
    [SHOWN, PARTLY_FINISHED, EDITED],
    'updating',
  ],
  ['a cached open', [SHOWN, CACHED], 'outdated'],
  ['a check after a cached open', [SHOWN, CACHED, UNCHANGED], 'current'],
  ['an edit', [SHOWN, FINISHED, EDITED], 'reading'],
  ['a failed update', [SHOWN, FINISHED, EDITED, FAILED], 'outdated'],
  [
    'a delayed check after a failed update',
    [SHOWN, FINISHED, EDITED, FAILED, UNCHANGED],
    'updating',
  ],
  ['a check after a failed open', [FAILED, UNCHANGED], 'opening'],
  ['a check after a refused open', [REFUSED, UNCHANGED], 'failed'],
  ['an edit after a refused open', [REFUSED, UNCHANGED, EDITED], 'opening'],
  ['Retry after a refused open', [REFUSED, RETRY], 'opening'],
])('the status after %s', (_title, events, expectedStatus) => {
  expect(events.reduce(applyEvent, INITIAL_LOAD_STATE).status).toBe(
    expectedStatus,
  );
});

test('after any history, one check and one load of a new edit give ready', () => {
  const checkEvents = [
    UNCHANGED,
    EDITED,
    {type: 'checkFailed', error: ERROR},
    {type: 'disconnected'},
  ];
  const loadEvents = [SHOWN, FINISHED, PARTLY_FINISHED, FAILED];
  const otherEvents = [
    RETRY,
    {type: 'resumed'},
    {type: 'accessLost', error: {code: 'cad/no-access'}},
  ];
  const canOccur = (state, event) =>
    loadEvents.some(({type}) => type === event.type)
      ? isLoadRunning(state.status)
      : otherEvents.includes(event) || needsChecks(state);
  const recovery = [
    FAILED,
    {type: 'checkSucceeded', microversionId: 'm2'},
    FAILED,
    {type: 'checkSucceeded', microversionId: 'm3'},
    {type: 'loadFinished', microversionId: 'm3'},
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...checkEvents, ...loadEvents, ...otherEvents)),
      history => {
        const state = [...history, ...recovery].reduce(
          (previous, event) =>
            canOccur(previous, event) ? applyEvent(previous, event) : previous,
          INITIAL_LOAD_STATE,
        );
        expect(describeLoadState(state).state).toBe('ready');
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

describe('a cached manifest without mates', () => {
  const OPENED = [SHOWN, {...CACHED, areMatesMissing: true}];
  const VERSION = {type: 'opened', isVersion: true};
  const TICKED = {type: 'ticked'};
  const reduceEvents = events => events.reduce(applyEvent, INITIAL_LOAD_STATE);

  test.each([
    ['an unchanged workspace', [...OPENED, UNCHANGED]],
    ['a version', [VERSION, ...OPENED, TICKED]],
    [
      'a version whose first read failed',
      [VERSION, ...OPENED, TICKED, FAILED, TICKED],
    ],
  ])('is read again for %s', (_title, events) => {
    expect(reduceEvents(events).status).toBe('reading');
  });

  test('is read only once', () => {
    expect(
      reduceEvents([...OPENED, UNCHANGED, FINISHED, UNCHANGED]).status,
    ).toBe('current');
  });

  test('stays ready while that read fails', () => {
    const attempts = Array(4).fill([TICKED, FAILED]).flat();

    const state = reduceEvents([VERSION, ...OPENED, ...attempts, TICKED]);

    expect(state.status).toBe('current');
    expect(describeLoadState(state).state).toBe('ready');
  });
});
