import {createCadControl, createElementRef} from '../controlClient.js';

/** Creates an account that owns `samples`, with helpers for raw API requests. */
export async function createTestClient(server, samples = ['gearDrive']) {
  const control = createCadControl(server.url);
  const account = await control.createAccount({samples});
  const tokens = await control.issueTokens(account.id);
  const document = account.documents[samples[0]];

  function sendRequest(pathOrUrl, json) {
    const url = pathOrUrl.startsWith('/')
      ? server.apiUrl + pathOrUrl
      : pathOrUrl;
    return fetch(url, {
      method: json ? 'POST' : 'GET',
      body: JSON.stringify(json),
      redirect: 'manual',
      headers: {
        Authorization: `Bearer ${tokens.accessToken}`,
        Accept: 'application/json, model/gltf-binary',
        'Content-Type': 'application/json',
      },
    });
  }

  async function getBytes(path) {
    const response = await sendRequest(path);
    return response.status === 307
      ? getBytes(response.headers.get('Location'))
      : Buffer.from(await response.arrayBuffer());
  }

  function getElementPath(elementName, parentDocument = document) {
    const {documentId, workspaceId, elementId} = createElementRef(
      parentDocument,
      elementName,
    );
    return `d/${documentId}/w/${workspaceId}/e/${elementId}`;
  }

  return {
    control,
    accountId: account.id,
    tokens,
    document,
    sendRequest,
    getBytes,
    getElementPath,
    getJson: async path => JSON.parse(await getBytes(path)),
    getStatus: async path => (await sendRequest(path)).status,
  };
}
