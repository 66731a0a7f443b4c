import {createSlice, current, isAnyOf} from '@reduxjs/toolkit';
import {intersection, mapKeys, union, without} from 'es-toolkit';

import {compressLayout, decompressLayout} from '../../engine/layouts';
import {
  cadDataPurged,
  documentAccessLost,
  modelAdded,
  modelLoaded,
  modelRemoved,
  replacePartIds,
  spacesDiscarded,
} from '../models';
import {viewSchema} from './viewSchema';

const initialState = {viewsById: {}};

function removeDocumentViews({viewsById}, {payload: documentId}) {
  for (const {id, models} of Object.values(viewsById)) {
    if (models.some(({elementRef}) => elementRef.documentId === documentId)) {
      delete viewsById[id];
    }
  }
}

function removeSpaceViews({viewsById}, {payload: {deletedIds, retainedIds}}) {
  for (const view of Object.values(viewsById)) {
    if (intersection(view.spaceIds, deletedIds).length === 0) {
      continue;
    }
    view.spaceIds = without(view.spaceIds, ...deletedIds);
    if (intersection(view.spaceIds, retainedIds).length === 0) {
      delete viewsById[view.id];
    }
  }
}

function renameParts({viewsById}, {payload: {modelId, newPartIds}}) {
  if (Object.keys(newPartIds).length === 0) {
    return;
  }
  const models = Object.values(viewsById).flatMap(view => view.models);
  for (const model of models.filter(({id}) => id === modelId)) {
    const {viewState, partNames} = current(model);
    model.viewState = replacePartIds(viewState, newPartIds);
    model.partNames = mapKeys(partNames, (_name, id) => newPartIds[id] ?? id);
  }
}

// Adding or removing a model opens another space, where the list must continue.
function extendToNextSpace({viewsById}, {payload: {previousSpaceId, space}}) {
  const modelIds = space.models.map(({id}) => id);
  for (const view of Object.values(viewsById)) {
    if (
      view.spaceIds.includes(previousSpaceId) &&
      view.models.some(({id}) => modelIds.includes(id))
    ) {
      view.spaceIds = union(view.spaceIds, [space.id]);
    }
  }
}

const viewsSlice = createSlice({
  name: 'views',
  initialState,
  reducers: {
    viewAdded({viewsById}, {payload: view}) {
      const numbers = Object.values(viewsById).map(
        other => other.sequenceNumber,
      );
      viewsById[view.id] = {
        ...view,
        sequenceNumber: Math.max(0, ...numbers) + 1,
      };
    },
    viewRenamed({viewsById}, {payload: {id, name}}) {
      if (viewsById[id]) {
        viewsById[id].name = name;
      }
    },
    viewsSwapped({viewsById}, {payload: ids}) {
      const [first, second] = ids.map(id => viewsById[id]);
      const {sequenceNumber} = first;
      first.sequenceNumber = second.sequenceNumber;
      second.sequenceNumber = sequenceNumber;
    },
    viewDeleted({viewsById}, {payload: id}) {
      delete viewsById[id];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cadDataPurged, () => initialState)
      .addCase(documentAccessLost, removeDocumentViews)
      .addCase(spacesDiscarded, removeSpaceViews)
      .addCase(modelLoaded, renameParts)
      .addMatcher(isAnyOf(modelAdded, modelRemoved), extendToNextSpace),
});

export const viewsReducer = viewsSlice.reducer;

export const viewsCollections = [
  {
    field: 'viewsById',
    schema: viewSchema,
    encodeRecord: compressLayout,
    decodeRecord: decompressLayout,
  },
];

export const {viewAdded, viewDeleted, viewRenamed, viewsSwapped} =
  viewsSlice.actions;
