import {deriveId} from '../ids.js';
import {hardwareLibrary} from '../samples/hardwareLibrary.js';
import {SAMPLES} from '../samples/index.js';
import {createAccount} from './accounts.js';
import {createDocument, shareDocument} from './documents.js';
import {createOrganization} from './organizations.js';

/** Returns the stand-in's in-memory state with its four seeded accounts. */
export function createState() {
  const state = {
    accounts: new Map(),
    documents: new Map(),
    organizations: new Map(),
    authorizationCodes: new Map(),
    grants: new Set(),
    webhooks: new Map(),
    exportTickets: new Map(),
    // Maps a design that other designs link to, to the document that holds it.
    linkedDocuments: new Map(),
  };

  state.linkedDocuments.set(
    hardwareLibrary,
    createDocument(state, {
      owner: {id: 'vendor', name: 'Hardware vendor'},
      key: 'hardwareLibrary',
      design: hardwareLibrary,
    }),
  );

  const designer = createAccount(state, {
    id: 'designer',
    name: 'Designer',
    samples: Object.keys(SAMPLES),
  });
  const collaborator = createAccount(state, {
    id: 'collaborator',
    name: 'Collaborator',
  });
  createAccount(state, {
    id: 'outsider',
    name: 'Outsider',
    samples: ['wallBracket'],
  });
  createAccount(state, {id: 'empty', name: 'Empty'});

  for (const document of state.documents.values()) {
    if (document.owner === designer) {
      shareDocument(document, collaborator);
    }
  }
  const accountIds = [designer.id, collaborator.id];
  createOrganization(state, {
    kind: 'company',
    name: 'Acme',
    accountIds,
    samples: ['conveyor'],
  });
  createOrganization(state, {
    kind: 'team',
    name: 'Drivetrain',
    accountIds,
    documentIds: [deriveId(designer.id, 'gearDrive')],
  });
  return state;
}
