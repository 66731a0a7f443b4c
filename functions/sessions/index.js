import {onSchedule} from 'firebase-functions/scheduler';
import {createLazyHandler} from '../createLazyHandler.js';
import {defineCallable} from '../defineCallable.js';

function createHandler(name) {
  return createLazyHandler(() => import(`./${name}.js`), name);
}

export const createSession = defineCallable({}, createHandler('createSession'));
export const joinSession = defineCallable({}, createHandler('joinSession'));
export const leaveSession = defineCallable({}, createHandler('leaveSession'));
export const endSession = defineCallable({}, createHandler('endSession'));

export const setSessionDocuments = defineCallable(
  {},
  createHandler('setSessionDocuments'),
);

export const deleteExpiredSessions = onSchedule(
  'every 15 minutes',
  createHandler('deleteExpiredSessions'),
);
