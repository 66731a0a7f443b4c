import {networkInterfaces} from 'node:os';

import {getUrls} from './addresses.js';
import {printAddresses, startBackend} from './startBackend.js';
import {startExpo} from './startExpo.js';

function findLocalNetworkAddress() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(({family, internal}) => family === 'IPv4' && !internal)?.address;
  if (!address) {
    throw new Error('No local network address was found. Set DRYFIT_HOST.');
  }
  return address;
}

const host = process.env.DRYFIT_HOST ?? findLocalNetworkAddress();

await startBackend({host, appRedirectUrl: 'dryfit://cad-link'});
startExpo({projectDirectory: 'dev/device', targetFlag: '--dev-client', host});
printAddresses({
  host,
  appAddress: `${getUrls(host).preview}  (enter this in the development build)`,
});
