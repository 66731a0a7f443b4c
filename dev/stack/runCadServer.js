import {startCadServer} from '../onshape/server.js';
import {getUrls, PORTS} from './addresses.js';
import {CAD_CLIENT} from './credentials.js';

const [host] = process.argv.slice(2);

await startCadServer({
  ...CAD_CLIENT,
  host,
  publicHost: host,
  port: PORTS.cad,
  exportPort: PORTS.cadExport,
  redirectUri: `${getUrls(host).functions}/forwardCadRedirect`,
  panelUrl: `${getUrls(host).functions}/pages/panel`,
  importDirectory: process.env.CAD_IMPORT_DIRECTORY,
});
