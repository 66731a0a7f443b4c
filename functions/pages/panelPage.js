import {renderSVG} from 'uqr';
import {z} from 'zod';
import {cadIdSchema} from '../shared/cadSchemas.js';
import {
  formatOnshapeUrl,
  PUBLIC_ONSHAPE_ORIGIN,
} from '../shared/onshapeUrls.js';

// Up to QR version 22, whose modules are still two pixels wide in the panel.
const MAX_CODE_URL_LENGTH = 1000;
const QUIET_ZONE_MODULE_COUNT = 4;
const SERVER_PATTERN = /^https:\/\/([a-z0-9-]{1,63}\.)?onshape\.com$/;

const querySchema = z.object({
  documentId: cadIdSchema,
  revisionType: z.enum(['w', 'v']),
  revisionId: cadIdSchema,
  elementId: cadIdSchema,
  configuration: z
    .string()
    .default('')
    // Onshape leaves a placeholder without a value unreplaced.
    .transform(text => (text === '{$configuration}' ? '' : text)),
  server: z.string().regex(SERVER_PATTERN).catch(PUBLIC_ONSHAPE_ORIGIN),
});

function createOpenUrl(pagesUrl, {server, revisionType, revisionId, ...tab}) {
  const revisionField = revisionType === 'v' ? 'versionId' : 'workspaceId';
  const url = formatOnshapeUrl(server, {...tab, [revisionField]: revisionId});
  return `${pagesUrl}/open?url=${encodeURIComponent(url)}`;
}

function renderTags({revisionType, configuration}) {
  const isConfigured = !['', 'default'].includes(configuration);
  return `<ul class="tags">
${revisionType === 'w' ? '<li class="live">Updates live</li>' : '<li>This version</li>'}
${isConfigured ? '<li>This configuration</li>' : ''}
</ul>`;
}

/** Returns the Page for Onshape's right panel: a QR code of the tab that `query` names. */
export function createPanelPage(query, pagesUrl) {
  const {success, data: tab} = querySchema.safeParse(query);
  if (!success) {
    return {
      status: 400,
      isPanel: true,
      title: 'No model to show',
      message:
        'Open a Part Studio or an Assembly in a workspace or a version, then open this panel again.',
    };
  }
  const openUrl = createOpenUrl(pagesUrl, tab);
  if (openUrl.length > MAX_CODE_URL_LENGTH) {
    return {
      status: 200,
      isPanel: true,
      title: 'Too long for a code',
      message:
        'This configuration doesn’t fit in a QR code. Copy the tab’s link in Onshape, send it to your phone, and paste it into Dryfit’s search field.',
    };
  }
  return {
    status: 200,
    isPanel: true,
    title: 'See it in your room',
    message: 'Scan with your phone’s camera to place this tab at true size.',
    bodyHtml: `<div class="qr-code" role="img" aria-label="QR code for this tab">
${renderSVG(openUrl, {ecc: 'L', border: QUIET_ZONE_MODULE_COUNT})}
</div>
${renderTags(tab)}
<p class="note">Changed the configuration? Reopen this panel for a new code.</p>`,
  };
}
