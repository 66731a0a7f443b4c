import {getUrls, LOOPBACK_HOST as host} from './addresses.js';
import {
  PREVIEW_REDIRECT_URL,
  printAddresses,
  startBackend,
} from './startBackend.js';
import {startExpo} from './startExpo.js';

await startBackend({host, appRedirectUrl: PREVIEW_REDIRECT_URL});
startExpo({projectDirectory: 'dev', targetFlag: '--web', host});
printAddresses({host, appAddress: getUrls(host).preview});
