const COMMAND_NAMES = [
  'createAccount',
  'getAccount',
  'createOrganization',
  'issueTokens',
  'expireAccessTokens',
  'revokeGrant',
  'importFile',
  'importDefinition',
  'setLatency',
  'shareDocument',
  'unshareDocument',
  'deleteDocument',
  'setParameter',
  'injectFault',
  'clearFaults',
  'listCalls',
  'listWebhooks',
  'dropWebhooks',
  'listComments',
  'listCommentEvents',
  'addComment',
  'setCommentResolution',
  'deleteComment',
];

async function sendCommand(baseUrl, name, commandArguments) {
  const response = await fetch(new URL(`/control/${name}`, baseUrl), {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    // A RegExp has no JSON form, so `pathPattern` is sent as its source.
    body: JSON.stringify(commandArguments, (key, value) =>
      value instanceof RegExp ? value.source : value,
    ),
  });
  const {result, message} = JSON.parse(await response.text());
  if (!response.ok) {
    throw new Error(`CAD control command ${name} failed: ${message}`);
  }
  return result;
}

/** Returns an async function for each command of the stand-in at `baseUrl`. */
export function createCadControl(baseUrl) {
  return Object.fromEntries(
    COMMAND_NAMES.map(name => [
      name,
      (...commandArguments) => sendCommand(baseUrl, name, commandArguments),
    ]),
  );
}

/** Returns the app's ElementRef for an element of a control API document. */
export function createElementRef(
  document,
  elementName = document.elements[0].name,
  {versionName = null, configuration = ''} = {},
) {
  const element = document.elements.find(({name}) => name === elementName);
  if (!element) {
    throw new Error(`"${document.name}" has no element "${elementName}".`);
  }
  const version = document.versions.find(({name}) => name === versionName);
  if (versionName && !version) {
    throw new Error(`"${document.name}" has no version "${versionName}".`);
  }
  return {
    documentId: document.documentId,
    documentName: document.name,
    workspaceId: document.workspaceId,
    versionId: version?.versionId ?? null,
    versionName,
    ...element,
    configuration,
    configurationName: null,
    microversionId: null,
  };
}
