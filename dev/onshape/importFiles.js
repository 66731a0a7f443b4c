import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {readDesign} from './gltf/readDesign.js';
import {HttpError} from './HttpError.js';
import {
  importRecording,
  isAssemblyDefinition,
} from './recordings/importRecording.js';
import {createDocument} from './state/documents.js';

const GLTF_PATTERN = /\.gl(b|tf)$/i;
const JSON_PATTERN = /\.json$/i;

async function readJsonFile(filePath) {
  try {
    return JSON.parse(await readFile(filePath, 'utf8'));
  } catch (error) {
    throw new HttpError(400, `Cannot import ${filePath}: ${error.message}`);
  }
}

async function isModelFile(filePath) {
  return JSON_PATTERN.test(filePath)
    ? isAssemblyDefinition(await readJsonFile(filePath))
    : GLTF_PATTERN.test(filePath);
}

/** Adds a glTF, a GLB or a recorded assembly definition as a document of `owner`. */
export async function importFile(state, owner, filePath) {
  const name = path.basename(filePath);
  if (JSON_PATTERN.test(name)) {
    const definition = await readJsonFile(filePath);
    return importRecording(state, {owner, name, definition});
  }
  const design = await readDesign(filePath);
  return createDocument(state, {owner, key: name, design});
}

/** Imports each model in `directory` for the designer, and ignores other files. */
export async function importDirectoryFiles(commands, directory) {
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    try {
      if (await isModelFile(filePath)) {
        const {documentId} = await commands.importFile('designer', filePath);
        commands.shareDocument(documentId, 'collaborator');
      }
    } catch (error) {
      console.error(`Skipped ${fileName}. ${error.message}`);
    }
  }
}
