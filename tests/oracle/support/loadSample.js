import {getAssemblyDefinition} from '../../../dev/onshape/api/assemblies.js';
import {removeInstanceCounter} from '../../../dev/onshape/ids.js';
import {
  createMainTarget,
  createTarget,
} from '../../../dev/onshape/model/elements.js';
import {expandAssembly} from '../../../dev/onshape/model/expandAssembly.js';
import {listPlacedParts} from '../../../dev/onshape/model/listPlacedParts.js';
import {loadFaces} from '../../../dev/onshape/model/loadFaces.js';
import {createState} from '../../../dev/onshape/state/createState.js';
import {buildModel} from './buildModel.js';

const state = createState();

function findSample(sampleKey) {
  return [...state.documents.values()].find(({key}) => key === sampleKey);
}

/**
 * Resolves with the `target` of a sample's main assembly, and its `parts` as
 * buildModel takes them, each with its instance `path` and `namePath`.
 */
export async function loadSampleAssembly(sampleKey) {
  const target = createMainTarget(findSample(sampleKey));
  const namePath = [];
  const parts = [];
  for (const {instance, path, transform} of expandAssembly(state, target)
    .occurrences) {
    namePath[path.length - 1] = removeInstanceCounter(instance.name);
    if (instance.part) {
      const {faces} = await instance.part.shape.loadMesh();
      parts.push({
        faces,
        partToModelMatrix: transform,
        path,
        namePath: namePath.slice(0, path.length),
      });
    }
  }
  return {target, parts};
}

/** The stand-in's definition of the assembly `target`, with its mates. */
export function getSampleDefinition({document, elementId}) {
  return getAssemblyDefinition({
    state,
    account: document.owner,
    params: {
      did: document.id,
      wvm: 'w',
      wvmid: document.workspaceId,
      eid: elementId,
    },
    query: {includeMateFeatures: 'true'},
  });
}

/** Resolves with `{model, partNames}` for an element of one of the stand-in's samples. */
export async function loadSample(sampleKey, elementName) {
  const {currentMicroversion, design} = findSample(sampleKey);
  const placedParts = listPlacedParts(
    state,
    createTarget({
      microversion: currentMicroversion,
      element: design.elements.find(({name}) => name === elementName),
    }),
  );
  const parts = await Promise.all(
    placedParts.map(async ({part, transform}) => ({
      faces: await loadFaces(part),
      partToModelMatrix: transform,
    })),
  );
  return {
    model: await buildModel(parts),
    partNames: placedParts.map(({part}) => part.name),
  };
}
