// Usage: npm run check:mates -- FILE...
// Each file is an assembly definition that was read with includeMateFeatures=true.
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {parseArgs} from 'node:util';
import {attempt} from 'es-toolkit';
import {build} from 'esbuild';
import {runInWorkDirectory} from '../../bench/runInWorkDirectory.js';

/** Reads a JSON response that must have `fieldName`. */
function readResponse(filePath, fieldName) {
  const text = readFileSync(filePath, 'utf8');
  const [error, body] = attempt(() => JSON.parse(text));
  if (!body?.[fieldName]) {
    const reason = error
      ? `is not JSON: ${error.message}`
      : `has no "${fieldName}"`;
    throw new Error(`${path.basename(filePath)} ${reason}`);
  }
  return body;
}

const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** The app's source needs a bundler to run on Node. */
function importChecks() {
  return runInWorkDirectory(async directory => {
    const outfile = path.join(directory, 'checks.mjs');
    const entryUrl = new URL('index.js', import.meta.url);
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

/** Reads "arm-`suffix`.json" beside "arm-definition.json", or returns null. */
function readSibling(definitionPath, suffix, fieldName) {
  const stem = definitionPath.replace(/(-definition)?\.json$/, '');
  const filePath = `${stem}-${suffix}.json`;
  return existsSync(filePath) ? readResponse(filePath, fieldName) : null;
}

function formatError({errorMillimeters, errorDegrees}) {
  return `${errorMillimeters.toFixed(4)} mm and ${errorDegrees.toFixed(4)}°`;
}

/** Returns the `findings` and the `violations` of one file, as texts. */
function checkFile(filePath, {checkDefinition, replayMove}) {
  const definition = readResponse(filePath, 'rootAssembly');
  const result = checkDefinition(definition, {
    mateValuesBody: readSibling(filePath, 'matevalues', 'mateValues'),
  });
  const {violations} = result;
  const findings = [
    `${formatCount(result.freedomCount, 'degree')} of freedom`,
    formatCount(result.mateCount, 'mate'),
    `${result.heldCount} held rigid`,
    `${result.offsetCount} fastened with an offset`,
    `${formatCount(result.comparedValueCount, 'rest value')} compared`,
    `${result.movingDragCount} of ${result.dragCount} drags moved`,
    `largest error ${formatError(result)}`,
  ];
  const movedFiles = [
    readSibling(filePath, 'moved-definition', 'rootAssembly'),
    readSibling(filePath, 'moved-matevalues', 'mateValues'),
  ];
  if (movedFiles.every(Boolean)) {
    const move = replayMove(definition, ...movedFiles);
    (move.isAccepted ? findings : violations).push(
      `${move.jointName} at ${move.value.toFixed(3)} differs from Onshape's move by ${formatError(move)}`,
    );
  }
  return {findings, violations};
}

const {positionals: filePaths} = parseArgs({allowPositionals: true});
if (filePaths.length === 0) {
  console.error('Usage: npm run check:mates -- FILE...');
  process.exit(2);
}
const checks = await importChecks();
for (const argument of filePaths) {
  // npm runs a script in the project's root.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  const fileName = path.basename(filePath);
  try {
    const {findings, violations} = checkFile(filePath, checks);
    const verdict =
      violations.length === 0
        ? 'ok'
        : `FAILED with ${formatCount(violations.length, 'violation')}, first: ${violations[0]}`;
    console.log(`${fileName}: ${[...findings, verdict].join(', ')}`);
    process.exitCode ||= violations.length > 0 ? 1 : 0;
  } catch (error) {
    console.log(`${fileName}: FAILED, ${error.message.replace(/\s+/g, ' ')}`);
    process.exitCode = 1;
  }
}
