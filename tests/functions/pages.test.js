import {getUrls} from '../../dev/stack/addresses.js';

const ID = 'a'.repeat(24);
const MARKUP = '"><script>alert(1)</script>';
const TAB_URL = `https://cad.onshape.com/documents/${ID}/w/${ID}/e/${ID}`;
const PANEL_QUERY = {
  documentId: ID,
  revisionType: 'w',
  revisionId: ID,
  elementId: ID,
};

async function fetchPage(name, query) {
  const response = await fetch(
    `${getUrls().functions}/pages/${name}?${new URLSearchParams(query)}`,
  );
  const {status, headers} = response;
  return {status, headers, html: await response.text()};
}

function listFrameAncestors({headers}) {
  const [, sources] = /frame-ancestors ([^;]+)/.exec(
    headers.get('content-security-policy'),
  );
  return [...new Set(sources.split(' '))];
}

test('only the CAD origins may frame the panel', async () => {
  const {cad, cadExport} = getUrls();
  expect(listFrameAncestors(await fetchPage('panel', PANEL_QUERY))).toEqual([
    cad,
    cadExport,
  ]);
});

test.each([
  ['open', {url: TAB_URL}],
  ['join', {code: 'K7M2QX'}],
])('no origin may frame the %s page', async (name, query) => {
  expect(listFrameAncestors(await fetchPage(name, query))).toEqual(["'none'"]);
});

test('the join page opens the app with the normalized code', async () => {
  const response = await fetchPage('join', {code: 'k7m-2qx'});
  expect(response.html).toContain('content="0; url=dryfit://join?code=K7M2QX"');
});

test.each([
  ['panel', 200, {...PANEL_QUERY, configuration: MARKUP, server: MARKUP}],
  ['panel', 400, {...PANEL_QUERY, elementId: MARKUP}],
  [
    'open',
    200,
    {url: `${TAB_URL}?configuration=${encodeURIComponent(MARKUP)}`},
  ],
  ['open', 404, {url: `javascript:${MARKUP}`}],
  ['join', 404, {code: MARKUP}],
  ['other', 404, {code: MARKUP}],
])(
  'the %s page with status %i renders no markup from a parameter',
  async (name, status, query) => {
    const response = await fetchPage(name, query);
    expect(response.status).toBe(status);
    expect(response.html).not.toMatch(/<script|javascript:/);
  },
);

test('the panel explains a configuration that exceeds a QR code', async () => {
  const response = await fetchPage('panel', {
    ...PANEL_QUERY,
    configuration: 'a=1;'.repeat(500),
  });
  expect(response.html).toContain('Too long for a code');
});
