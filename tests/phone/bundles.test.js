import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {runExpo} from './runExpo.js';

const EXPORT_TIMEOUT_MS = 1_500_000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

let outputDirectory;

function readOutputFile(filePath) {
  return readFile(path.join(outputDirectory, filePath));
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'dryfit-export-'));
  await runExpo([
    'export',
    '--platform=android',
    '--platform=ios',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, {recursive: true}));

describe.each(['android', 'ios'])('the %s bundle', platform => {
  let bytecode;
  let sourcePaths;

  beforeAll(async () => {
    const {fileMetadata} = JSON.parse(await readOutputFile('metadata.json'));
    const bundlePath = fileMetadata[platform].bundle;
    bytecode = await readOutputFile(bundlePath);
    sourcePaths = JSON.parse(await readOutputFile(`${bundlePath}.map`)).sources;
  });

  test('is Hermes bytecode', () => {
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('holds project code only from the production directories', () => {
    const topLevelNames = sourcePaths
      .filter(
        source => source.startsWith('/') && !source.includes('node_modules'),
      )
      .map(source => source.match(/^\/(functions\/)?[^/]+/)[0]);
    expect(new Set(topLevelNames)).toEqual(
      new Set(['/index.js', '/App.jsx', '/src', '/functions/shared']),
    );
  });

  test('holds one copy of three', () => {
    const copies = sourcePaths.filter(source =>
      source.endsWith('three.core.js'),
    );
    expect(copies).toHaveLength(1);
  });

  test("holds fflate's browser build, which needs no Node module", () => {
    expect(
      sourcePaths.filter(source => source.includes('node_modules/fflate/')),
    ).toEqual([expect.stringMatching(/\/browser\.c?js$/)]);
  });

  test('holds no library that needs WebAssembly', () => {
    const pattern = /meshoptimizer|draco3d|opencascade/;
    expect(sourcePaths.filter(source => pattern.test(source))).toEqual([]);
  });
});
