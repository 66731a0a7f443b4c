import {formatUser} from './formats.js';

export function getSessionInfo({account, settings}) {
  return {
    ...formatUser(account),
    email: `${account.id}@example.com`,
    clientId: settings.clientId,
    company: account.isEnterprise
      ? {
          id: 'acme',
          name: 'Acme',
          domainPrefix: 'acme',
          enterpriseBaseUrl: settings.exportUrl,
        }
      : null,
  };
}
