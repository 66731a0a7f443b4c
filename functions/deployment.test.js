import {readFile} from 'node:fs/promises';
import * as functions from './index.js';

async function readJsonFile(fileName) {
  return JSON.parse(await readFile(new URL(fileName, import.meta.url), 'utf8'));
}

test.each(Object.entries(functions))(
  '%s sets maxInstances',
  (_name, {__endpoint: endpoint}) => {
    expect(endpoint.maxInstances).toBeGreaterThan(0);
  },
);

test('a cadProxy instance admits a check during six geometry calls', () => {
  expect(functions.cadProxy.__endpoint.concurrency).toBeGreaterThan(6);
});

describe('package-lock.json', () => {
  test('locks exactly the dependencies of package.json', async () => {
    const {dependencies} = await readJsonFile('package.json');
    const {packages} = await readJsonFile('package-lock.json');
    const lockedEntries = Object.keys(packages[''].dependencies).map(name => [
      name,
      packages[`node_modules/${name}`].version,
    ]);
    expect(Object.fromEntries(lockedEntries)).toEqual(dependencies);
  });

  test('names no registry host', async () => {
    const {packages} = await readJsonFile('package-lock.json');
    expect(Object.values(packages).filter(entry => entry.resolved)).toEqual([]);
  });
});
