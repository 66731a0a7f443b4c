// The phone's download code, as one entry point for importAppModule.
export {createDownloadServices} from '../../../src/features/models/download/__fixtures__/testDownloads.js';
export {openGeometryDownload} from '../../../src/features/models/download/GeometryDownload.js';
export {downloadManifest} from '../../../src/features/models/loading/manifestFiles.js';
