import {
  formatOnshapeUrl,
  getEnterpriseHost,
  hasOnshapeUrl,
  parseOnshapeLink,
} from './onshapeUrls.js';

const [documentId, workspaceId, versionId, historyId, elementId] = [
  ...'abcde',
].map(digit => digit.repeat(24));
const origin = 'https://cad.onshape.com';
const TAB_PATH = `/documents/${documentId}/w/${workspaceId}/e/${elementId}`;
const TAB_URL = origin + TAB_PATH;

function createLink(fields) {
  return {
    origin,
    documentId,
    workspaceId: null,
    versionId: null,
    historyId: null,
    elementId: null,
    configuration: '',
    explodedViewId: null,
    ...fields,
  };
}

describe.each([
  ['', {}],
  [`/w/${workspaceId}`, {workspaceId}],
  [`/v/${versionId}`, {versionId}],
  [`/m/${historyId}`, {historyId}],
  [`/w/${workspaceId}/e/${elementId}`, {workspaceId, elementId}],
  [`/v/${versionId}/e/${elementId}`, {versionId, elementId}],
  [`/m/${historyId}/e/${elementId}`, {historyId, elementId}],
  [
    `/w/${workspaceId}/m/${historyId}/e/${elementId}`,
    {workspaceId, historyId, elementId},
  ],
  [
    `/v/${versionId}/m/${historyId}/e/${elementId}`,
    {versionId, historyId, elementId},
  ],
])('the document path with the suffix "%s"', (suffix, fields) => {
  const url = `${origin}/documents/${documentId}${suffix}`;

  test.each(['', '/'])('is parsed with the ending "%s"', ending => {
    expect(parseOnshapeLink(url + ending)).toEqual(createLink(fields));
  });

  test('is formatted from its fields', () => {
    expect(formatOnshapeUrl(origin, createLink(fields))).toBe(url);
  });
});

test.each([
  `  ${TAB_URL}\n`,
  `Have a look at ${TAB_URL}, please`,
  `(see ${TAB_URL}).`,
  `<${TAB_URL}|Bracket>`,
  `[Bracket](${TAB_URL})`,
  `“${TAB_URL}”`,
  `${TAB_URL}#top`,
  `${TAB_URL}?renderMode=0&uiState=65a1&rightPanel=BOMPanel`,
  `cad.onshape.com${TAB_PATH}`,
  `http://cad.onshape.com${TAB_PATH}`,
  TAB_URL.toUpperCase(),
  `https://www.onshape.com/en/ and ${TAB_URL}`,
  `https://mail.example.test/?url=${encodeURIComponent(TAB_URL)}&data=1`,
  `https://redirect.example.test/url?q=${TAB_URL}&sa=D`,
  `https://filter.example.test/v3/__${TAB_URL}__;!!token$`,
  `_${TAB_URL}_`,
  `«${TAB_URL}»`,
  `${TAB_URL}。`,
  `${TAB_URL}\u200b`,
])('finds the tab in %j', text => {
  expect(parseOnshapeLink(text)).toEqual(createLink({workspaceId, elementId}));
});

test('keeps the configuration behind a redirect that escapes only the query', () => {
  const url = `https://redirect.example.test/url?q=${TAB_URL}?configuration%3Dsize%253DLarge&sa=D`;
  expect(parseOnshapeLink(url).configuration).toBe('size=Large');
});

test('keeps the whole query of a plain URL that follows an equals sign', () => {
  const url = `${TAB_URL}?configuration=label%3D50%2525&explodedView=MK8`;
  expect(parseOnshapeLink(`URL=${url}`)).toMatchObject({
    configuration: 'label=50%25',
    explodedViewId: 'MK8',
  });
});

test('finds a plain URL before a wrapped one', () => {
  const otherUrl = encodeURIComponent(`${origin}/documents/${versionId}`);
  const text = `${TAB_URL} replaces https://mail.example.test/?url=${otherUrl}`;
  expect(parseOnshapeLink(text).documentId).toBe(documentId);
});

test('finds a wrapped document URL after another wrapped URL', () => {
  const text = ['https://www.onshape.com/en/', TAB_URL]
    .map(url => `https://mail.example.test/?url=${encodeURIComponent(url)}`)
    .join(' ');
  expect(parseOnshapeLink(text)).toEqual(createLink({workspaceId, elementId}));
});

test('a formatted configuration keeps its final punctuation', () => {
  const link = createLink({workspaceId, configuration: 'label=Acme+Inc.'});
  expect(parseOnshapeLink(formatOnshapeUrl(origin, link))).toEqual(link);
});

test('decodes the configuration and the exploded view once', () => {
  const query =
    'configuration=Tube_Length%3D0.6%2Bmeter&explodedView=MK+8%2FfM';
  expect(parseOnshapeLink(`${TAB_URL}?${query}`)).toMatchObject({
    configuration: 'Tube_Length=0.6+meter',
    explodedViewId: 'MK+8/fM',
  });
});

test.each([
  'onshape bracket',
  'onshape.com',
  `https://notonshape.com${TAB_PATH}`,
  `https://cad.onshape.com.example.test${TAB_PATH}`,
])('finds no Onshape URL in %j', text => {
  expect(hasOnshapeUrl(text)).toBe(false);
});

test.each([
  ['a truncated id', TAB_URL.slice(0, -1)],
  ['an overlong id', `${TAB_URL}0`],
  ['the document list', `${origin}/documents?nodeId=1`],
  ['an overlong configuration', `${TAB_URL}?configuration=${'a'.repeat(8193)}`],
])('rejects %s', (_name, text) => {
  expect(parseOnshapeLink(text)).toBeNull();
});

test.each([
  ['onshape.com', null],
  ['www.onshape.com', null],
  ['cad-euw1.onshape.com', null],
  ['acme.onshape.com', 'acme.onshape.com'],
])('the enterprise host of %s is %s', (host, expectedHost) => {
  expect(getEnterpriseHost(`https://${host}`)).toBe(expectedHost);
});
