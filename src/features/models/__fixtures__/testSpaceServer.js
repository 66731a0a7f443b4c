import {omit} from 'es-toolkit/object';

import {createCadId, createObservableValue} from './testStore';

const CAD_NAMES = ['Gear', 'Shaft', 'Bench', 'Bracket'];

/** Serves the names of each `createElementRef` that uses only `CAD_NAMES`. */
async function callOperation(operation, {documentId}) {
  const responsesByOperation = {
    getDocument: {
      documentId,
      workspaceId: createCadId('Main'),
      name: CAD_NAMES.find(name => createCadId(name) === documentId),
    },
    listElements: {
      elements: CAD_NAMES.map(name => ({elementId: createCadId(name), name})),
    },
    listVersions: {
      workspaces: [],
      versions: [{id: createCadId('V1'), name: 'V1'}],
    },
  };
  return responsesByOperation[operation];
}

/** One user's `spaces` collection in memory. A document's id is its set key. */
export function createSpaceServer() {
  const documentsById = new Map();
  const listeners = new Set();
  let writeCount = 0;

  function writeDocument(documentId, document) {
    documentsById.set(documentId, document);
    writeCount += 1;
    listeners.forEach(listener => listener());
  }

  function watchSpaces(online, onDocuments) {
    const deliveredDocuments = new Set();
    function deliverChanges() {
      const documents = [...documentsById.values()].filter(
        document => online.getValue() && !deliveredDocuments.has(document),
      );
      documents.forEach(document => deliveredDocuments.add(document));
      onDocuments(documents);
    }
    listeners.add(deliverChanges);
    const unsubscribe = online.subscribe(deliverChanges);
    deliverChanges();
    return () => {
      listeners.delete(deliverChanges);
      unsubscribe();
    };
  }

  async function updateSpace(setKey, getNextSpace) {
    const space = getNextSpace(documentsById.get(setKey) ?? null);
    const document = {
      schemaVersion: 2,
      updatedAt: writeCount,
      ...omit(space, ['unsentEdits', 'isAwaitingNames']),
    };
    writeDocument(setKey, document);
    return document;
  }

  /** Returns the `services` that the sync needs, and the switches `online` and `link`. */
  function connectPhone() {
    const online = createObservableValue(true);
    const link = createObservableValue({status: 'linked'});
    const services = {
      cad: {getLink: link.getValue, subscribe: link.subscribe, callOperation},
      network: {isOnline: online.getValue, subscribe: online.subscribe},
      spaceRepository: {
        updateSpace,
        deleteDocument: async documentId => documentsById.delete(documentId),
        watchSpaces: onDocuments => watchSpaces(online, onDocuments),
      },
    };
    return {services, online, link};
  }

  return {
    connectPhone,
    writeDocument,
    getWriteCount: () => writeCount,
    listDocuments: () => [...documentsById.values()],
  };
}
