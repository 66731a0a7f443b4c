import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import * as toolkit from 'es-toolkit';
import {EventEmitter} from 'eventemitter3';
import pLimit from 'p-limit';
import {
  compressLayout,
  decompressJson,
} from '../../src/engine/layouts/index.js';

// Metro evaluates every module of a package. The copy makes esbuild keep them too.
const {AbortError, chunk, delay, keyBy, TimeoutError, union, withTimeout} = {
  ...toolkit,
};

async function runLockedTasks() {
  const enqueueTask = pLimit(1);
  const finishedNames = [];
  await Promise.all([
    enqueueTask(() => delay(20).then(() => finishedNames.push('slow'))),
    enqueueTask(() => Promise.reject(new Error('Task failed'))).catch(() => {}),
    enqueueTask(() => finishedNames.push('fast')),
  ]);
  return finishedNames;
}

function emitEvents() {
  const events = new EventEmitter();
  const values = [];
  const recordValue = value => values.push(value);
  events.on('change', recordValue);
  events.emit('change', 'subscribed');
  events.off('change', recordValue);
  events.emit('change', 'unsubscribed');
  return values;
}

function abortDelay() {
  const controller = new AbortController();
  const pendingDelay = delay(1000, {signal: controller.signal});
  controller.abort();
  return pendingDelay.catch(error => error instanceof AbortError);
}

async function cancelListener() {
  const {middleware, startListening} = createListenerMiddleware();
  const store = configureStore({
    reducer: () => null,
    middleware: () => [middleware],
  });
  const steps = [];
  const stopListening = startListening({
    type: 'started',
    async effect(_action, {fork}) {
      steps.push((await fork(() => 'forked').result).value);
      await fork(async forkApi => {
        await forkApi.delay(1000).catch(error => steps.push(error.name));
      }).result;
      steps.push('finished');
    },
  });
  store.dispatch({type: 'started'});
  await delay(10);
  stopListening({cancelActive: true});
  await delay(10);
  return steps;
}

function compressList(hiddenPartIds) {
  const viewState = {hiddenPartIds, cadHiddenPartIds: []};
  const {models} = compressLayout({models: [{viewState}]});
  return models[0].viewState.hiddenPartIds;
}

export async function runEntry({partIds, deflatedPartIds}) {
  return {
    deflatedPartIds: compressList(partIds),
    inflatedPartIds: decompressJson(deflatedPartIds),
    listenerSteps: await cancelListener(),
    finishedNames: await runLockedTasks(),
    emittedValues: emitEvents(),
    timelyValue: await withTimeout(() => delay(10).then(() => 'timely'), 20),
    isTimeoutError: await withTimeout(() => delay(20), 10).catch(
      error => error instanceof TimeoutError,
    ),
    isAbortError: await abortDelay(),
    arrayResults: [
      chunk([1, 2, 3], 2),
      keyBy(['ab'], text => text[0]),
      union([1, 2], [2, 3]),
    ],
  };
}
