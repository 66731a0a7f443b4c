import {getUrls, LOOPBACK_HOST as host} from './addresses.js';
import {printAddresses, startBackend} from './startBackend.js';
import {startExpo} from './startExpo.js';

const previewUrl = getUrls(host).preview;

await startBackend({host, appRedirectUrl: `${previewUrl}/cad-link.html`});
startExpo({projectDirectory: 'dev', targetFlag: '--web', host});
printAddresses({host, appAddress: previewUrl});
