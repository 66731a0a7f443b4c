import {createTarget} from '../../../dev/onshape/model/elements.js';
import {listPlacedParts} from '../../../dev/onshape/model/listPlacedParts.js';
import {loadFaces} from '../../../dev/onshape/model/loadFaces.js';
import {createState} from '../../../dev/onshape/state/createState.js';
import {buildModel} from './buildModel.js';

const state = createState();

/** Resolves with `{model, partNames}` for an element of one of the stand-in's samples. */
export async function loadSample(sampleKey, elementName) {
  const {currentMicroversion, design} = [...state.documents.values()].find(
    ({key}) => key === sampleKey,
  );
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
