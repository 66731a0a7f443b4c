import {constants} from 'node:zlib';

/** The cores of one cadProxy instance. Each runs one thread of mesh work. */
export const CAD_PROXY_CPU_COUNT = 2;

// iOS asks for brotli, whose default quality of 4 is worse than gzip on geometry.
export const BROTLI_OPTIONS = {params: {[constants.BROTLI_PARAM_QUALITY]: 5}};
