import {deriveId} from '../ids.js';
import {SAMPLES} from '../samples/index.js';
import {getAccount} from './accounts.js';
import {createDocument, getDocument, shareDocument} from './documents.js';

/**
 * Adds a company that owns a copy of each sample in `samples`, or a team with
 * which `documentIds` are shared. The accounts of `accountIds` are its members.
 */
export function createOrganization(
  state,
  {kind, name, accountIds, samples = [], documentIds = []},
) {
  const id = deriveId(kind, name, accountIds);
  const members = accountIds.map(accountId => getAccount(state, accountId));
  const owner = {id, name, isCompany: true};
  const documents = [
    ...samples.map(key =>
      createDocument(state, {
        owner,
        key: `${name}/${key}`,
        design: {...SAMPLES[key], name: `${SAMPLES[key].name} (${name})`},
      }),
    ),
    ...documentIds.map(documentId => getDocument(state, documentId)),
  ];
  for (const document of documents) {
    members
      .filter(member => member !== document.owner)
      .forEach(member => shareDocument(document, member));
  }
  state.organizations.set(id, {id, kind, name, members, documents});
  return {id};
}
