import {onSchedule} from 'firebase-functions/scheduler';
import {createLazyHandler} from '../createLazyHandler.js';
import {defineCallable, definePublicCallable} from '../defineCallable.js';

function createHandler(name) {
  return createLazyHandler(() => import(`./${name}.js`), name);
}

export const createSession = defineCallable({}, createHandler('createSession'));
export const joinSession = defineCallable({}, createHandler('joinSession'));
export const leaveSession = defineCallable({}, createHandler('leaveSession'));
export const endSession = defineCallable({}, createHandler('endSession'));
export const getSessionEnd = defineCallable({}, createHandler('getSessionEnd'));

export const setSessionDocuments = defineCallable(
  {},
  createHandler('setSessionDocuments'),
);

export const verifySessionAccess = defineCallable(
  {},
  createHandler('verifySessionAccess'),
);

export const takeOverSession = defineCallable(
  {},
  createHandler('takeOverSession'),
);

export const endSessionByToken = definePublicCallable(
  {},
  createHandler('endSessionByToken'),
);

export const deleteExpiredSessions = onSchedule(
  'every 15 minutes',
  createHandler('deleteExpiredSessions'),
);
