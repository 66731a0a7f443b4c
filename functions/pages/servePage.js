import {listTrustedOrigins} from '../cad/onshape/connectOnshape.js';
import {functionsUrl} from '../params.js';
import {
  createJoinPage,
  createNotFoundPage,
  createOpenPage,
} from './handoverPages.js';
import {createPanelPage} from './panelPage.js';
import {renderPage, STYLE_HASH} from './renderPage.js';

function createPage({path, query}) {
  switch (path.replace(/\/$/, '')) {
    case '/panel':
      return createPanelPage(query, `${functionsUrl.value()}/pages`);
    case '/open':
      return createOpenPage(query);
    case '/join':
      return createJoinPage(query);
    default:
      return createNotFoundPage();
  }
}

function createSecurityPolicy({isPanel}) {
  return [
    "default-src 'none'",
    `style-src '${STYLE_HASH}'`,
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    `frame-ancestors ${isPanel ? listTrustedOrigins().join(' ') : "'none'"}`,
  ].join('; ');
}

/** Handles `pages`. A page depends only on its URL: it has no script, token or CAD call. */
export function servePage(request, response) {
  const page = createPage(request);
  response
    .status(page.status)
    .set({
      'Cache-Control': 'no-store',
      'Content-Security-Policy': createSecurityPolicy(page),
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex',
    })
    .send(renderPage(page));
}
