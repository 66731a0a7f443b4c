// Usage: npm run check:mates -- FILE...
// Each file is an assembly definition that was read with includeMateFeatures=true.
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {parseArgs} from 'node:util';
import {build} from 'esbuild';
import {runInWorkDirectory} from '../../bench/runInWorkDirectory.js';

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

/** The app's source needs a bundler to run on Node. */
function importCheck() {
  return runInWorkDirectory(async directory => {
    const outfile = path.join(directory, 'checkDefinition.mjs');
    const entryUrl = new URL('checkDefinition.js', import.meta.url);
    await build({
      entryPoints: [fileURLToPath(entryUrl)],
      outfile,
      bundle: true,
      format: 'esm',
      platform: 'node',
    });
    return import(pathToFileURL(outfile));
  });
}

function readMateValues(definitionPath) {
  const stem = definitionPath.replace(/(-definition)?\.json$/, '');
  const filePath = `${stem}-matevalues.json`;
  return existsSync(filePath) ? readJson(filePath) : null;
}

function formatResult(result) {
  const {violations} = result;
  return [
    `${result.freedomCount} degrees of freedom`,
    `${result.mateCount} mates`,
    `${result.heldCount} held rigid`,
    `${result.comparedValueCount} rest values compared`,
    `${result.movingDragCount} of ${result.dragCount} drags moved`,
    `largest error ${result.errorMillimeters.toFixed(4)} mm and ${result.errorDegrees.toFixed(4)}°`,
    violations.length === 0
      ? 'ok'
      : `FAILED with ${violations.length} violations, first: ${violations[0]}`,
  ].join(', ');
}

const {positionals: filePaths} = parseArgs({allowPositionals: true});
if (filePaths.length === 0) {
  console.error('Usage: npm run check:mates -- FILE...');
  process.exit(2);
}
const {checkDefinition} = await importCheck();
for (const argument of filePaths) {
  // npm runs a script in the project's root.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  const fileName = path.basename(filePath);
  try {
    const result = checkDefinition(readJson(filePath), {
      mateValuesBody: readMateValues(filePath),
    });
    console.log(`${fileName}: ${formatResult(result)}`);
    process.exitCode ||= result.violations.length > 0 ? 1 : 0;
  } catch (error) {
    console.log(`${fileName}: FAILED, ${error.message.replace(/\s+/g, ' ')}`);
    process.exitCode = 1;
  }
}
