import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {escape as escapeHtml} from 'es-toolkit';

const require = createRequire(import.meta.url);

function readAsset(specifier, encoding) {
  return readFileSync(require.resolve(specifier), encoding);
}

const FONT_BASE64 = readAsset(
  '@fontsource/oswald/files/oswald-latin-500-normal.woff2',
  'base64',
);
const MARK_URL = `data:image/svg+xml;base64,${readAsset('./mark.svg', 'base64')}`;
const STYLES = `@font-face {font-family: Oswald; font-weight: 500; src: url(data:font/woff2;base64,${FONT_BASE64})}
${readAsset('./page.css', 'utf8')}`;

/** The Content-Security-Policy source that allows the pages' style element. */
export const STYLE_HASH = `sha256-${createHash('sha256').update(STYLES).digest('base64')}`;

/**
 * @typedef {object} Page
 * @property {number} status The HTTP status.
 * @property {string} title Plain text.
 * @property {string} message Plain text.
 * @property {string} [bodyHtml] Markup in which every parameter is already escaped.
 * @property {string} [appUrl] A `dryfit://` URL that the browser opens on load.
 * @property {boolean} [isPanel] Whether Onshape may frame the page.
 */

/** Returns the HTML document of a Page. */
export function renderPage({title, message, bodyHtml = '', appUrl, isPanel}) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:site_name" content="Dryfit">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(message)}">
${appUrl ? `<meta http-equiv="refresh" content="0; url=${escapeHtml(appUrl)}">` : ''}
<title>${escapeHtml(title)} · Dryfit</title>
<link rel="icon" href="${MARK_URL}">
<style>${STYLES}</style>
</head>
<body class="${isPanel ? 'panel' : 'handover'}">
<main>
<p class="brand"><img src="${MARK_URL}" alt="">Dryfit</p>
<h1>${escapeHtml(title)}</h1>
<p class="message">${escapeHtml(message)}</p>
${bodyHtml}
</main>
</body>
</html>`;
}
