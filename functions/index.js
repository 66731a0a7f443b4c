export * from './account/index.js';
export * from './cad/index.js';
export * from './sessions/index.js';
