// First, because a function reads the global options when it is defined.
import './globalOptions.js';

export * from './account/index.js';
export * from './cad/index.js';
export * from './pages/index.js';
export * from './sessions/index.js';
