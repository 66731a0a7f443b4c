// These values work only against the emulators and the stand-in CAD server.
export const CAD_CLIENT = {
  clientId: 'DRYFITDEVELOPMENTCLIENT=',
  clientSecret: 'DRYFITDEVELOPMENTSECRET====',
};

export const LINK_STATE_SECRET = 'dryfit-development-link-state-secret';

export const TEST_PASSWORD = 'dryfit-demo';

export const TEST_LOGINS = [
  {email: 'designer@example.com', displayName: 'Designer'},
  {email: 'collaborator@example.com', displayName: 'Collaborator'},
  {email: 'outsider@example.com', displayName: 'Outsider'},
  {email: 'empty@example.com', displayName: 'Newcomer'},
];
