import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

// The kernel and the server are native ES modules, and the app's source needs a
// bundler. Each Jest worker writes its own bundle.
const bundlePath = fileURLToPath(
  new URL(`.cache/engine${process.env.JEST_WORKER_ID}.js`, import.meta.url),
);
await build({
  entryPoints: [fileURLToPath(new URL('engineEntry.js', import.meta.url))],
  outfile: bundlePath,
  bundle: true,
  format: 'esm',
  external: ['node:*', 'three', 'three-mesh-bvh'],
});

/** The exports of engineEntry.js. */
export const engine = await import(bundlePath);
