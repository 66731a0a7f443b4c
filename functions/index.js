export * from './cad/index.js';
