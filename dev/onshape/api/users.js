import {formatUser} from './formats.js';

export function getSessionInfo({account, settings}) {
  return {
    ...formatUser(account),
    email: `${account.id}@example.com`,
    clientId: settings.clientId,
    company: null,
  };
}
