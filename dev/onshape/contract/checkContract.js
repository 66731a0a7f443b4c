// Validates the production requests and the stand-in's responses against
// Onshape's OpenAPI document: npm run check:cad-contract -- <OpenAPI file>
import {readFile} from 'node:fs/promises';
import {getUrls} from '../../stack/addresses.js';
import {startCadServer} from '../server.js';
import {checkExchange} from './checkExchange.js';
import {recordExchanges} from './recordExchanges.js';
import {runProductionCalls} from './runProductionCalls.js';

async function readOpenApi(filePath) {
  if (!filePath) {
    throw new Error('Usage: npm run check:cad-contract -- <OpenAPI JSON file>');
  }
  const openApi = await readFile(filePath, 'utf8')
    .then(JSON.parse)
    .catch(error => {
      throw new Error(`Cannot read ${filePath} as JSON: ${error.message}`);
    });
  if (!openApi?.paths || !openApi.components?.schemas) {
    throw new Error(`${filePath} lacks "paths" or "components.schemas".`);
  }
  return openApi;
}

/** Prints a line for each endpoint, and returns the number of violations. */
function printReport(results) {
  const endpointNames = new Set(results.map(result => result.endpointName));
  let violationCount = 0;
  for (const endpointName of [...endpointNames].sort()) {
    const violations = new Set(
      results
        .filter(result => result.endpointName === endpointName)
        .flatMap(result => result.violations),
    );
    console.log(`${violations.size > 0 ? 'FAIL' : 'ok  '} ${endpointName}`);
    violations.forEach(violation => console.log(`       ${violation}`));
    violationCount += violations.size;
  }
  console.log(
    `\n${results.length} calls to ${endpointNames.size} endpoints, ${violationCount} violations.`,
  );
  return violationCount;
}

async function checkContract(filePath) {
  const openApi = await readOpenApi(filePath);
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is unset; use the npm script.');
  }
  process.env.FUNCTIONS_URL = getUrls().functions;
  const server = await startCadServer();
  const exchanges = await recordExchanges(server.apiUrl, () =>
    runProductionCalls(server),
  ).finally(server.close);
  const results = exchanges.map(exchange => checkExchange(openApi, exchange));
  return printReport(results) === 0;
}

try {
  process.exitCode = (await checkContract(process.argv[2])) ? 0 : 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 2;
}
