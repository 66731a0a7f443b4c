import {build} from 'esbuild';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../../', import.meta.url));

/** Bundles a module of the app, whose extensionless imports Node cannot load. */
export async function importAppModule(modulePath) {
  const {name} = path.parse(modulePath);
  const outfile = path.join(ROOT_DIRECTORY, '.cache', `${name}.mjs`);
  await build({
    entryPoints: [path.join(ROOT_DIRECTORY, modulePath)],
    bundle: true,
    external: ['node:*'],
    format: 'esm',
    outfile,
  });
  return import(outfile);
}
