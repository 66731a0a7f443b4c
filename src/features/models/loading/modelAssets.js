import {createPartTree} from 'dryfit-functions/shared/manifestFormat';
import {difference, isEqual} from 'es-toolkit';

import {
  createBatchedModel,
  processEach,
  runInSlices,
} from '../../../engine/model';
import {listAutomaticDecalStudios} from '../download/decalPolicy';
import {listManifestNotes} from './listManifestNotes';

const PARTS_PER_STEP = 2000;
const NO_DECAL_RESULT = {
  decals: [],
  missingDecals: [],
  uncheckedStudioIndices: [],
  downloadError: null,
};

function createNote({manifest, partTree}, kind, geometryIndex, count) {
  const partIndex = manifest.geometryIndices.indexOf(geometryIndex);
  const partId = partTree.getPartId(partIndex);
  return {kind, partId, partName: partTree.getNode(partId).name, count};
}

/** Returns a Map of geometry index to the number of `decals` on it. */
function countDecals(decals) {
  const counts = new Map();
  for (const {geometryIndex, count = 1} of decals) {
    counts.set(geometryIndex, (counts.get(geometryIndex) ?? 0) + count);
  }
  return counts;
}

function* listNotes(content, {emptyIndices, missingDecals, downloadError}) {
  const {manifest, partTree} = content;
  const partNotes = [
    ...emptyIndices.map(index => ['failedPart', index, 1]),
    ...Array.from(countDecals(missingDecals), entry => [
      'missingDecal',
      ...entry,
    ]),
  ];
  if (partNotes.length > 0) {
    yield* partTree.prepareIds();
  }
  const notes = [];
  for (const partNote of partNotes) {
    notes.push(createNote(content, ...partNote));
    yield;
  }
  if (downloadError) {
    const partName = manifest.name;
    notes.push({kind: 'pendingDecals', partId: null, partName, count: 0});
  }
  return [...notes, ...listManifestNotes(manifest)];
}

/** A part that was exported empty is a note, and does not count as missing. */
function* listMissingParts(content, {geometries, emptyIndices}) {
  const {geometryIndices} = content.manifest;
  const emptyIndexSet = new Set(emptyIndices);
  const missingPartIndices = [];
  const failedPartIndices = [];
  const partCount = geometries.includes(null) ? geometryIndices.length : 0;
  yield* processEach(partCount, PARTS_PER_STEP, partIndex => {
    const index = geometryIndices[partIndex];
    if (geometries[index] || emptyIndexSet.has(index)) {
      return;
    }
    missingPartIndices.push(partIndex);
    if (content.failedIndices.has(index)) {
      failedPartIndices.push(partIndex);
    }
  });
  return {missingPartIndices, failedPartIndices};
}

/** Resolves to `decals`, each with a `texture`, which is null if undecodable. */
async function addTextures({files, graphics}, decals, texturedDecals) {
  const texturesByPath = new Map(
    texturedDecals.map(({imagePath, texture}) => [imagePath, texture]),
  );
  for (const {imagePath} of decals) {
    if (!texturesByPath.has(imagePath)) {
      const uri = await files.getUri(imagePath);
      texturesByPath.set(
        imagePath,
        await graphics.loadTexture(uri).catch(() => null),
      );
    }
  }
  return decals.map(decal => ({
    ...decal,
    texture: texturesByPath.get(decal.imagePath),
  }));
}

/** Repeats each decal on the full-detail copy of its geometry, if there is one. */
function addCopiedDecals(decals, {copyIndices}) {
  return decals.flatMap(decal =>
    copyIndices.has(decal.geometryIndex)
      ? [decal, {...decal, geometryIndex: copyIndices.get(decal.geometryIndex)}]
      : decal,
  );
}

function hasSameItems(first, second) {
  return (
    first === second ||
    (first.length === second.length &&
      first.every((item, index) => item === second[index]))
  );
}

function drawsSelection({partTable}, {geometries, geometryIndices}) {
  return (
    hasSameItems(partTable.geometries, geometries) &&
    hasSameItems(partTable.geometryIndices, geometryIndices)
  );
}

async function buildModel(content, {geometries, geometryIndices}, signal) {
  const {manifest, partTree, download} = content;
  return createBatchedModel(
    {
      geometries,
      geometryIndices,
      partToModelMatrices: manifest.partToModelMatrices,
      cadHiddenPartIndices: partTree.getCadHiddenPartIndices(),
    },
    {batchPackage: await download.batchFile.readPackage(geometries), signal},
  );
}

// The lists of one ModelContent only grow or only shrink, so lengths identify them.
function isSameBuild(first, second) {
  return (
    first.batchedModel === second.batchedModel &&
    isEqual(first.notes, second.notes) &&
    [
      'decals',
      'missingPartIndices',
      'failedPartIndices',
      'uncheckedStudioIndices',
    ].every(field => first[field].length === second[field].length)
  );
}

/**
 * Resolves to the ModelAssets for what `content` holds now, or to null if that is
 * no geometry. `shownAssets`, an earlier build of `content`, is reused as far as
 * it is unchanged. The parts `detailPartIds` get their finest level.
 */
export async function buildAssets(
  content,
  {services, shownAssets = null, detailPartIds = [], signal},
) {
  const {manifest, partTree, download} = content;
  const decalResult = content.decalResult ?? NO_DECAL_RESULT;
  if (detailPartIds.length > 0) {
    await runInSlices(partTree.prepareIds(), signal);
  }
  const selection = await download.selectGeometries({
    detailPartIndices: partTree.collectPartIndices(detailPartIds),
    signal,
  });
  if (!selection.geometries.some(Boolean)) {
    return null;
  }
  const missingParts = await runInSlices(
    listMissingParts(content, selection),
    signal,
  );
  const isReused =
    shownAssets !== null && drawsSelection(shownAssets.batchedModel, selection);
  const batchedModel = isReused
    ? shownAssets.batchedModel
    : await buildModel(content, selection, signal);

  // From here on `signal` is ignored, so that the caller can dispose of the result.
  const decals = await addTextures(
    services,
    decalResult.decals,
    isReused ? shownAssets.decals : [],
  );
  const notes = await runInSlices(
    listNotes(content, {
      emptyIndices: selection.emptyIndices,
      missingDecals: [
        ...decalResult.missingDecals,
        ...decals.filter(decal => !decal.texture),
      ],
      downloadError: decalResult.downloadError,
    }),
  );
  const decalCounts = countDecals([...decals, ...decalResult.missingDecals]);
  const assets = {
    content,
    manifest,
    partTree:
      decalCounts.size > 0 ? createPartTree(manifest, decalCounts) : partTree,
    batchedModel,
    isDetailReduced: selection.isDetailReduced,
    decals: addCopiedDecals(
      decals.filter(decal => decal.texture),
      selection,
    ),
    notes,
    ...missingParts,
    uncheckedStudioIndices: difference(
      decalResult.uncheckedStudioIndices,
      listAutomaticDecalStudios(manifest),
    ),
  };
  return isReused && isSameBuild(shownAssets, assets) ? shownAssets : assets;
}
