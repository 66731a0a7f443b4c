// Playwright's web server. Its setup project brings the export up to date.
import {serveExport} from './serveExport.js';
import {ensureBackend} from './startBackend.js';

await ensureBackend();
await serveExport();
